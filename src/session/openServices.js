import { createDemo } from '../demo'
import { openLogbook } from '../logbook'
import { createPipeline } from '../pipeline'
import { selectAlertRules, selectMutedHexes } from '../store/alerts'
import { selectActiveReceivers } from '../store/receivers'
import { selectHome, selectSettings } from '../store/settings'
import { selectIsAppActive, updateStatus } from '../store/status'
import { publishAircraft, publishReceiverStatuses } from '../store/traffic'
import { applyRestoredSettings } from './applyRestoredSettings'
import { deliverAlerts } from './deliverAlerts'
import { observeStore } from './observeStore'
import { scheduleRetention } from './scheduleRetention'

function selectPipelineConfiguration(state) {
  return {
    receivers: selectActiveReceivers(state),
    home: selectHome(state),
    settings: selectSettings(state),
    alertRules: selectAlertRules(state),
    mutedHexes: selectMutedHexes(state)
  }
}

/**
 * Opens the logbook and runs the pipeline for real or demo traffic until `close`. From the moment
 * that `isCurrent()` is false, they exchange no data with the store, which isolates the modes.
 */
export async function openServices({
  platform,
  store,
  persistor,
  i18n,
  isDemo,
  demoHome,
  isCurrent,
  bundledReference,
  onCorruption
}) {
  const { clock, database } = platform
  const {
    kind,
    logbook = null,
    restoredSettings
  } = await openLogbook({
    database,
    clock,
    demo: isDemo,
    onCorruption
  })
  if (restoredSettings) {
    // After a storage error the settings stay pending, and the next opening applies them again.
    await applyRestoredSettings({ platform, store, persistor }, restoredSettings).catch(() => {})
  }
  const demo = isDemo
    ? await createDemo({ reference: bundledReference, home: demoHome, clock })
    : null
  const { fetch, reference } = demo ?? { fetch: platform.fetch, reference: bundledReference }
  const history =
    logbook && isCurrent()
      ? demo?.writeHistory({ logbook, settings: selectSettings(store.getState()) })
      : null

  const guardCallback = (callback) => (value) => isCurrent() && callback(value)

  const pipeline = createPipeline({
    clock,
    fetch,
    reference,
    logbook: history?.logbook ?? logbook,
    onTraffic: guardCallback((aircraftList) => store.dispatch(publishAircraft(aircraftList))),
    onReceiverStatuses: guardCallback((statuses) =>
      store.dispatch(publishReceiverStatuses(statuses))
    ),
    onAlerts: guardCallback((alerts) =>
      deliverAlerts({ alerts, platform, store, i18n, reference })
    ),
    onLoggingChange: ({ cause }) => store.dispatch(updateStatus({ loggingPauseCause: cause }))
  })

  const handleAppState = (isAppActive) => (isAppActive ? pipeline.start() : pipeline.stop())
  const unsubscribers = [
    observeStore(store, selectPipelineConfiguration, guardCallback(pipeline.configure)),
    observeStore(store, selectIsAppActive, guardCallback(handleAppState)),
    // On iOS this is the only signal that the local network permission prompt has closed.
    platform.appState.subscribe((isAppActive) => isAppActive && pipeline.retry())
  ]
  const retention = logbook && scheduleRetention({ clock, logbook, store })

  return {
    isDemo,
    reference,
    pipeline,
    logbook,
    logbookProblem: logbook ? null : kind,

    async close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      await Promise.all([pipeline.stop(), history?.cancel(), retention?.cancel()])
      await logbook?.close()
      store.dispatch(updateStatus({ loggingPauseCause: null }))
    }
  }
}
