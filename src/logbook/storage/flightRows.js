import { LIST_PARAMETER } from './sql'

/**
 * @typedef {object} Flight A missing value is null.
 * @property {number} id
 * @property {'open' | 'closed'} state
 * @property {string} hex
 * @property {string[]} receiverIds
 * @property {number} firstSeenAt
 * @property {number} lastSeenAt
 * @property {?string} callsign
 * @property {?string} registration
 * @property {?string} typeCode
 * @property {?string} operator
 * @property {?string} silhouette
 * @property {boolean} military
 * @property {boolean} isSurfaceObject
 * @property {boolean} demo
 * @property {?number} maxAltFt
 * @property {?number} minAltFt
 * @property {?number} minDistNm
 * @property {?number} maxDistNm
 * @property {?number} maxGsKt
 * @property {?{ origin: object, destination: object }} route Each `{ code, city, lat, lon }`.
 */

/** The stored form of `flight`, by column name. */
export function toFlightRow(flight, demo) {
  return {
    id: flight.id,
    state: flight.state,
    hex: flight.hex,
    receiverIds: JSON.stringify([...new Set(flight.receiverIds)]),
    firstSeenAt: flight.firstSeenAt,
    lastSeenAt: flight.lastSeenAt,
    callsign: flight.callsign,
    registration: flight.registration,
    typeCode: flight.typeCode,
    operator: flight.operator,
    silhouette: flight.silhouette,
    military: Number(flight.military),
    isSurfaceObject: Number(flight.isSurfaceObject),
    demo: Number(demo),
    maxAltFt: flight.maxAltFt,
    minAltFt: flight.minAltFt,
    minDistNm: flight.minDistNm,
    maxDistNm: flight.maxDistNm,
    maxGsKt: flight.maxGsKt,
    route: flight.route ? JSON.stringify(flight.route) : null
  }
}

/** @returns {Flight} Columns that are not in the flight table pass through. */
export function parseFlightRow(row) {
  return {
    ...row,
    receiverIds: JSON.parse(row.receiverIds),
    military: row.military === 1,
    isSurfaceObject: row.isSurfaceObject === 1,
    demo: row.demo === 1,
    route: JSON.parse(row.route)
  }
}

/** @returns {Promise<Map<number, Flight>>} The flights among `flightIds` that exist. */
export async function loadFlights(connection, flightIds) {
  const rows = await connection.query(`SELECT * FROM flight WHERE id IN ${LIST_PARAMETER}`, [
    JSON.stringify(flightIds)
  ])
  return new Map(rows.map((row) => [row.id, parseFlightRow(row)]))
}
