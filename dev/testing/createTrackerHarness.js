import { SECOND_MS } from '../../src/tools/time'
import {
  configureTracker,
  createTracker,
  expireTraffic,
  listLiveAircraft,
  listMissingLookups,
  setReceiverOnline,
  takeBatches,
  updateTraffic
} from '../../src/tracking'
import { buildReferenceStub, buildRow, getPosition, HOME, parseRows } from './trafficFixtures'

/** A tracker at `HOME` whose time starts at 0, with the records that it would write. */
export function createTrackerHarness({ airframes, routes, ...config } = {}) {
  const reference = buildReferenceStub({ airframes, routes })
  const batches = []
  let flightId = 0
  const tracker = createTracker({ createFlightId: () => ++flightId })
  configureTracker(tracker, { home: HOME, ...config })

  /** The written records of one list. Of those with the same key, the last one counts. */
  function listWritten(listName, getKey = (record) => record) {
    batches.push(...takeBatches(tracker.pendingWrites, { isUrgentOnly: false }))
    const records = batches.flatMap((batch) => batch[listName])
    return [...new Map(records.map((record) => [getKey(record), record])).values()]
  }

  const harness = {
    tracker,
    nowMs: 0,
    alerts: [],

    advanceSeconds(seconds) {
      harness.nowMs += seconds * SECOND_MS
      expireTraffic(tracker, harness.nowMs)
      return harness
    },

    /** Applies one document with a row, or with an array of rows. */
    receive(rows, receiverId = 'roof') {
      const { reports } = parseRows([rows].flat())
      const { hexes, callsigns } = listMissingLookups(tracker, reports)
      const lookups = {
        reference,
        airframes: reference.findAirframes(hexes),
        routes: reference.findRoutes(callsigns)
      }
      setReceiverOnline(tracker, receiverId)
      const update = { receiverId, reports, lookups, nowMs: harness.nowMs }
      harness.alerts.push(...updateTraffic(tracker, update))
      return harness
    },

    /** Applies one document for each of `rows`, `intervalSec` apart. */
    receiveSequence(rows, intervalSec = 1) {
      rows.forEach((row, index) => harness.advanceSeconds(index && intervalSec).receive(row))
      return harness
    },

    listAircraft: () => listLiveAircraft(tracker, harness.nowMs),
    getAircraft: () => harness.listAircraft()[0],
    listFlights: () => listWritten('flights', ({ id }) => id),
    getFlight: () => harness.listFlights()[0],
    listSightings: () => listWritten('sightings', ({ flightId, kind }) => `${flightId} ${kind}`),
    listPollingPeriods: () => listWritten('pollingPeriods', ({ startAt }) => startAt),
    listTrackPoints: () => listWritten('trackPoints'),
    listCoverage: () => listWritten('coverage')
  }
  return harness
}

/** A harness that has received one aircraft at each of `distancesNm`, `intervalSec` apart. */
export function receiveDistances(distancesNm, intervalSec) {
  const rows = distancesNm.map((distanceNm) => buildRow(getPosition(distanceNm)))
  return createTrackerHarness().receiveSequence(rows, intervalSec)
}
