import { loadFlights } from '../storage/flightRows'
import { loadSightings } from '../storage/sightings'
import { getDayStartMs, getNextDayStartMs } from './localTime'

/**
 * @typedef {object} FlightCard
 * @property {'flight'} type
 * @property {string} key Stable and unique within the feed.
 * @property {number} at The time of the filtered kind; without a filter, of the latest sighting.
 * @property {Flight} flight
 * @property {Sighting[]} sightings All sightings of the flight, oldest first.
 */

/**
 * @typedef {object} NewAirframesCard The flights of one local day that are only a new airframe.
 * @property {'newAirframes'} type
 * @property {string} key
 * @property {number} at The time of the latest one.
 * @property {number} dayStartMs
 * @property {number} flightCount
 * @property {Flight[]} sampleFlights The latest two.
 */

const SAMPLE_FLIGHT_COUNT = 2
const MAX_CURSOR_VALUE = Number.MAX_SAFE_INTEGER
const FIRST_CURSOR = {
  at: MAX_CURSOR_VALUE,
  flightId: MAX_CURSOR_VALUE,
  groupsBeforeMs: MAX_CURSOR_VALUE
}

const NOTABLE_SOURCE = 'sightingCard WHERE isOnlyNewAirframe = 0'
const GROUPED_SOURCE = 'sightingCard WHERE isOnlyNewAirframe = 1'

function listEntries(connection, source, sourceParams, cursor, limit) {
  return connection.query(
    `SELECT flightId, at FROM ${source} AND (at, flightId) < (?, ?)
     ORDER BY at DESC, flightId DESC LIMIT ?`,
    [...sourceParams, cursor.at, cursor.flightId, limit]
  )
}

/** Up to `limit` day groups before `beforeMs`, newest first, whose latest member is from `fromMs`. */
async function listGroupEntries(connection, { fromMs, beforeMs, limit }) {
  const groups = []
  let cursor = { at: beforeMs, flightId: 0 }
  while (groups.length < limit) {
    const members = await listEntries(connection, GROUPED_SOURCE, [], cursor, SAMPLE_FLIGHT_COUNT)
    if (members.length === 0 || members[0].at < fromMs) break
    const dayStartMs = getDayStartMs(members[0].at)
    const [{ flightCount }] = await connection.query(
      `SELECT COUNT(*) AS flightCount FROM ${GROUPED_SOURCE} AND at >= ? AND at < ?`,
      [dayStartMs, cursor.at]
    )
    const sampleIds = members.slice(0, flightCount).map((member) => member.flightId)
    groups.push({ ...members[0], group: { dayStartMs, flightCount, sampleIds } })
    cursor = { at: dayStartMs, flightId: 0 }
  }
  return groups
}

function buildCard({ at, flightId, group }, flights, sightings) {
  if (!group) {
    const flight = flights.get(flightId)
    return { type: 'flight', key: `${flightId}`, at, flight, sightings: sightings.get(flightId) }
  }
  const { dayStartMs, flightCount, sampleIds } = group
  const sampleFlights = sampleIds.map((id) => flights.get(id)).filter(Boolean)
  const key = `day-${dayStartMs}`
  return { type: 'newAirframes', key, at, dayStartMs, flightCount, sampleFlights }
}

/** Turns sorted entries into a page. An entry beyond `limit` shows that another page exists. */
async function buildPage(connection, entries, cursor, limit) {
  const pageEntries = entries.slice(0, limit)
  const flightIds = pageEntries.flatMap(({ flightId, group }) => group?.sampleIds ?? [flightId])
  const sightings = await loadSightings(connection, flightIds)
  const flights = await loadFlights(connection, flightIds)
  const nextCursor = { ...cursor }
  for (const { at, flightId, group } of pageEntries) {
    Object.assign(nextCursor, group ? { groupsBeforeMs: group.dayStartMs } : { at, flightId })
  }
  return {
    // A flight can be deleted between the queries.
    cards: pageEntries
      .filter(({ flightId, group }) => group || flights.has(flightId))
      .map((entry) => buildCard(entry, flights, sightings)),
    nextCursor: entries.length > limit ? nextCursor : null
  }
}

/**
 * A page of the Sightings feed, newest first, with one card per flight.
 *
 * @param {object} [options]
 * @param {?string} [options.kind] A sighting kind. Only the unfiltered feed has NewAirframesCards.
 * @param {?object} [options.cursor] The `nextCursor` of the previous page.
 * @param {number} [options.limit]
 * @returns {Promise<{ cards: (FlightCard | NewAirframesCard)[], nextCursor: ?object }>}
 */
export async function listSightingCards(connection, { kind, cursor, limit = 30 } = {}) {
  const start = cursor ?? FIRST_CURSOR
  if (kind) {
    const entries = await listEntries(
      connection,
      'sighting WHERE kind = ?',
      [kind],
      start,
      limit + 1
    )
    return buildPage(connection, entries, start, limit)
  }
  const flightEntries = await listEntries(connection, NOTABLE_SOURCE, [], start, limit + 1)
  const groupEntries = await listGroupEntries(connection, {
    fromMs: flightEntries[limit]?.at ?? 0,
    beforeMs: start.groupsBeforeMs,
    limit: limit + 1
  })
  const entries = [...flightEntries, ...groupEntries].sort(
    (left, right) => right.at - left.at || right.flightId - left.flightId
  )
  return buildPage(connection, entries, start, limit)
}

/**
 * A page of the members of the NewAirframesCard with that `dayStartMs`, newest first.
 *
 * @returns {Promise<{ cards: FlightCard[], nextCursor: ?object }>}
 */
export async function listNewAirframeCards(connection, { dayStartMs, cursor, limit = 30 }) {
  const start = cursor ?? { at: getNextDayStartMs(dayStartMs), flightId: 0 }
  const source = `${GROUPED_SOURCE} AND at >= ?`
  const entries = await listEntries(connection, source, [dayStartMs], start, limit + 1)
  return buildPage(connection, entries, start, limit)
}
