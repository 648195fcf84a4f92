import pLimit from 'p-limit'

import { DAY_MS } from '../tools/time'
import { getCoverage } from './queries/coverageReport'
import {
  findKnownHexes,
  getAirframe,
  getFlight,
  getTrack,
  listReceiverIds,
  loadOpenFlights,
  loadTypeCounts
} from './queries/flights'
import { getPlaybackWindow } from './queries/playback'
import { getReport } from './queries/report'
import { countFlights, countFlightsByDay, countFlightsToday, searchFlights } from './queries/search'
import { listNewAirframeCards, listSightingCards } from './queries/sightingCards'
import { countFlightsBefore, getStorageInfo } from './queries/storageInfo'
import { listRecentAlerts, loadCooldowns } from './storage/alerts'
import { setCoverageOrigin } from './storage/coverage'
import { buildFlightId } from './storage/flightIds'
import { getMetadata } from './storage/metadata'
import { listPollingPeriods } from './storage/pollingPeriods'
import { isCorruptionError } from './storage/sql'
import { deleteFlight } from './writes/deletion'
import { checkRetentionDue, deleteExpiredFlights } from './writes/retention'
import { writeChanges } from './writes/writeChanges'

/**
 * The logbook's methods on a migrated `connection`. A method that is named after an imported
 * function has that function's parameters and result, without `connection` and `nowMs`.
 */
export async function createLogbook({ connection, clock, demo, onCorruption }) {
  const enqueueWrite = pLimit(1)
  const runningOperations = new Set()
  const listeners = new Set()
  let flightSequenceNumber = (await getMetadata(connection, 'flightSequenceNumber')) ?? 0
  let closePromise = null

  async function runOperation(startOperation) {
    if (closePromise) throw new Error('The logbook is closed')
    const operation = startOperation()
    runningOperations.add(operation)
    try {
      return await operation
    } catch (error) {
      if (isCorruptionError(error)) onCorruption()
      throw error
    } finally {
      runningOperations.delete(operation)
    }
  }

  const runWrite = (write, ...args) => runOperation(() => enqueueWrite(write, connection, ...args))
  const bindQuery =
    (query) =>
    (...args) =>
      runOperation(() => query(connection, ...args))
  const bindTimedQuery = (query) => (options) =>
    bindQuery(query)({ ...options, nowMs: clock.getNowMs() })

  // A listener runs in a microtask of its own, so its exception cannot fail a committed write.
  function notifyListeners() {
    for (const listener of listeners) Promise.resolve().then(listener)
  }

  async function write(changes) {
    const metadata = { ...changes.metadata, flightSequenceNumber }
    await runWrite(writeChanges, { ...changes, metadata }, demo)
    notifyListeners()
  }

  /**
   * Deletes the closed flights first seen more than `retentionDays` ago, in batches between which
   * other writes run. Without `force` it runs only when due. Resolves to the number deleted.
   */
  async function applyRetention({ retentionDays, force = false }) {
    if (retentionDays === null) return 0
    if (!(retentionDays >= 1)) {
      throw new RangeError(`retentionDays must be null or at least 1, received ${retentionDays}`)
    }
    const nowMs = clock.getNowMs()
    if (!force && !(await runWrite(checkRetentionDue, nowMs))) return 0

    const cutoffMs = nowMs - retentionDays * DAY_MS
    let deletedCount = 0
    while (!closePromise) {
      const batchSize = await runWrite(deleteExpiredFlights, cutoffMs, nowMs)
      if (batchSize === 0) break
      deletedCount += batchSize
    }
    if (deletedCount > 0) notifyListeners()
    return deletedCount
  }

  return {
    demo,

    /** A new id. The next `write` stores the sequence number that keeps ids unique. */
    createFlightId: (firstSeenAt) => buildFlightId(firstSeenAt, ++flightSequenceNumber),

    /** See `writeChanges`. A rejected write has changed nothing. */
    write,
    setCoverageOrigin: (home) => runWrite(setCoverageOrigin, home),
    applyRetention,

    async deleteFlight(flightId) {
      await runWrite(deleteFlight, flightId)
      notifyListeners()
    },

    /** Calls `listener` after each commit. Returns `unsubscribe`. */
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },

    loadOpenFlights: bindQuery(loadOpenFlights),
    loadCooldowns: bindQuery(loadCooldowns),
    loadTypeCounts: bindQuery(loadTypeCounts),
    findKnownHexes: bindQuery(findKnownHexes),
    getMetadata: bindQuery(getMetadata),

    searchFlights: bindQuery(searchFlights),
    countFlights: bindQuery(countFlights),
    countFlightsByDay: bindQuery(countFlightsByDay),
    countFlightsToday: bindTimedQuery(countFlightsToday),
    countFlightsBefore: bindQuery(countFlightsBefore),
    getFlight: bindQuery(getFlight),
    getTrack: bindQuery(getTrack),
    getAirframe: bindQuery(getAirframe),
    listReceiverIds: bindQuery(listReceiverIds),
    listSightingCards: bindQuery(listSightingCards),
    listNewAirframeCards: bindQuery(listNewAirframeCards),
    listRecentAlerts: bindQuery(listRecentAlerts),
    listPollingPeriods: bindQuery(listPollingPeriods),
    getReport: bindTimedQuery(getReport),
    getCoverage: bindTimedQuery(getCoverage),
    getPlaybackWindow: bindQuery(getPlaybackWindow),
    getStorageInfo: bindQuery(getStorageInfo),

    /** Waits for the operations that have started, then closes the file. Later calls reject. */
    close() {
      closePromise ??= Promise.allSettled([...runningOperations]).then(() => connection.close())
      return closePromise
    }
  }
}
