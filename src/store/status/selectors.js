export const selectIsAppActive = (state) => state.status.isAppActive
export const selectHasLocalNetwork = (state) => state.status.hasLocalNetwork
export const selectNotificationPermission = (state) => state.status.notificationPermission
export const selectLoggingPauseCause = (state) => state.status.loggingPauseCause
export const selectToast = (state) => state.status.toast
export const selectPressedAlert = (state) => state.status.pressedAlert
