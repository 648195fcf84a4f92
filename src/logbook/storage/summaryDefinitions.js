import { DAY_MS, MINUTE_MS } from '../../tools/time'
import { getFirstFlightId, IDS_PER_DAY } from './flightIds'

// Reports read summary tables of the closed flights, kept per scope and UTC day. The SQL fragments
// here define those summaries for both the writer and the reader.

/** The scope that counts each flight once. Every other scope is a receiver id. */
export const ALL_RECEIVERS = ''

/** Every UTC offset in use is a multiple of this, so a quarter hour lies in one local hour. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS
export const QUARTERS_PER_DAY = DAY_MS / QUARTER_HOUR_MS

/** The quarter hour of a flight, counted from the epoch. */
export const QUARTER = `(id / ${getFirstFlightId(QUARTER_HOUR_MS)})`

/** One row per flight and scope, with the flight's UTC day. */
export const SCOPED_FLIGHT = `(
  SELECT flight.*, scopes.value AS scope, flight.id / ${IDS_PER_DAY} AS day
  FROM flight CROSS JOIN json_each(json_insert(receiverIds, '$[#]', '${ALL_RECEIVERS}')) AS scopes)`

/** The value that flights are counted by. A flight whose key is NULL is not counted. */
export const COUNT_KEYS = {
  receiverCount: 'json_array_length(receiverIds)',
  operator: 'IIF(isSurfaceObject, NULL, operator)',
  type: 'IIF(isSurfaceObject, NULL, typeCode)'
}

/** The flight with the highest score holds a record. Of equal scores, the lowest id is selected. */
export const RECORD_SCORES = {
  farthest: 'IIF(isSurfaceObject, NULL, maxDistNm)',
  closest: 'IIF(isSurfaceObject, NULL, -minDistNm)',
  highest: 'IIF(isSurfaceObject, NULL, maxAltFt)',
  fastest: 'IIF(isSurfaceObject, NULL, maxGsKt)'
}

/** A temporary address, which starts with `~`, identifies no airframe. */
export const HAS_AIRFRAME = "hex NOT LIKE '~%'"
