import { updateStatus } from '../store/status'

/** Mirrors the app state, the network state and the notification permission in the store. */
export function observeDevice({ platform, store, persistor }) {
  const { appState, network, notifications } = platform

  function handleNetworkState({ hasLocalNetwork }) {
    store.dispatch(updateStatus({ hasLocalNetwork }))
  }

  function handleAppState(isAppActive) {
    store.dispatch(updateStatus({ isAppActive }))
    if (!isAppActive) {
      persistor.flush()
      return
    }
    network.getState().then(handleNetworkState)
    notifications
      .getPermission()
      .then((notificationPermission) => store.dispatch(updateStatus({ notificationPermission })))
  }

  const unsubscribeFromAppState = appState.subscribe(handleAppState)
  const unsubscribeFromNetwork = network.subscribe(handleNetworkState)
  handleAppState(appState.isActive())

  return () => {
    unsubscribeFromAppState()
    unsubscribeFromNetwork()
  }
}
