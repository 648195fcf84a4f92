import { getDistanceNm, RADIANS_PER_DEGREE } from '../tools/geo'

const AIRPORT_COLUMNS = 'ident, code, name, city, size, lat, lon, elevation_ft AS elevationFt'

// The largest dot product is the smallest great-circle distance, also across the antimeridian.
const NEAREST_AIRPORTS_SQL = `
  SELECT ${AIRPORT_COLUMNS}, runways FROM airports
  WHERE size = coalesce(?, size)
  ORDER BY x * ? + y * ? + z * ? DESC LIMIT ?`

/** The position as an Earth-centred unit vector `[x, y, z]`. */
export function getUnitVector({ lat, lon }) {
  const latRadians = lat * RADIANS_PER_DEGREE
  const lonRadians = lon * RADIANS_PER_DEGREE
  const radius = Math.cos(latRadians)
  return [radius * Math.cos(lonRadians), radius * Math.sin(lonRadians), Math.sin(latRadians)]
}

/** Airports from nearest to farthest. A runway is `{ name, ends: [{ lat, lon }, { lat, lon }] }`. */
export async function listNearestAirports(query, position, { size = null, limit }) {
  const rows = await query(NEAREST_AIRPORTS_SQL, [size, ...getUnitVector(position), limit])
  return rows.map((row) => ({
    ...row,
    distanceNm: getDistanceNm(position, row),
    runways: JSON.parse(row.runways)
  }))
}

/** The airports with the given IATA `codes`, without runways. */
export function listAirportsByCode(query, codes) {
  return query(
    `SELECT ${AIRPORT_COLUMNS} FROM airports
     WHERE code IN (SELECT value FROM json_each(?)) ORDER BY code`,
    [JSON.stringify(codes)]
  )
}
