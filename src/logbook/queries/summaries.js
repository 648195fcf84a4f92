import { getFirstFlightId, IDS_PER_DAY } from '../storage/flightIds'
import {
  ALL_RECEIVERS,
  COUNT_KEYS,
  HAS_AIRFRAME,
  QUARTER,
  QUARTERS_PER_DAY,
  RECORD_SCORES,
  SCOPED_FLIGHT
} from '../storage/summaryDefinitions'

// Each function takes a selection, `{ receiverId, fromMs }`, which has no end. Its whole UTC days
// come from the summary tables. The rest of the first day and the open flights are read directly.
// Parameters: ?1 is the scope, ?2 the first flight id and ?3 the first whole day.

const OPEN_FLIGHT = `${SCOPED_FLIGHT}
  WHERE scope = ?1 AND id IN (SELECT flightId FROM openFlight WHERE flightId >= ?2)`

const UNSUMMARIZED_FLIGHT = `(
  SELECT * FROM ${SCOPED_FLIGHT}
  WHERE scope = ?1 AND id >= ?2 AND id < ?3 * ${IDS_PER_DAY} AND state = 'closed'
  UNION ALL
  SELECT * FROM ${OPEN_FLIGHT})`

function buildParams({ receiverId, fromMs }) {
  const fromId = getFirstFlightId(fromMs)
  return [receiverId ?? ALL_RECEIVERS, fromId, Math.ceil(fromId / IDS_PER_DAY)]
}

/** A subquery of `key` and `flightCount`, in which a key can occur more than once. */
function selectCounts(dimension, { fromMs }) {
  const summary = fromMs === 0 ? 'totalCount WHERE' : 'dayCount WHERE day >= ?3 AND'
  return `(
    SELECT key, flightCount FROM ${summary} dimension = '${dimension}' AND scope = ?1
    UNION ALL
    SELECT ${COUNT_KEYS[dimension]} AS key, 1 FROM ${UNSUMMARIZED_FLIGHT} WHERE key IS NOT NULL)`
}

/** Resolves to `{ key, flightCount }` for the `limit` most frequent keys; ties sort by key. */
export function listTopCounts(connection, dimension, selection, limit) {
  return connection.query(
    `SELECT key, SUM(flightCount) AS flightCount FROM ${selectCounts(dimension, selection)}
     GROUP BY key ORDER BY flightCount DESC, key LIMIT ?4`,
    [...buildParams(selection), limit]
  )
}

/** Resolves to `{ flightCount, exclusiveFlightCount }`, the latter heard by a single receiver. */
export async function countHeardFlights(connection, selection) {
  const [counts] = await connection.query(
    `SELECT TOTAL(flightCount) AS flightCount,
       TOTAL(flightCount) FILTER (WHERE key = 1) AS exclusiveFlightCount
     FROM ${selectCounts('receiverCount', selection)}`,
    buildParams(selection)
  )
  return counts
}

/** Resolves to the number of flights from `fromMs` up to `toMs`. Each option may be missing. */
export async function countFlightsBetween(connection, { receiverId, fromMs, toMs }) {
  const countSince = async (startMs) =>
    (await countHeardFlights(connection, { receiverId, fromMs: startMs })).flightCount
  const laterCount = Number.isFinite(toMs) ? await countSince(toMs) : 0
  return Math.max(0, (await countSince(fromMs ?? 0)) - laterCount)
}

/** Resolves to `{ firstQuarter, counts }`: flights per quarter hour, over whole UTC days. */
export async function loadQuarterCounts(connection, selection) {
  // One statement counts a flight exactly once, even while it closes. A day's summary sorts first.
  const rows = await connection.query(
    `SELECT day, counts, NULL AS quarter, NULL AS flightCount
     FROM quarterCount WHERE scope = ?1 AND day >= ?3
     UNION ALL
     SELECT day, NULL, ${QUARTER} AS quarter, COUNT(*) FROM ${UNSUMMARIZED_FLIGHT} GROUP BY quarter
     ORDER BY day, quarter`,
    buildParams(selection)
  )
  if (rows.length === 0) return { firstQuarter: 0, counts: new Uint32Array(0) }
  const firstQuarter = rows[0].day * QUARTERS_PER_DAY
  const counts = new Uint32Array((rows[rows.length - 1].day + 1) * QUARTERS_PER_DAY - firstQuarter)
  for (const row of rows) {
    if (row.counts === null) counts[row.quarter - firstQuarter] += row.flightCount
    else counts.set(JSON.parse(row.counts), row.day * QUARTERS_PER_DAY - firstQuarter)
  }
  return { firstQuarter, counts }
}

/** Resolves to the number of distinct airframes. */
export async function countAirframes(connection, selection) {
  const [scope, fromId] = buildParams(selection)
  const summarized = 'latestFlight WHERE scope = ?1 AND flightId >= ?2'
  const [{ airframeCount }] = await connection.query(
    `SELECT (SELECT COUNT(*) FROM ${summarized}) + COUNT(DISTINCT hex) AS airframeCount
     FROM (SELECT hex FROM ${OPEN_FLIGHT} AND ${HAS_AIRFRAME}) AS candidate
     WHERE NOT EXISTS (SELECT 1 FROM ${summarized} AND hex = candidate.hex)`,
    [scope, fromId]
  )
  return airframeCount
}

/** Resolves to the id of the flight that holds the record `kind`, or null. */
export async function findRecordFlightId(connection, kind, selection) {
  const [record] = await connection.query(
    `SELECT flightId, score FROM dayRecord WHERE kind = '${kind}' AND scope = ?1 AND day >= ?3
     UNION ALL
     SELECT id, ${RECORD_SCORES[kind]} AS score FROM ${UNSUMMARIZED_FLIGHT} WHERE score IS NOT NULL
     ORDER BY score DESC, flightId LIMIT 1`,
    buildParams(selection)
  )
  return record?.flightId ?? null
}
