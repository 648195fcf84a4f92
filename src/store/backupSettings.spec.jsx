import { buildStoredRule } from '../../dev/testing/alertFixtures'
import { buildState, createReceiverRecord } from '../../dev/testing/storedState'
import { parseBackupSettings } from './backupSettings'

const RECEIVER = createReceiverRecord(0, { host: 'pi.local', port: 8080 })
const RULE = buildStoredRule('lowPass', { altFt: 1969, distanceNm: 2.7, lastFiredAt: 1000 })

const buildBackup = (options) => ({ formatVersion: 1, ...buildState(options) })

test('receivers, rules and muted airframes are restored unchanged', () => {
  const backup = buildBackup({ receivers: [RECEIVER], rules: [RULE], mutedHexes: ['485f82'] })

  expect(parseBackupSettings(backup).storedState).toMatchObject({
    receivers: { list: [RECEIVER] },
    alerts: { rules: [RULE], mutedHexes: ['485f82'] }
  })
})

test('a setting that the backup lacks gets its default', () => {
  expect(parseBackupSettings(buildBackup()).storedState.settings.lowPassFt).toBe(2000)
})

test('an unknown setting is dropped', () => {
  const { storedState } = parseBackupSettings(buildBackup({ colorScheme: 'light' }))

  expect(storedState.settings).not.toHaveProperty('colorScheme')
})

test('a newer format is reported as such', () => {
  expect(parseBackupSettings({ formatVersion: 2 })).toEqual({ kind: 'newerVersion' })
})

test.each([null, 'text', {}, { formatVersion: 1 }])('%j is damaged', (backup) => {
  expect(parseBackupSettings(backup)).toEqual({ kind: 'damaged' })
})

test.each([
  ['unknown units', { units: 'furlongs' }],
  ['a latitude of 91', { home: { lat: 91, lon: 0, elevationFt: null } }],
  ['a retention of zero days', { retentionDays: 0 }],
  ['a threshold that is an object', { closeNm: {} }],
  ['text for a switch', { demo: 'yes' }],
  ['an invalid host', { receivers: [{ ...RECEIVER, host: 'not a host' }] }],
  ['a receiver without a name', { receivers: [{ ...RECEIVER, name: null }] }],
  ['two receivers at one address', { receivers: [RECEIVER, { ...RECEIVER, id: 'other' }] }],
  ['an unknown rule kind', { rules: [{ ...RULE, kind: 'constructor' }] }],
  ['a rule without its distance', { rules: [{ ...RULE, distanceNm: null }] }],
  ['two rules with one id', { rules: [RULE, RULE] }],
  ['null for a rule', { rules: [null] }],
  ['a number for a muted airframe', { mutedHexes: [1] }]
])('a backup with %s is damaged', (description, options) => {
  expect(parseBackupSettings(buildBackup(options))).toEqual({ kind: 'damaged' })
})
