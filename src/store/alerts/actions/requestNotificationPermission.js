import { updateStatus } from '../../status'

/** Shows the system prompt, unless the user has answered it before. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { notifications }) => {
    if ((await notifications.getPermission()) !== 'undetermined') return
    dispatch(updateStatus({ notificationPermission: await notifications.requestPermission() }))
  }
}
