import { medianIndex } from 'd3-array'

const STREET_ZOOM = 11
const REGION_ZOOM = 7
const WORLD_VIEW = { lat: 40, lon: -20, zoom: 3 }

// Only pairs with decimal points, since a decimal comma would read as the separator.
const COORDINATE_PAIR_PATTERN = /^\s*\(?(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)\)?\s*$/

/** An element of `values`: the mean of two longitudes is wrong across the antimeridian. */
const getMedian = (values) => values[medianIndex(values)]

/** The middle of the aircraft that have a position, which is near the receiver, or `null`. */
export function getTrafficCenter(aircraftList) {
  const positioned = aircraftList.filter(({ lat }) => lat !== null)
  if (positioned.length === 0) return null
  return {
    lat: getMedian(positioned.map(({ lat }) => lat)),
    lon: getMedian(positioned.map(({ lon }) => lon))
  }
}

/** The map view of `position`, which is close when it `isPrecise`. Without one, the world. */
export function getMapView(position, { isPrecise }) {
  if (!position) return WORLD_VIEW
  return { lat: position.lat, lon: position.lon, zoom: isPrecise ? STREET_ZOOM : REGION_ZOOM }
}

/** `{ lat, lon }` as text from a pair as maps copy it, such as `52.31, 4.76`, or `null`. */
export function splitCoordinatePair(text) {
  const match = text.match(COORDINATE_PAIR_PATTERN)
  return match && { lat: match[1], lon: match[2] }
}
