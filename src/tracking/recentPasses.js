import { MINUTE_MS, SECOND_MS } from '../tools/time'

const WINDOW_MS = 10 * MINUTE_MS
const INTERVAL_MS = 30 * SECOND_MS

/** Keeps the nearest airborne position of each 30 s interval of the last ten minutes. */
export function updatePasses({ passes }, observation) {
  const { positionAt, distanceNm, bearingDeg, altFt } = observation
  if (distanceNm === null || observation.isOnGround) return

  const pass = passes.length > 0 ? passes[passes.length - 1] : null
  if (pass === null || positionAt - pass.startAt >= INTERVAL_MS) {
    passes.push({ startAt: positionAt, at: positionAt, distanceNm, bearingDeg, altFt })
    while (positionAt - passes[0].at > WINDOW_MS) passes.shift()
  } else if (distanceNm < pass.distanceNm) {
    pass.at = positionAt
    pass.distanceNm = distanceNm
    pass.bearingDeg = bearingDeg
    pass.altFt = altFt
  }
}

/** Each aircraft's nearest point of the last ten minutes, nearest first. */
export function listRecentPasses(tracker, nowMs) {
  return Array.from(tracker.openFlights.values(), (openFlight) => findPass(openFlight, nowMs))
    .filter(Boolean)
    .sort((first, second) => first.distanceNm - second.distanceNm)
}

function findPass({ flight, passes, resumeState }, nowMs) {
  const startAt = nowMs + resumeState.clockOffsetMs - WINDOW_MS
  const recentPasses = passes.filter((pass) => pass.at >= startAt)
  if (flight.isSurfaceObject || recentPasses.length === 0) return null

  const { at, distanceNm, bearingDeg, altFt } = recentPasses.reduce((nearest, pass) =>
    pass.distanceNm < nearest.distanceNm ? pass : nearest
  )
  const { id: flightId, hex, callsign, registration, typeCode, operator, silhouette } = flight
  const identity = { hex, flightId, callsign, registration, typeCode, operator, silhouette }
  return { ...identity, firstSeenAt: flight.firstSeenAt, at, distanceNm, bearingDeg, altFt }
}
