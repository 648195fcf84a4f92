import { isValid as isValidDate } from 'date-fns/isValid'

import { validateReceiver } from '../receivers'
import { validateNumbers } from '../tools/numberFields'
import { ALERT_RULE_KINDS } from '../tracking'
import { createAlertRule, validateAlertRule } from './alerts'
import { selectStoredState, SETTINGS_FORMAT_VERSION } from './createStore'
import { DEFAULT_SETTINGS } from './settings'

const STORED_UNITS = 'imperial'
const BOOLEAN_SETTING_NAMES = Object.keys(DEFAULT_SETTINGS).filter(
  (name) => typeof DEFAULT_SETTINGS[name] === 'boolean'
)

const isString = (value) => typeof value === 'string'

/** What a backup holds besides the logbook. */
export function selectBackupSettings(state) {
  return { formatVersion: SETTINGS_FORMAT_VERSION, ...selectStoredState(state) }
}

// Each of the following functions returns its normalised argument, or `null` when that is invalid.

function parseSettings(storedSettings) {
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings }
  const { units, retentionDays } = settings
  const thresholds = validateNumbers(settings, ['lowPassFt', 'lowPassNm', 'closeNm'], STORED_UNITS)
  const home =
    settings.home && validateNumbers(settings.home, ['lat', 'lon', 'elevationFt'], STORED_UNITS)
  const switches = BOOLEAN_SETTING_NAMES.map((name) => [name, settings[name]])

  const isValid =
    thresholds.isValid &&
    (home === null || home.isValid) &&
    ['imperial', 'metric'].includes(units) &&
    (retentionDays === null || (Number.isInteger(retentionDays) && retentionDays >= 1)) &&
    switches.every(([, value]) => typeof value === 'boolean')
  if (!isValid) return null
  return {
    ...Object.fromEntries(switches),
    ...thresholds.values,
    home: home && home.values,
    units,
    retentionDays
  }
}

function parseReceiver(record, previousReceivers) {
  if (![record.name, record.host, record.path].every(isString)) return null
  const { kind, receiver } = validateReceiver(record, previousReceivers)
  return kind === 'ok' ? receiver : null
}

function parseRule(record) {
  if (!ALERT_RULE_KINDS.includes(record.kind)) return null
  const { fields } = validateAlertRule(record, STORED_UNITS)
  const registration = isString(record.registration) ? record.registration : null
  const hasFired = Number.isFinite(record.lastFiredAt) && isValidDate(record.lastFiredAt)
  const lastFiredAt = hasFired ? record.lastFiredAt : null
  return fields && createAlertRule({ ...fields, registration, lastFiredAt })
}

/** Receivers and rules both have a unique `id` and an `enabled` flag. */
function parseRecords(records, parseRecord) {
  if (!Array.isArray(records)) return null
  const parsedRecords = []
  for (const record of records) {
    const { id, enabled } = record ?? {}
    const hasUniqueId = isString(id) && parsedRecords.every((other) => other.id !== id)
    const fields = hasUniqueId && typeof enabled === 'boolean' && parseRecord(record, parsedRecords)
    if (!fields) return null
    parsedRecords.push({ ...fields, id, enabled })
  }
  return parsedRecords
}

/**
 * Validates the result of `selectBackupSettings` as read from a file. Returns `{ kind: 'ok',
 * storedState }` for `replaceStoredState`, `{ kind: 'newerVersion' }` or `{ kind: 'damaged' }`.
 */
export function parseBackupSettings(backup) {
  if (backup?.formatVersion > SETTINGS_FORMAT_VERSION) return { kind: 'newerVersion' }
  if (backup?.formatVersion !== SETTINGS_FORMAT_VERSION || !backup.settings) {
    return { kind: 'damaged' }
  }

  const settings = parseSettings(backup.settings)
  const list = parseRecords(backup.receivers?.list, parseReceiver)
  const rules = parseRecords(backup.alerts?.rules, parseRule)
  const mutedHexes = backup.alerts?.mutedHexes
  const hasValidHexes = Array.isArray(mutedHexes) && mutedHexes.every(isString)
  if (!settings || !list || !rules || !hasValidHexes) return { kind: 'damaged' }

  const receivers = { list, lastMessageTimes: {} }
  return { kind: 'ok', storedState: { settings, receivers, alerts: { rules, mutedHexes } } }
}
