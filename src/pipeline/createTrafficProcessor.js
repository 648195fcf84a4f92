import pLimit from 'p-limit'

import { SECOND_MS } from '../tools/time'
import {
  applyClockStep,
  configureTracker,
  createTracker,
  endPollingPeriod,
  expireTraffic,
  getTrails,
  listLiveAircraft,
  listRecentPasses,
  setReceiverOnline,
  setReceiverStatuses,
  updateTraffic
} from '../tracking'
import { createClockStepDetector } from './createClockStepDetector'
import { createLogbookWriter } from './createLogbookWriter'
import { createSnapshotPublisher } from './createSnapshotPublisher'
import { loadLookups } from './loadLookups'

const TICK_INTERVAL_MS = SECOND_MS
const IDLE_TIMEOUT_MS = 1.5 * SECOND_MS

// One tick less than the 5 s of track that a killed process may lose, to leave time for the write.
const TICKS_PER_WRITE = 4

/**
 * Runs parsed documents through the lookups and the tracking rules, one at a time, and reports the
 * results to the callbacks and the logbook. Live traffic never waits for a write.
 */
export function createTrafficProcessor({
  clock,
  reference,
  logbook,
  onTraffic,
  onAlerts,
  onLoggingChange
}) {
  const tracker = createTracker({
    createFlightId: (firstSeenAt) => logbook?.createFlightId(firstSeenAt) ?? null
  })
  const writer = createLogbookWriter({ logbook, tracker, getNowMs, onLoggingChange })
  const publisher = createSnapshotPublisher({
    clock,
    getSnapshot: () => listLiveAircraft(tracker, getNowMs()),
    onSnapshot: onTraffic
  })
  const detectClockStepMs = createClockStepDetector(clock)
  const enqueue = pLimit(1)
  let isRunning = false
  let tickTimerId = null
  let tickCount = 0
  let lastDocumentMs = -Infinity

  function getNowMs() {
    const stepMs = detectClockStepMs()
    // The monotonic clock halts while the device sleeps, which looks like a step forward.
    if (stepMs < 0 || (stepMs > 0 && isRunning)) applyClockStep(tracker, stepMs)
    return clock.getNowMs()
  }

  function refreshTraffic() {
    expireTraffic(tracker, getNowMs())
    publisher.publish()
  }

  function scheduleTick() {
    clock.clearTimeout(tickTimerId)
    tickTimerId = clock.setTimeout(runTick, TICK_INTERVAL_MS)
  }

  function runTick() {
    scheduleTick()
    if (clock.getMonotonicMs() - lastDocumentMs > IDLE_TIMEOUT_MS) refreshTraffic()
    writer.write({ isUrgentOnly: ++tickCount % TICKS_PER_WRITE !== 0 })
  }

  async function applyDocument(receiverId, reports, receivedMs) {
    lastDocumentMs = receivedMs
    setReceiverOnline(tracker, receiverId)
    expireTraffic(tracker, getNowMs())
    const lookups = await loadLookups(reference, tracker, reports)

    const nowMs = Math.round(getNowMs() - (clock.getMonotonicMs() - receivedMs))
    const alerts = updateTraffic(tracker, { receiverId, reports, lookups, nowMs })
    publisher.publish()
    if (alerts.length > 0) onAlerts(alerts)
    writer.write({ isUrgentOnly: true })
  }

  return {
    configure(config) {
      configureTracker(tracker, config)
      if (isRunning) publisher.publish()
    },

    setReceiverStatuses(statuses) {
      if (setReceiverStatuses(tracker, statuses) && isRunning) publisher.publish()
    },

    processDocument(receiverId, { reports }) {
      return enqueue(applyDocument, receiverId, reports, clock.getMonotonicMs())
    },

    start: () =>
      enqueue(async () => {
        await writer.resume()
        refreshTraffic()
        isRunning = true
        scheduleTick()
      }),

    async stop() {
      await enqueue(() => {
        isRunning = false
        clock.clearTimeout(tickTimerId)
        publisher.flush()
        endPollingPeriod(tracker)
      })
      await writer.write({ isUrgentOnly: false })
    },

    async deleteFlight(flightId) {
      await writer.deleteFlight(flightId)
      if (isRunning) publisher.publish()
    },

    listLiveAircraft: () => listLiveAircraft(tracker, getNowMs()),
    getTrails: () => getTrails(tracker, getNowMs()),
    listRecentPasses: () => listRecentPasses(tracker, getNowMs())
  }
}
