import { RECEIVER_DEFAULTS } from '../../src/receivers'
import { RECEIVER_SITE } from '../mockReceiver/receiverSite'

export const TEST_HOME = RECEIVER_SITE

const RECEIVER_NAMES = ['Rooftop', 'Garage']

/** The Receiver record of the mock receiver at `index`. */
export function createReceiverRecord(index, { name, host, port }) {
  return {
    ...RECEIVER_DEFAULTS,
    id: `receiver-${index + 1}`,
    name: name ?? RECEIVER_NAMES[index] ?? `Receiver ${index + 1}`,
    host,
    port
  }
}

/**
 * The stored slices of a user who has passed the Welcome screen and set Home. `receivers` holds
 * Receiver records or mock receivers, and every other option overrides a setting.
 */
export function buildState({ receivers = [], rules = [], mutedHexes = [], ...settings } = {}) {
  return {
    settings: { disclaimerAccepted: true, home: TEST_HOME, ...settings },
    receivers: { list: receivers.map((receiver) => receiver.record ?? receiver) },
    alerts: { rules, mutedHexes }
  }
}

/** The `settingsStorage` items in which redux-persist keeps `state`; none without `state`. */
export function createStoredItems(state) {
  if (!state) return {}
  const slices = { ...state, _persist: { version: 1, rehydrated: true } }
  const entries = Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)])
  return { 'persist:root': JSON.stringify(Object.fromEntries(entries)) }
}
