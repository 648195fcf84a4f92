import { updateStatus } from '../../status'

/**
 * The data of a notification, which holds only strings. Without `alert` it represents a summary,
 * which opens the list of recent alerts.
 */
export function createAlertPressData(isDemo, alert) {
  const mode = isDemo ? 'demo' : 'real'
  return alert ? { mode, hex: alert.hex, flightId: String(alert.flightId ?? '') } : { mode }
}

/** Asks the navigator to open what `pressData` names. `null` cancels the request. */
export function pressAlert(pressData) {
  return updateStatus({ pressedAlert: pressData })
}
