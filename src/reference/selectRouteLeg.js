import { getBearingDeg, getDistanceNm, wrapDegrees } from '../tools/geo'

// Airways, weather and closed airspace lengthen a flight beyond the great circle.
const MAX_DETOUR_NM = 60
const MAX_DETOUR_FRACTION = 0.2

// In this volume around an airport, departure and approach procedures lead in any direction.
const TERMINAL_AREA_NM = 50
const MAX_TERMINAL_ALT_FT = 28000
const MAX_TRACK_ERROR_DEG = 80

// Beyond this distance from both airports an aircraft is at cruising altitude. Turboprops cruise
// low, but do not fly long legs.
const CRUISE_DISTANCE_NM = 130
const LONG_LEG_NM = 700
const MIN_CRUISE_ALT_FT = { shortLeg: 10000, longLeg: 20000 }

// The highest altitude above an end of the leg, allowing for airports in the Andes, and its increase
// with distance. Higher aircraft are only passing that airport.
const MAX_OVERHEAD_ALT_FT = 25000
const MAX_GRADIENT_FT_PER_NM = 400
const GROUND_RANGE_NM = 5

const CLIMB_RATE_FPM = 500

// A leg is ambiguous when another plausible leg is within this cost of it.
const MIN_COST_MARGIN = 0.1

function isAltitudePlausible({ altFt = null, isOnGround }, airportDistanceNm, legNm) {
  if (isOnGround) return airportDistanceNm <= GROUND_RANGE_NM
  if (altFt === null) return true
  if (altFt > MAX_OVERHEAD_ALT_FT + MAX_GRADIENT_FT_PER_NM * airportDistanceNm) return false
  const minCruiseAltFt = MIN_CRUISE_ALT_FT[legNm > LONG_LEG_NM ? 'longLeg' : 'shortLeg']
  return airportDistanceNm <= CRUISE_DISTANCE_NM || altFt >= minCruiseAltFt
}

/** 0 when the aircraft's track points at `destination`, up to 180. Null without a track. */
function getTrackErrorDeg(aircraft, destination) {
  if (aircraft.isOnGround || (aircraft.trackDeg ?? null) === null) return null
  return Math.abs(wrapDegrees(aircraft.trackDeg - getBearingDeg(aircraft, destination)))
}

/** The cost of matching `aircraft` to the leg: 0 is an exact match and Infinity is implausible. */
function getLegCost({ origin, destination }, aircraft) {
  const flownNm = getDistanceNm(origin, aircraft)
  const remainingNm = getDistanceNm(aircraft, destination)
  const legNm = getDistanceNm(origin, destination)
  const detourRatio =
    (flownNm + remainingNm - legNm) / (MAX_DETOUR_NM + MAX_DETOUR_FRACTION * legNm)
  const airportDistanceNm = Math.min(flownNm, remainingNm)
  if (detourRatio > 1 || !isAltitudePlausible(aircraft, airportDistanceNm, legNm)) return Infinity

  const trackErrorDeg = getTrackErrorDeg(aircraft, destination)
  const isOffTrack = trackErrorDeg > MAX_TRACK_ERROR_DEG
  if (airportDistanceNm > TERMINAL_AREA_NM || aircraft.altFt > MAX_TERMINAL_ALT_FT) {
    return isOffTrack ? Infinity : detourRatio + trackErrorDeg / 180
  }

  // Near an airport the vertical rate separates departures from arrivals.
  const expectedRateSign = flownNm < remainingNm ? 1 : -1
  const expectedDirectionFpm = expectedRateSign * (aircraft.vertRateFpm ?? 0)
  if (expectedDirectionFpm >= CLIMB_RATE_FPM) return detourRatio
  const isShortLeg = legNm < 2 * TERMINAL_AREA_NM
  if (expectedDirectionFpm <= -CLIMB_RATE_FPM && !isShortLeg) return Infinity
  return detourRatio + 0.5 + trackErrorDeg / 180
}

/**
 * The leg of `stops` that `aircraft` is flying. Routes are user-submitted and callsigns are reused,
 * so the result is null when no leg is plausible, or when two legs fit equally well.
 */
export function selectRouteLeg(stops, aircraft) {
  if (!stops || (aircraft.lat ?? null) === null) return null

  const [best, ...others] = stops
    .slice(1)
    .map((destination, index) => ({ origin: stops[index], destination }))
    .filter((leg) => leg.origin.code !== leg.destination.code)
    .map((leg) => ({ leg, cost: getLegCost(leg, aircraft) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
  if (!best) return null

  const isAmbiguous = others.some(
    ({ leg, cost }) =>
      cost - best.cost < MIN_COST_MARGIN &&
      (leg.origin.code !== best.leg.origin.code ||
        leg.destination.code !== best.leg.destination.code)
  )
  return isAmbiguous ? null : best.leg
}
