import { useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import {
  createAlertRule,
  getDefaultCondition,
  haveSameCondition,
  selectAlertRules,
  validateAlertRule
} from '../../store/alerts'
import { selectSettings } from '../../store/settings'

/**
 * The form of `storedRule`, or of a new rule without it. `rule` is the record to save, or `null`
 * while an input is invalid. Each kind keeps its own inputs, so that changing the kind loses none.
 */
export function useRuleForm(storedRule) {
  const settings = useSelector(selectSettings)
  const rules = useSelector(selectAlertRules)
  const [initialRule] = useState(
    () => storedRule ?? createAlertRule(getDefaultCondition('airframe', settings))
  )
  const [kind, setKind] = useState(initialRule.kind)
  const [cooldownMin, setCooldownMin] = useState(initialRule.cooldownMin)
  const [editsByKind, setEditsByKind] = useState({})

  const condition = kind === initialRule.kind ? {} : getDefaultCondition(kind, settings)
  const inputs = { ...initialRule, ...condition, ...editsByKind[kind], cooldownMin }
  const { fields, errors } = validateAlertRule(inputs, settings.units)

  // The stored rule can fire while the form is open, so its `lastFiredAt` is read at each render.
  const baseRule = storedRule ?? initialRule
  const hasSameValue = kind === initialRule.kind && fields?.value === initialRule.value
  const registration = hasSameValue ? baseRule.registration : null
  const rule = fields && { ...baseRule, ...fields, registration }

  function setInput(name, text) {
    if (name === 'cooldownMin') setCooldownMin(text)
    else setEditsByKind((edits) => ({ ...edits, [kind]: { ...edits[kind], [name]: text } }))
  }

  return {
    inputs,
    errors,
    rule,
    isDuplicate: rules.some(
      (other) => rule && other.id !== rule.id && haveSameCondition(other, rule)
    ),
    hasChanges: !shallowEqual(inputs, initialRule),
    setKind,
    setInput
  }
}
