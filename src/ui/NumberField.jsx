import { useTranslation } from 'react-i18next'

import { useFormatters } from '../i18n'
import { usePlatform } from '../session'
import { getDisplayValue, NUMBER_FIELDS } from '../tools/numberFields'
import { getUnitSymbol } from '../tools/units'
import { TextField } from './TextField'

function getKeyboardType({ min, fractionDigitCount }, os) {
  // The numeric keypads of iOS have no minus sign.
  if (min < 0) return os === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  return fractionDigitCount === 0 ? 'number-pad' : 'decimal-pad'
}

/**
 * The field of `NUMBER_FIELDS` that has `name`, in the selected units. `input` and `error` are as
 * `validateNumber` takes and returns them.
 */
export function NumberField({ name, input, error, suffix, ...fieldProps }) {
  const { t } = useTranslation()
  const { os } = usePlatform()
  const { units, formatEditableNumber } = useFormatters()
  const field = NUMBER_FIELDS[name]
  const text =
    typeof input === 'number'
      ? formatEditableNumber(getDisplayValue(input, field, units), field.fractionDigitCount)
      : (input ?? '')

  return (
    <TextField
      value={text}
      suffix={field.quantity ? getUnitSymbol(field.quantity, units) : suffix}
      error={error && t(`common.numberErrors.${error.kind}`, error)}
      keyboardType={getKeyboardType(field, os)}
      {...fieldProps}
    />
  )
}
