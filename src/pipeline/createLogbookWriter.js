import pLimit from 'p-limit'

import {
  discardFlight,
  findHistorySightings,
  omitFlight,
  resumeTracker,
  takeBatches
} from '../tracking'

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i

/**
 * Commits the tracker's pending writes, one transaction at a time. After a failure it keeps the
 * failed batch, reports that logging is paused, and tries again with each periodic write.
 */
export function createLogbookWriter({ logbook, tracker, getNowMs, onLoggingChange }) {
  const enqueue = pLimit(1)
  let batches = []
  let queuedWrite = null
  let pauseCause = null
  let isResumed = false
  let coverageOrigin = null

  function setPauseCause(cause) {
    if (cause === pauseCause) return
    pauseCause = cause
    onLoggingChange({ isPaused: cause !== null, cause })
  }

  function pauseLogging(error) {
    setPauseCause(DISK_FULL_PATTERN.test(error.message) ? 'diskFull' : 'writeFailed')
  }

  async function resumeOnce() {
    if (isResumed) return
    const flights = await logbook.loadOpenFlights()
    const cooldowns = await logbook.loadCooldowns(getNowMs())
    resumeTracker(tracker, { flights, cooldowns }, getNowMs())
    isResumed = true
  }

  // The logbook now holds exactly the earlier batches, which are this batch's previous flights.
  async function loadHistorySightings(checks) {
    const hexes = checks.filter((check) => check.isNewFlight).map((check) => check.flight.hex)
    const hasNewType = checks.some((check) => check.isNewType)
    return findHistorySightings(checks, {
      knownHexes: hexes.length > 0 ? await logbook.findKnownHexes(hexes) : new Set(),
      typeCounts: hasNewType ? await logbook.loadTypeCounts() : new Map()
    })
  }

  async function commitBatches() {
    while (batches.length > 0) {
      const { historyChecks, sightings, ...records } = batches[0]
      const historySightings = await loadHistorySightings(historyChecks)
      await logbook.write({ ...records, sightings: [...sightings, ...historySightings] })
      batches.shift()
    }
  }

  async function commitCoverageOrigin() {
    const { home } = tracker.config
    if (home === null || home === coverageOrigin) return
    await logbook.setCoverageOrigin(home)
    coverageOrigin = home
  }

  async function commitPendingWrites({ isUrgentOnly }) {
    if (pauseCause !== null && isUrgentOnly) return
    try {
      await resumeOnce()
      await commitBatches()
      if (!isUrgentOnly) await commitCoverageOrigin()
      batches = takeBatches(tracker.pendingWrites, { isUrgentOnly })
      await commitBatches()
      setPauseCause(null)
    } catch (error) {
      pauseLogging(error)
    }
  }

  return {
    /** Loads the open flights and cooldowns of the previous run. A failure pauses logging. */
    async resume() {
      if (logbook && !isResumed) await enqueue(resumeOnce).catch(pauseLogging)
    },

    /** Never rejects. Calls made during a slow write share the one write that follows it. */
    async write({ isUrgentOnly }) {
      if (!logbook) {
        takeBatches(tracker.pendingWrites, { isUrgentOnly })
        return
      }
      queuedWrite ??= {
        options: { isUrgentOnly },
        promise: enqueue(() => {
          const { options } = queuedWrite
          queuedWrite = null
          return commitPendingWrites(options)
        })
      }
      queuedWrite.options.isUrgentOnly &&= isUrgentOnly
      await queuedWrite.promise
    },

    /** Deletes a flight from the logbook and from everything that would write it again. */
    deleteFlight: (flightId) =>
      enqueue(async () => {
        await logbook.deleteFlight(flightId)
        discardFlight(tracker, flightId)
        batches = batches.map((batch) => omitFlight(batch, flightId))
      })
  }
}
