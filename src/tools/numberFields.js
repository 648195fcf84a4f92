import { parseTypedNumber } from './parseTypedNumber'
import { convertToDisplayUnit, convertToStoredUnit } from './units'

// `min` and `max` are in stored units. A field with a `quantity` is typed in the selected units.
// `fractionDigitCount` is the precision shown; 0 also requires a whole number.
const HEIGHT_FIELD = { quantity: 'altitude', min: 50, max: 45000, fractionDigitCount: 0 }
const DISTANCE_FIELD = { quantity: 'distance', min: 0.05, max: 500, fractionDigitCount: 2 }

/** The rule of every number that the user can set, by the name under which it is stored. */
export const NUMBER_FIELDS = {
  altFt: HEIGHT_FIELD,
  lowPassFt: HEIGHT_FIELD,
  distanceNm: DISTANCE_FIELD,
  lowPassNm: DISTANCE_FIELD,
  closeNm: DISTANCE_FIELD,
  cooldownMin: { min: 1, max: 1440, fractionDigitCount: 0 },
  lat: { min: -90, max: 90, fractionDigitCount: 5 },
  lon: { min: -180, max: 180, fractionDigitCount: 5 },
  elevationFt: { ...HEIGHT_FIELD, min: -1500, max: 20000, isOptional: true }
}

export function getDisplayValue(storedValue, { quantity }, units) {
  return quantity ? convertToDisplayUnit(storedValue, quantity, units) : storedValue
}

/** The limits in the selected units, rounded inwards so that both can be typed as shown. */
function getDisplayRange(field, units) {
  const scale = 10 ** field.fractionDigitCount
  return {
    min: Math.ceil(getDisplayValue(field.min, field, units) * scale) / scale,
    max: Math.floor(getDisplayValue(field.max, field, units) * scale) / scale
  }
}

function validateText(text, field, units) {
  const candidates = parseTypedNumber(text)
  if (candidates.length === 0) return { kind: 'notANumber' }

  const { min, max } = getDisplayRange(field, units)
  const candidatesInRange = candidates.filter((value) => value >= min && value <= max)
  if (candidatesInRange.length === 0) return { kind: 'outOfRange', min, max }

  const isInteger = field.fractionDigitCount === 0
  const values = candidatesInRange.filter((value) => !isInteger || Number.isInteger(value))
  if (values.length === 0) return { kind: 'notAnInteger' }
  if (values.length > 1) return { kind: 'ambiguous', smaller: values[0], larger: values[1] }

  const value = field.quantity ? convertToStoredUnit(values[0], field.quantity, units) : values[0]
  return { kind: 'ok', value: isInteger ? Math.round(value) : value }
}

/**
 * `input` is a stored value until the user edits it, and typed text from then on. A value that was
 * not edited is therefore never converted to the selected units and back.
 */
export function validateNumber(input, field, units) {
  if (String(input ?? '').trim() === '') {
    return field.isOptional ? { kind: 'ok', value: null } : { kind: 'missing' }
  }
  if (typeof input === 'string') return validateText(input, field, units)
  if (typeof input !== 'number') return { kind: 'notANumber' }
  if (input >= field.min && input <= field.max) return { kind: 'ok', value: input }
  return { kind: 'outOfRange', ...getDisplayRange(field, units) }
}

/**
 * Validates the `inputs` with the given `names` of `NUMBER_FIELDS`. Returns `{ isValid, values,
 * errors }`, with each name in either `values` or `errors`.
 */
export function validateNumbers(inputs, names, units) {
  const values = {}
  const errors = {}
  for (const name of names) {
    const result = validateNumber(inputs[name], NUMBER_FIELDS[name], units)
    if (result.kind === 'ok') values[name] = result.value
    else errors[name] = result
  }
  return { isValid: Object.keys(errors).length === 0, values, errors }
}
