import { RECEIVER_POSITION } from '../../mockReceiver/receiverSite'

const STORAGE_KEY = 'preview:device'

const DEFAULT_STATE = {
  os: 'ios',
  size: 'phone',
  // 'flat', 'tabletop' (half opened, horizontal hinge) or 'book' (half opened, vertical hinge)
  posture: 'flat',
  fontScale: 1,
  isActive: true,
  hasWifi: true,
  isLocalNetworkAllowed: true,
  isDiskFull: false,
  // 'granted', 'denied' or 'unavailable'
  locationPermission: 'granted',
  position: RECEIVER_POSITION,
  // 'granted', 'denied' or 'undetermined'
  notificationPermission: 'undetermined',
  // The permission that results when the app prompts for it.
  notificationPromptAnswer: 'granted',
  // Maps `host:port` to the address that answers for it. Unless null, no other address is contacted.
  addressMap: null,
  clockOffsetMs: 0,
  notifications: [],
  lastNotificationId: 0,
  pressedNotification: null,
  isKeptAwake: false,
  areSystemBarsHidden: false,
  settingsOpenCount: 0
}

/** The state of the simulated device, kept in `storage`, which has Web Storage's methods. */
export function createDeviceStore(storage) {
  const listeners = new Set()
  const readState = () => ({ ...DEFAULT_STATE, ...JSON.parse(storage.getItem(STORAGE_KEY)) })
  let state = readState()

  function publishState() {
    state = readState()
    listeners.forEach((listener) => listener(state))
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function update(changes) {
    const unknownKey = Object.keys(changes).find((key) => !(key in DEFAULT_STATE))
    if (unknownKey) throw new Error(`The device state has no key "${unknownKey}"`)
    storage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }))
    publishState()
  }

  return {
    getState: () => state,
    publishState,
    subscribe,
    update,

    /** Calls `listener` with the result of `selectValue(state)` whenever its JSON changes. */
    subscribeToValue(selectValue, listener) {
      let previousJson = JSON.stringify(selectValue(state))
      return subscribe(() => {
        const value = selectValue(state)
        if (JSON.stringify(value) === previousJson) return
        previousJson = JSON.stringify(value)
        listener(value)
      })
    },

    /** Removes a notification from the tray, brings the app to the foreground and tells it. */
    pressNotification(notificationId) {
      update({
        isActive: true,
        pressedNotification: state.notifications.find(({ id }) => id === notificationId),
        notifications: state.notifications.filter(({ id }) => id !== notificationId)
      })
    }
  }
}

/** A device store that the frame page and the app page share, and that survives a reload. */
export function createSessionDeviceStore() {
  const device = createDeviceStore(sessionStorage)
  window.addEventListener('storage', (event) => event.key === STORAGE_KEY && device.publishState())
  return device
}
