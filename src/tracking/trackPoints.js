import { wrapDegrees } from '../tools/geo'
import { SECOND_MS } from '../tools/time'

export const TRACK_POINT_INTERVAL_MS = 5 * SECOND_MS
const HEADING_CHANGE_DEG = 10

/** Returns a track point for the observation if one is due, otherwise null. */
export function takeTrackPoint({ flight, resumeState }, observation) {
  const { lastPoint, plausibility } = resumeState
  const { positionAt, lat, lon, trackDeg } = observation
  if (positionAt === null || positionAt < plausibility.positionAt) return null
  if (lastPoint !== null && !isPointDue(lastPoint, observation)) return null

  const t = Math.max(positionAt, flight.firstSeenAt)
  const { segmentIndex } = plausibility
  resumeState.lastPoint = { t, lat, lon, trackDeg, segmentIndex }
  return {
    flightId: flight.id,
    t,
    lat,
    lon,
    altFt: observation.altFt,
    isOnGround: observation.isOnGround,
    gsKt: observation.gsKt,
    startsSegment: lastPoint !== null && segmentIndex !== lastPoint.segmentIndex
  }
}

function isPointDue(lastPoint, { positionAt, lat, lon, trackDeg }) {
  const elapsedMs = positionAt - lastPoint.t
  if (elapsedMs >= TRACK_POINT_INTERVAL_MS) return true
  return (
    elapsedMs > 0 &&
    trackDeg !== null &&
    lastPoint.trackDeg !== null &&
    trackDeg !== lastPoint.trackDeg &&
    (lat !== lastPoint.lat || lon !== lastPoint.lon) &&
    Math.abs(wrapDegrees(trackDeg - lastPoint.trackDeg)) > HEADING_CHANGE_DEG
  )
}
