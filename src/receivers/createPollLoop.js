import { SECOND_MS } from '../tools/time'
import { createActivityMeter } from './createActivityMeter'
import { fetchAircraftDocument } from './fetchAircraftDocument'
import { isRepeatedDocument } from './parseAircraftDocument'
import { getRetryDelayMs, getStaleTimeoutMs, OFFLINE_FAILURE_COUNT } from './receiverStatus'

/** Polls one `address`, with one request in flight at a time, and tracks its status. */
export function createPollLoop({ fetch, clock, address, onDocument, onStatusChange }) {
  const activityMeter = createActivityMeter()
  let pollSec = null
  let controller = null
  let pollTimerId = null
  let staleTimerId = null
  let previousDocument = null
  let retryIndex = 0
  let state = {
    dataStatus: 'connecting',
    lastMessageAt: null,
    lastError: null,
    failureCount: 0,
    nextRetryAt: null,
    aircraftCount: null
  }

  const isOffline = () => state.failureCount >= OFFLINE_FAILURE_COUNT

  function updateState(changes) {
    state = { ...state, ...changes }
    onStatusChange()
  }

  function restartStaleTimer() {
    clock.clearTimeout(staleTimerId)
    const markStale = () => updateState({ dataStatus: 'stale' })
    staleTimerId = clock.setTimeout(markStale, getStaleTimeoutMs(pollSec))
  }

  function recordFailure(failure) {
    activityMeter.recordMissedPoll()
    updateState({ lastError: failure, failureCount: state.failureCount + 1 })
  }

  /** Returns whether `document` holds new data. */
  function recordDocument(document) {
    const isNew = !isRepeatedDocument(previousDocument, document)
    const success = { lastError: null, failureCount: 0 }
    retryIndex = 0
    if (!isNew) {
      activityMeter.recordMissedPoll()
      updateState(success)
      return false
    }

    activityMeter.recordDocument(document, previousDocument)
    previousDocument = document
    restartStaleTimer()
    updateState({
      ...success,
      dataStatus: 'connected',
      lastMessageAt: clock.getNowMs(),
      aircraftCount: document.reports.length
    })
    return true
  }

  // The next poll is due one interval after this one was due, so latency does not add up.
  function scheduleNextPoll(previousDueMs) {
    const nowMs = clock.getMonotonicMs()
    const delayMs = isOffline()
      ? getRetryDelayMs(retryIndex++)
      : Math.max(0, previousDueMs + pollSec * SECOND_MS - nowMs)
    pollTimerId = clock.setTimeout(() => runPoll(nowMs + delayMs), delayMs)
    if (isOffline()) updateState({ nextRetryAt: clock.getNowMs() + delayMs })
  }

  async function runPoll(dueMs) {
    const { signal } = controller
    pollTimerId = null
    if (state.nextRetryAt !== null) updateState({ nextRetryAt: null })

    const result = await fetchAircraftDocument({ fetch, clock, address, signal })
    if (signal.aborted) return
    try {
      if (result.kind !== 'ok') recordFailure(result)
      else if (recordDocument(result) && !signal.aborted) await onDocument(result)
    } finally {
      if (!signal.aborted) scheduleNextPoll(dueMs)
    }
  }

  function stopPolling() {
    controller?.abort()
    controller = null
    clock.clearTimeout(pollTimerId)
    clock.clearTimeout(staleTimerId)
    pollTimerId = null
    retryIndex = 0
    state = { ...state, dataStatus: 'connecting', nextRetryAt: null }
  }

  return {
    /** Polls now and then every `intervalSec` seconds. No effect if it already does. */
    start(intervalSec) {
      if (controller && intervalSec === pollSec) return
      stopPolling()
      pollSec = intervalSec
      controller = new AbortController()
      restartStaleTimer()
      runPoll(clock.getMonotonicMs())
    },

    stop: stopPolling,

    /** Resets the failure count, so that the next start does not begin offline. */
    clearFailures() {
      state = { ...state, lastError: null, failureCount: 0 }
    },

    /** Restarts the backoff sequence and polls now, unless a request is in flight. */
    retry() {
      retryIndex = 0
      if (pollTimerId === null) return
      clock.clearTimeout(pollTimerId)
      runPoll(clock.getMonotonicMs())
    },

    getStatus() {
      const { dataStatus, aircraftCount, ...details } = state
      return {
        ...details,
        status: isOffline() ? 'offline' : dataStatus,
        aircraftCount: isOffline() ? null : aircraftCount,
        activity: activityMeter.getSamples()
      }
    }
  }
}
