import { loadFlights } from '../storage/flightRows'
import { listPollingPeriods } from '../storage/pollingPeriods'
import { RECORD_SCORES } from '../storage/summaryDefinitions'
import { getRangeStartMs } from './localTime'
import { countAirframes, findRecordFlightId, listTopCounts, loadQuarterCounts } from './summaries'
import { buildTimeBuckets } from './timeBuckets'

/**
 * @typedef {object} Report A flight counts once, at its `firstSeenAt`.
 * @property {number} fromMs The start of the range. For `all`, the time of the oldest record.
 * @property {number} toMs The current time.
 * @property {number} flightCount
 * @property {number} airframeCount Distinct addresses, without temporary ones.
 * @property {number} loggedMs Time spent logging, of `toMs - fromMs`. The same for every receiver.
 * @property {{ hour, flightCount, loggedMs, durationMs }[]} hours The 24 local hours of the day.
 *   `durationMs` is the part of the range that falls in the bucket, and `loggedMs` a part of that.
 * @property {{ startMs, endMs, flightCount, loggedMs, durationMs }[]} days Every local day of the
 *   range, oldest first.
 * @property {?{ hour, flightCount, loggedMs, durationMs }} busiestHour The earliest of the hours
 *   with the most flights; null without flights.
 * @property {{ operator, flightCount }[]} topOperators At most ten, without surface objects.
 * @property {{ typeCode, flightCount }[]} topTypes At most ten, without surface objects.
 * @property {{ farthest: ?Flight, closest: ?Flight, highest: ?Flight, fastest: ?Flight }} records
 *   By `maxDistNm`, `minDistNm`, `maxAltFt` and `maxGsKt`, without surface objects.
 */

const TOP_LIST_LENGTH = 10

/** Resolves to the `fromMs` that a screen shows for `range`. */
export async function findDisplayedStartMs(connection, range, nowMs) {
  if (range !== 'all') return getRangeStartMs(range, nowMs)
  const [{ oldestAt }] = await connection.query(
    `SELECT MIN(at) AS oldestAt FROM (
       SELECT MIN(startAt) AS at FROM pollingPeriod
       UNION ALL
       SELECT firstSeenAt FROM flight WHERE id = (SELECT MIN(id) FROM flight))`
  )
  return Math.min(oldestAt ?? nowMs, nowMs)
}

async function loadRecords(connection, selection) {
  const kinds = Object.keys(RECORD_SCORES)
  const flightIds = await Promise.all(
    kinds.map((kind) => findRecordFlightId(connection, kind, selection))
  )
  const flights = await loadFlights(connection, flightIds)
  return Object.fromEntries(
    kinds.map((kind, index) => [kind, flights.get(flightIds[index]) ?? null])
  )
}

/**
 * @param {{ range: '24h' | '7d' | '30d' | 'all', receiverId?: ?string, nowMs: number }} options
 * @returns {Promise<Report>}
 */
export async function getReport(connection, { range, receiverId, nowMs }) {
  const selection = { receiverId, fromMs: getRangeStartMs(range, nowMs) }
  const bounds = { fromMs: await findDisplayedStartMs(connection, range, nowMs), toMs: nowMs }
  const [quarterCounts, periods, airframeCount, operators, types, records] = await Promise.all([
    loadQuarterCounts(connection, selection),
    listPollingPeriods(connection, bounds),
    countAirframes(connection, selection),
    listTopCounts(connection, 'operator', selection, TOP_LIST_LENGTH),
    listTopCounts(connection, 'type', selection, TOP_LIST_LENGTH),
    loadRecords(connection, selection)
  ])
  const { hours, days } = buildTimeBuckets({ quarterCounts, periods, ...bounds })
  const busiestHour = hours.reduce((best, hour) =>
    hour.flightCount > best.flightCount ? hour : best
  )
  return {
    ...bounds,
    flightCount: hours.reduce((total, hour) => total + hour.flightCount, 0),
    airframeCount,
    loggedMs: hours.reduce((total, hour) => total + hour.loggedMs, 0),
    hours,
    days,
    busiestHour: busiestHour.flightCount > 0 ? busiestHour : null,
    topOperators: operators.map(({ key, flightCount }) => ({ operator: key, flightCount })),
    topTypes: types.map(({ key, flightCount }) => ({ typeCode: key, flightCount })),
    records
  }
}
