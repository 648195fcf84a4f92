import { describeAlertAircraft, describeAlertReason, getAircraftName, joinParts } from '../i18n'
import { createAlertPressData } from '../store/alerts'

const MAX_SEPARATE_COUNT = 3
const MAX_SUMMARY_NAME_COUNT = 5

const isEmergencyAlert = ({ ruleKind }) => ruleKind === 'emergency'

/** The alerts of each aircraft. Emergencies come first, so that no summary or toast hides one. */
function groupByAircraft(alerts) {
  const groups = new Map()
  const otherAlerts = alerts.filter((alert) => !isEmergencyAlert(alert))
  for (const alert of [...alerts.filter(isEmergencyAlert), ...otherAlerts]) {
    if (!groups.has(alert.hex)) groups.set(alert.hex, [])
    groups.get(alert.hex).push(alert)
  }
  return [...groups.values()]
}

function composeAircraftNotification(alerts, context) {
  const reasons = new Set(alerts.map((alert) => describeAlertReason(alert, context)))
  return {
    title: joinParts(...reasons),
    body: describeAlertAircraft(alerts[0], context),
    data: createAlertPressData(context.isDemo, alerts[0])
  }
}

function composeSummary(groups, context) {
  const { t, isDemo } = context
  const names = groups.slice(0, MAX_SUMMARY_NAME_COUNT).map(([alert]) => {
    const name = getAircraftName(alert)
    return isEmergencyAlert(alert) ? `${name} (${describeAlertReason(alert, context)})` : name
  })
  const omittedCount = groups.length - names.length
  const nameList = names.join(', ')
  return {
    title: t('alerts.summary.title', { count: groups.length }),
    body: omittedCount > 0 ? t('alerts.summary.more', { nameList, count: omittedCount }) : nameList,
    data: createAlertPressData(isDemo)
  }
}

/**
 * `{ title, body, data }` for each aircraft in the `alerts` of one poll, or one summary when there
 * are more than `maxCount` aircraft. `context` is `{ t, formatters, reference, isDemo }`.
 */
export function composeNotifications(alerts, context, maxCount = MAX_SEPARATE_COUNT) {
  const groups = groupByAircraft(alerts)
  const notifications =
    groups.length > maxCount
      ? [composeSummary(groups, context)]
      : groups.map((group) => composeAircraftNotification(group, context))
  const prefix = context.isDemo && context.t('common.demoBanner.title')
  return notifications.map(({ title, ...rest }) => ({ title: joinParts(prefix, title), ...rest }))
}
