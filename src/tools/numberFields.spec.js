import fc from 'fast-check'

import { getDisplayValue, NUMBER_FIELDS, validateNumber, validateNumbers } from './numberFields'

const validateInput = (name, input, units = 'imperial') =>
  validateNumber(input, NUMBER_FIELDS[name], units)

test('a stored value passes through a metric form unchanged', () => {
  expect(validateInput('lowPassFt', 2000, 'metric')).toEqual({ kind: 'ok', value: 2000 })
})

test('a height in metres is stored in whole feet', () => {
  expect(validateInput('lowPassFt', '600', 'metric')).toEqual({ kind: 'ok', value: 1969 })
})

test('a distance in kilometres is stored in nautical miles', () => {
  expect(validateInput('closeNm', '1,852', 'metric')).toEqual({ kind: 'ok', value: 1 })
})

test('a height typed in metres is shown as typed after it is stored', () => {
  const property = fc.property(fc.integer({ min: 16, max: 13716 }), (heightM) => {
    const { value } = validateInput('altFt', String(heightM), 'metric')
    return Math.round(getDisplayValue(value, NUMBER_FIELDS.altFt, 'metric')) === heightM
  })
  fc.assert(property, { seed: 1 })
})

test.each([
  ['lowPassFt', '2,000', 2000],
  ['lowPassFt', '2.000', 2000],
  ['elevationFt', '1,500', 1500],
  ['lat', '52,308', 52.308]
])('%s takes the only valid interpretation of %s', (name, text, value) => {
  expect(validateInput(name, text)).toEqual({ kind: 'ok', value })
})

test('text with two valid interpretations is ambiguous', () => {
  expect(validateInput('elevationFt', '5,000')).toEqual({
    kind: 'ambiguous',
    smaller: 5,
    larger: 5000
  })
})

test('the limits of a value out of range are in the selected units', () => {
  expect(validateInput('lowPassFt', '5', 'metric')).toEqual({
    kind: 'outOfRange',
    min: 16,
    max: 13716
  })
})

test.each(Object.keys(NUMBER_FIELDS))('the metric limits of %s are valid once stored', (name) => {
  const { min, max } = validateInput(name, '999999', 'metric')

  const storedValues = [min, max].map((limit) => validateInput(name, String(limit), 'metric').value)

  expect(storedValues.map((value) => validateInput(name, value).kind)).toEqual(['ok', 'ok'])
})

test('a fraction is rejected where the field is an integer', () => {
  expect(validateInput('cooldownMin', '2,5')).toEqual({ kind: 'notAnInteger' })
})

test('an empty optional field is null', () => {
  expect(validateInput('elevationFt', ' ')).toEqual({ kind: 'ok', value: null })
})

test('each input of a form gets its own value or error', () => {
  expect(validateNumbers({ lat: '52', lon: '' }, ['lat', 'lon'])).toEqual({
    isValid: false,
    values: { lat: 52 },
    errors: { lon: { kind: 'missing' } }
  })
})
