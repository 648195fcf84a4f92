import { buildListStatements, buildRowStatements, groupByFlightId, LIST_PARAMETER } from './sql'

/**
 * @typedef {object} Sighting
 * @property {number} flightId
 * @property {string} hex
 * @property {string} kind
 * @property {number} at
 * @property {?number} value
 * @property {?number} detail
 * @property {boolean} demo
 */

/** Resolves to a Map from flight id to Sighting[], oldest first, for the flights that have any. */
export async function loadSightings(connection, flightIds) {
  if (flightIds.length === 0) return new Map()
  const rows = await connection.query(
    `SELECT flightId, hex, kind, at, value, detail, demo
     FROM sighting JOIN flight ON flight.id = flightId
     WHERE flightId IN ${LIST_PARAMETER} ORDER BY at, kind`,
    [JSON.stringify(flightIds)]
  )
  return groupByFlightId(rows.map((row) => ({ ...row, demo: row.demo === 1 })))
}

/** Statements that upsert `sightings` and the feed card of each of their flights. */
export function buildSightingStatements(sightings) {
  return [
    ...buildRowStatements(
      sightings.map(({ flightId, kind, at, value, detail }) => [flightId, kind, at, value, detail]),
      (values) => `REPLACE INTO sighting (flightId, kind, at, value, detail) ${values}`
    ),
    ...buildListStatements(
      sightings.map((sighting) => sighting.flightId),
      [
        `REPLACE INTO sightingCard (flightId, at, isOnlyNewAirframe)
         SELECT flightId, MAX(at), MIN(kind = 'newAirframe')
         FROM sighting WHERE flightId IN ${LIST_PARAMETER} GROUP BY flightId`
      ]
    )
  ]
}
