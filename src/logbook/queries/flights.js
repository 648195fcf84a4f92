import { loadFlights, parseFlightRow } from '../storage/flightRows'
import { loadSightings } from '../storage/sightings'
import { LIST_PARAMETER } from '../storage/sql'
import { ALL_RECEIVERS } from '../storage/summaryDefinitions'
import { loadTracks } from '../storage/tracks'

/** Resolves to the Flight with its `sightings` (Sighting[], oldest first), or null. */
export async function getFlight(connection, flightId) {
  const flight = (await loadFlights(connection, [flightId])).get(flightId)
  if (!flight) return null
  const sightings = await loadSightings(connection, [flightId])
  return { ...flight, sightings: sightings.get(flightId) ?? [] }
}

/** Resolves to TrackPoint[] in the order of recording; empty when the flight had no position. */
export async function getTrack(connection, flightId) {
  return (await loadTracks(connection, [flightId])).get(flightId) ?? []
}

/** Resolves to the open Flights, oldest first, each with its `resumeState` and `sightings`. */
export async function loadOpenFlights(connection) {
  const rows = await connection.query(
    `SELECT flight.*, resumeState FROM openFlight CROSS JOIN flight ON id = flightId
     ORDER BY flightId`
  )
  const flightIds = rows.map((row) => row.id)
  const sightings = await loadSightings(connection, flightIds)
  return rows.map((row) => ({
    ...parseFlightRow(row),
    resumeState: JSON.parse(row.resumeState),
    sightings: sightings.get(row.id) ?? []
  }))
}

/**
 * Resolves to `{ hex, registration, typeCode, operator, military, demo, firstSeenAt, flightCount }`,
 * or null for an unknown or temporary address. `flightCount` includes flights that expired.
 */
export async function getAirframe(connection, hex) {
  const [row] = await connection.query('SELECT * FROM airframe WHERE hex = ?', [hex])
  return row ? { ...row, military: row.military === 1, demo: row.demo === 1 } : null
}

/** Resolves to the Set of those `hexes` that have an airframe. */
export async function findKnownHexes(connection, hexes) {
  const rows = await connection.query(`SELECT hex FROM airframe WHERE hex IN ${LIST_PARAMETER}`, [
    JSON.stringify([...hexes])
  ])
  return new Set(rows.map((row) => row.hex))
}

/** Resolves to a Map from type code to its open, closed and expired flights, without surface objects. */
export async function loadTypeCounts(connection) {
  const rows = await connection.query('SELECT typeCode, flightCount FROM typeFrequency')
  return new Map(rows.map((row) => [row.typeCode, row.flightCount]))
}

/** Resolves to the sorted ids of the receivers that heard a stored flight, removed ones included. */
export async function listReceiverIds(connection) {
  const rows = await connection.query(
    `SELECT scope FROM totalCount WHERE dimension = 'receiverCount' AND scope <> ?
     UNION
     SELECT value FROM openFlight CROSS JOIN flight ON flight.id = flightId, json_each(receiverIds)
     ORDER BY scope`,
    [ALL_RECEIVERS]
  )
  return rows.map((row) => row.scope)
}
