import { upsertAlertRule } from '../alertsSlice'
import { requestNotificationPermission } from './requestNotificationPermission'

/** Adds or replaces `rule`. The first enabled rule triggers the notification permission prompt. */
export function saveAlertRule(rule) {
  return async (dispatch) => {
    dispatch(upsertAlertRule(rule))
    if (rule.enabled) await dispatch(requestNotificationPermission())
  }
}
