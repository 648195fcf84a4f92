import { validateNumbers } from '../../tools/numberFields'
import { normalizeIdentifier } from '../../tracking'

/**
 * The inputs of each rule kind. `valuePattern` applies to the normalised `value`, `numberNames` are
 * keys of `NUMBER_FIELDS`, and every kind also has `cooldownMin`.
 */
export const ALERT_RULE_INPUTS = {
  // `~` marks a temporary address, and `+` occurs in military serial numbers.
  airframe: { valuePattern: /^~?[A-Z0-9+]{2,10}$/, numberNames: [] },
  callsignPrefix: { valuePattern: /^[A-Z0-9]{1,8}$/, numberNames: [] },
  type: { valuePattern: /^[A-Z0-9]{2,4}$/, numberNames: [] },
  military: { numberNames: [] },
  lowPass: { numberNames: ['altFt', 'distanceNm'] },
  emergency: { numberNames: [] },
  withinDistance: { numberNames: ['distanceNm'] },
  overhead: { numberNames: ['distanceNm'] }
}

/** Whether rules of `kind` measure from Home, and so cannot match without it. */
export function requiresHome(kind) {
  return ALERT_RULE_INPUTS[kind].numberNames.includes('distanceNm')
}

function validateValue(kind, text) {
  const { valuePattern } = ALERT_RULE_INPUTS[kind]
  if (!valuePattern) return { value: null }
  const identifier = normalizeIdentifier(text)
  if (identifier === '') return { error: { kind: 'missing' } }
  if (!valuePattern.test(identifier)) return { error: { kind: 'invalid' } }
  // A registration keeps its hyphen for display.
  return { value: kind === 'airframe' ? text.replace(/\s/g, '').toUpperCase() : identifier }
}

/**
 * Validates `inputs`, whose numbers are as `validateNumber` takes them. Returns `{ fields, errors
 * }`: the condition and cooldown of the rule, or `null` and a failure by input name.
 */
export function validateAlertRule(inputs, units) {
  const { kind } = inputs
  const names = [...ALERT_RULE_INPUTS[kind].numberNames, 'cooldownMin']
  const { isValid, values, errors } = validateNumbers(inputs, names, units)
  const { value, error } = validateValue(kind, String(inputs.value ?? ''))

  if (error) return { fields: null, errors: { ...errors, value: error } }
  const fields = isValid ? { kind, value, distanceNm: null, altFt: null, ...values } : null
  return { fields, errors }
}

export function haveSameCondition(firstRule, secondRule) {
  return (
    ['kind', 'distanceNm', 'altFt'].every((name) => firstRule[name] === secondRule[name]) &&
    normalizeIdentifier(firstRule.value ?? '') === normalizeIdentifier(secondRule.value ?? '')
  )
}
