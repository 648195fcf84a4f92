import { HOUR_MS, SECOND_MS } from '../../tools/time'
import { getFirstFlightId } from '../storage/flightIds'
import { parseFlightRow } from '../storage/flightRows'
import { loadSightings } from '../storage/sightings'
import { loadTracks } from '../storage/tracks'

// Equals the condition of the index longFlightByEnd. A shorter flight is found by its id.
const LONG_FLIGHT_MS = 2 * HOUR_MS

/**
 * The traffic of a time window.
 *
 * @returns {Promise<{ flights: object[] }>} The Flights that overlap the window, oldest first, each
 *   with its `sightings` and its whole `track`.
 */
export async function getPlaybackWindow(connection, { fromMs, toMs }) {
  const rows = await connection.query(
    `SELECT * FROM flight WHERE id IN (
       SELECT id FROM flight WHERE id >= ?1 AND id < ?2 AND lastSeenAt >= ?3
       UNION ALL
       SELECT id FROM flight INDEXED BY longFlightByEnd
       WHERE lastSeenAt - firstSeenAt > ${LONG_FLIGHT_MS} AND lastSeenAt >= ?3 AND id < ?1
     ) AND firstSeenAt <= ?4 ORDER BY id`,
    [getFirstFlightId(fromMs - LONG_FLIGHT_MS), getFirstFlightId(toMs + SECOND_MS), fromMs, toMs]
  )
  const flightIds = rows.map((row) => row.id)
  const tracks = await loadTracks(connection, flightIds)
  const sightings = await loadSightings(connection, flightIds)
  return {
    flights: rows.map((row) => ({
      ...parseFlightRow(row),
      sightings: sightings.get(row.id) ?? [],
      track: tracks.get(row.id) ?? []
    }))
  }
}
