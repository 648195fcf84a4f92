import { createFormatters } from '../i18n'
import { pressAlert, recordFiredAlerts } from '../store/alerts'
import { selectSettings } from '../store/settings'
import { showToast } from '../store/status'
import { composeNotifications } from './composeNotifications'

/** Resolves to false without permission. */
async function showNotifications({ notifications }, contents, channelName) {
  if ((await notifications.getPermission()) !== 'granted') return false
  await Promise.all(contents.map((content) => notifications.show({ ...content, channelName })))
  return true
}

/** Shows the `alerts` of one poll as notifications or, where that fails, as one toast. */
export async function deliverAlerts({ alerts, platform, store, i18n, reference }) {
  const { t } = i18n
  const { units, demo: isDemo } = selectSettings(store.getState())
  const formatters = createFormatters({
    t,
    clock: platform.clock,
    units,
    languageTag: platform.locale.getLanguageTag()
  })
  const context = { t, formatters, reference, isDemo }
  if (!isDemo) store.dispatch(recordFiredAlerts(alerts))

  const contents = composeNotifications(alerts, context)
  if (await showNotifications(platform, contents, t('common.alerts')).catch(() => false)) return

  // A toast replaces the previous one, so two aircraft already need a summary.
  const [{ title, body, data }] = composeNotifications(alerts, context, 1)
  const action = { label: t('alerts.show'), onPress: () => store.dispatch(pressAlert(data)) }
  store.dispatch(showToast({ message: `${title}\n${body}`, action }))
}
