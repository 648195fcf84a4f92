const EARTH_RADIUS_NM = 3440.065
export const RADIANS_PER_DEGREE = Math.PI / 180

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ')

/** Haversine distance between two `{ lat, lon }` positions. */
export function getDistanceNm(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2)
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const haversine = latSine * latSine + cosines * lonSine * lonSine
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1))
}

/** Initial great-circle bearing from `from` to `to`, from 0 up to 360. */
export function getBearingDeg(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE
  const toLat = to.lat * RADIANS_PER_DEGREE
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE
  const toLatCosine = Math.cos(toLat)
  const east = Math.sin(lonDelta) * toLatCosine
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * toLatCosine * Math.cos(lonDelta)
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
}

/** The position `distanceNm` from `from` along the great circle that starts at `bearingDeg`. */
export function getDestination(from, bearingDeg, distanceNm) {
  const arc = distanceNm / EARTH_RADIUS_NM
  const bearing = bearingDeg * RADIANS_PER_DEGREE
  const fromLat = from.lat * RADIANS_PER_DEGREE
  const latSine =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing)
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * latSine
  )
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(from.lon + lonDelta / RADIANS_PER_DEGREE)
  }
}

/** Maps a longitude or a difference of two angles to the range from -180 up to 180. */
export function wrapDegrees(angleDeg) {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360)
}

/** The nearest of the 16 compass points, such as `SSW`. */
export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS[Math.round(bearingDeg / 22.5) % COMPASS_POINTS.length]
}
