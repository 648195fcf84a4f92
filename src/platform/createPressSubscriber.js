import notifee, { EventType } from '@notifee/react-native'

/**
 * Returns `subscribeToPress(listener)`. notifee reports a press as a foreground event, a
 * background event or the initial notification, and a press that launches the app as two of
 * these. Each press is delivered once. One that precedes every listener goes to the first.
 */
export function createPressSubscriber() {
  const listeners = new Set()
  const pressedIds = new Set()
  let pendingData = null

  function deliverPendingPress() {
    if (pendingData === null || listeners.size === 0) return
    const data = pendingData
    pendingData = null
    listeners.forEach((listener) => listener(data))
  }

  function handlePress(notification) {
    if (pressedIds.has(notification.id)) return
    pressedIds.add(notification.id)
    pendingData = notification.data ?? {}
    deliverPendingPress()
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) handlePress(detail.notification)
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  return function subscribeToPress(listener) {
    listeners.add(listener)
    deliverPendingPress()
    // Android reads the initial notification from the activity, which exists only by now.
    notifee.getInitialNotification().then((initial) => {
      if (initial) handlePress(initial.notification)
    })
    return () => listeners.delete(listener)
  }
}
