import { getFirstFlightId } from '../storage/flightIds'
import { parseFlightRow } from '../storage/flightRows'
import {
  buildFilterConditions,
  buildTextCondition,
  compactSearchText
} from '../storage/searchTerms'
import { getDayStartMs, getNextDayStartMs } from './localTime'
import { countFlightsBetween } from './summaries'

/**
 * @typedef {object} FlightFilter Every member is optional and may be null.
 * @property {string} text Word prefixes of callsign, registration, hex, type and operator. Text
 *   that equals a logged type code matches that type only.
 * @property {number} fromMs Inclusive bound of `firstSeenAt`, rounded down to a second.
 * @property {number} toMs Exclusive bound of `firstSeenAt`, rounded down to a second.
 * @property {string} receiverId
 * @property {string} typeCode Exact.
 * @property {string} operator Exact.
 * @property {string} hex Exact.
 */

const MAX_COUNT = 1000
const MAX_TEXT_LENGTH = 200

async function buildMatchExpression(connection, filter) {
  const conditions = buildFilterConditions(filter)
  const text = (filter.text ?? '').trim().slice(0, MAX_TEXT_LENGTH)
  const compactText = compactSearchText(text)
  if (compactText !== '') {
    const [type] = await connection.query('SELECT typeCode FROM typeFrequency WHERE typeCode = ?', [
      compactText.toUpperCase()
    ])
    if (type) conditions.push(...buildFilterConditions(type))
    else conditions.push(buildTextCondition(text))
  }
  return conditions.join(' AND ')
}

/** `[sql, params]` that selects up to `limit` matching ids, highest first; -1 is no limit. */
function buildIdQuery(matchExpression, { fromMs, toMs, beforeId, limit }) {
  const fromId = getFirstFlightId(fromMs ?? 0)
  const toId = Math.min(getFirstFlightId(toMs ?? Infinity), beforeId ?? Number.MAX_SAFE_INTEGER)
  // op-sqlite binds an integer above 32 bits as REAL, and FTS5 cannot seek to a REAL rowid.
  const range = `rowid >= CAST(?1 AS INTEGER) AND rowid < CAST(?2 AS INTEGER)
    ORDER BY rowid DESC LIMIT ?3`
  const params = [fromId, toId, limit]
  return matchExpression === ''
    ? [`SELECT rowid FROM flight WHERE ${range}`, params]
    : [`SELECT rowid FROM flightSearch(?4) WHERE ${range}`, [...params, matchExpression]]
}

async function countMatches(connection, matchExpression, bounds) {
  const [sql, params] = buildIdQuery(matchExpression, bounds)
  const [{ count }] = await connection.query(`SELECT COUNT(*) AS count FROM (${sql})`, params)
  return count
}

/**
 * Resolves to a page of Flights, newest first, each with `sightingKinds` (string[], sorted).
 *
 * @param {FlightFilter & { beforeId?: number, limit?: number }} options For the next page, pass the
 *   id of the last flight as `beforeId`. A page shorter than `limit` is the last one.
 */
export async function searchFlights(connection, { limit = 50, ...filter } = {}) {
  const matchExpression = await buildMatchExpression(connection, filter)
  const [sql, params] = buildIdQuery(matchExpression, { ...filter, limit })
  const rows = await connection.query(
    `SELECT *, (SELECT json_group_array(kind) FROM sighting WHERE flightId = id) AS sightingKinds
     FROM flight WHERE id IN (${sql}) ORDER BY id DESC`,
    params
  )
  return rows.map((row) => ({
    ...parseFlightRow(row),
    sightingKinds: JSON.parse(row.sightingKinds)
  }))
}

/**
 * Resolves to `{ count, isCapped }`. A filter of only dates and a receiver has an exact count. Any
 * other count stops at 1,000; `isCapped` then says that there are more matches.
 */
export async function countFlights(connection, filter = {}) {
  if ((await buildMatchExpression(connection, { ...filter, receiverId: null })) === '') {
    return { count: await countFlightsBetween(connection, filter), isCapped: false }
  }
  const matchExpression = await buildMatchExpression(connection, filter)
  const count = await countMatches(connection, matchExpression, { ...filter, limit: MAX_COUNT + 1 })
  return { count: Math.min(count, MAX_COUNT), isCapped: count > MAX_COUNT }
}

/**
 * Resolves to a Map from the start of a local day to the exact number of matches on that day.
 *
 * @param {FlightFilter} filter
 * @param {number[]} timesMs Any times within the days to count, such as each `firstSeenAt` of a page.
 */
export async function countFlightsByDay(connection, filter, timesMs) {
  const matchExpression = await buildMatchExpression(connection, filter)
  const countsByDay = new Map()
  for (const dayStartMs of new Set(timesMs.map(getDayStartMs))) {
    const bounds = {
      fromMs: Math.max(dayStartMs, filter.fromMs ?? 0),
      toMs: Math.min(getNextDayStartMs(dayStartMs), filter.toMs ?? Infinity),
      limit: -1
    }
    countsByDay.set(dayStartMs, await countMatches(connection, matchExpression, bounds))
  }
  return countsByDay
}

/** Resolves to the number of flights first seen on the local day of `nowMs`. */
export async function countFlightsToday(connection, { nowMs, receiverId }) {
  const [count] = (await countFlightsByDay(connection, { receiverId }, [nowMs])).values()
  return count
}
