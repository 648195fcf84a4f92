import { ALERT_RULE_KINDS } from '../../tracking'
import { ALERT_RULE_INPUTS, haveSameCondition, validateAlertRule } from './validateAlertRule'

const validateInputs = (inputs) => validateAlertRule({ cooldownMin: 30, ...inputs }, 'imperial')

test('every rule kind of the tracker has inputs', () => {
  expect(Object.keys(ALERT_RULE_INPUTS)).toEqual(ALERT_RULE_KINDS)
})

test.each([
  ['airframe', ' ph-bko ', 'PH-BKO'],
  ['airframe', '48 5f 82', '485F82'],
  ['airframe', '54+01', '54+01'],
  ['callsignPrefix', 'klm 1', 'KLM1'],
  ['type', 'c-17', 'C17']
])('the %s value "%s" is stored as %s', (kind, value, expectedValue) => {
  expect(validateInputs({ kind, value }).fields.value).toBe(expectedValue)
})

test.each([
  ['airframe', ' - ', 'missing'],
  ['airframe', 'PH-BKO, PH-BKA', 'invalid'],
  ['callsignPrefix', 'KLM*', 'invalid'],
  ['type', '737-800', 'invalid']
])('the %s value "%s" is %s', (kind, value, errorKind) => {
  expect(validateInputs({ kind, value })).toEqual({
    fields: null,
    errors: { value: { kind: errorKind } }
  })
})

test('inputs that the kind does not use are cleared', () => {
  expect(
    validateInputs({ kind: 'overhead', value: 'KLM', altFt: 900, distanceNm: '1,5' }).fields
  ).toEqual({ kind: 'overhead', value: null, altFt: null, distanceNm: 1.5, cooldownMin: 30 })
})

test('a cooldown of zero is rejected', () => {
  expect(validateInputs({ kind: 'military', cooldownMin: '0' }).errors).toEqual({
    cooldownMin: { kind: 'outOfRange', min: 1, max: 1440 }
  })
})

test('registrations that differ by a hyphen are the same condition', () => {
  const [firstRule, secondRule] = ['PH-BKO', 'PHBKO'].map(
    (value) => validateInputs({ kind: 'airframe', value }).fields
  )
  expect(haveSameCondition(firstRule, secondRule)).toBe(true)
})
