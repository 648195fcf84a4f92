import { useTranslation } from 'react-i18next'

import { getRuleValueName } from '../../../i18n'
import { useServices } from '../../../session'
import { ALERT_RULE_INPUTS } from '../../../store/alerts'
import { NUMBER_FIELDS } from '../../../tools/numberFields'
import { normalizeIdentifier } from '../../../tracking'
import { NumberField, TextField } from '../../../ui'

const FULL_TYPE_CODE_LENGTH = 4

function ValueField({ kind, text, error, onChangeText }) {
  const { t } = useTranslation()
  const { reference } = useServices()
  const value = normalizeIdentifier(text)
  const valueName = reference && getRuleValueName({ kind, value }, reference)
  const isFullTypeCode = kind === 'type' && value.length === FULL_TYPE_CODE_LENGTH

  return (
    <TextField
      label={t(`alerts.kinds.${kind}.value.label`)}
      value={text}
      error={error && t(`alerts.kinds.${kind}.value.${error.kind}`)}
      hint={valueName ?? t(`alerts.kinds.${kind}.value.${isFullTypeCode ? 'unknown' : 'hint'}`)}
      isMonospace
      autoCapitalize="characters"
      onChangeText={onChangeText}
    />
  )
}

/**
 * The fields of `inputs.kind`, then `children`, then the cooldown. `onChange` receives the name of
 * an input and its text.
 */
export function RuleFields({ inputs, errors, onChange, children }) {
  const { t } = useTranslation()
  const { kind } = inputs
  const { valuePattern, numberNames } = ALERT_RULE_INPUTS[kind]
  const getNumberProps = (name) => ({
    name,
    input: inputs[name],
    error: errors[name],
    onChangeText: (text) => onChange(name, text)
  })

  return (
    <>
      {valuePattern && (
        <ValueField
          kind={kind}
          text={inputs.value ?? ''}
          error={errors.value}
          onChangeText={(text) => onChange('value', text)}
        />
      )}
      {numberNames.map((name) => (
        <NumberField
          key={name}
          label={t(`common.limitFields.${NUMBER_FIELDS[name].quantity}`)}
          {...getNumberProps(name)}
        />
      ))}
      {children}
      <NumberField
        label={t('alerts.edit.cooldown')}
        suffix={t('alerts.edit.cooldownUnit')}
        hint={t('alerts.edit.cooldownHint')}
        {...getNumberProps('cooldownMin')}
      />
    </>
  )
}
