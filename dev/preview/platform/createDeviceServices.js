import { DEVICE_SIZES } from '../device/deviceSizes'
import { DEVICE_IP_ADDRESS, SUBNET_MASK } from './loopbackSubnet'

const MAX_NOTIFICATION_COUNT = 100

function selectNetworkState({ hasWifi }) {
  return hasWifi
    ? { hasLocalNetwork: true, ipAddress: DEVICE_IP_ADDRESS, subnetMask: SUBNET_MASK }
    : { hasLocalNetwork: false, ipAddress: null, subnetMask: null }
}

function selectFoldPosture({ posture, size }) {
  if (posture === 'flat') return null
  const { width, height } = DEVICE_SIZES[size]
  const isHingeHorizontal = posture === 'tabletop'
  const hinge = isHingeHorizontal
    ? { left: 0, top: height / 2, right: width, bottom: height / 2 }
    : { left: width / 2, top: 0, right: width / 2, bottom: height }
  return { isHalfOpened: true, isHingeHorizontal, hinge }
}

function createDisplay(device) {
  let foldPosture = selectFoldPosture(device.getState())
  device.subscribeToValue(selectFoldPosture, (posture) => (foldPosture = posture))

  return {
    isTablet: () => DEVICE_SIZES[device.getState().size].isTablet ?? false,
    getFoldPosture: () => foldPosture,
    subscribeToFoldPosture: (listener) =>
      device.subscribeToValue(selectFoldPosture, () => listener(foldPosture)),
    setKeepAwake: (isKeptAwake) => device.update({ isKeptAwake }),
    setSystemBarsHidden: (areSystemBarsHidden) => device.update({ areSystemBarsHidden })
  }
}

function createNotifications(device) {
  return {
    getPermission: async () => device.getState().notificationPermission,

    async requestPermission() {
      const { notificationPermission, notificationPromptAnswer } = device.getState()
      if (notificationPermission !== 'undetermined') return notificationPermission
      device.update({ notificationPermission: notificationPromptAnswer })
      return notificationPromptAnswer
    },

    async show(notification) {
      const { notificationPermission, notifications, lastNotificationId } = device.getState()
      if (notificationPermission !== 'granted') return
      const id = lastNotificationId + 1
      device.update({
        lastNotificationId: id,
        notifications: [...notifications, { ...notification, id }].slice(-MAX_NOTIFICATION_COUNT)
      })
    },

    subscribeToPress: (listener) =>
      device.subscribeToValue(
        (state) => state.pressedNotification,
        (notification) => listener(notification.data)
      )
  }
}

/** The `platform` members that only reflect the state in the `device` store. */
export function createDeviceServices(device) {
  return {
    os: device.getState().os,
    openSettings() {
      device.update({ settingsOpenCount: device.getState().settingsOpenCount + 1 })
    },
    appState: {
      isActive: () => device.getState().isActive,
      subscribe: (listener) => device.subscribeToValue((state) => state.isActive, listener)
    },
    network: {
      getState: async () => selectNetworkState(device.getState()),
      subscribe: (listener) => device.subscribeToValue(selectNetworkState, listener)
    },
    location: {
      async getCurrentPosition() {
        const { locationPermission, position } = device.getState()
        if (locationPermission === 'granted') return { kind: 'ok', ...position }
        return { kind: locationPermission }
      }
    },
    notifications: createNotifications(device),
    display: createDisplay(device)
  }
}
