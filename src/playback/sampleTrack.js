import { bisector } from 'd3-array'

import { getBearingDeg, wrapDegrees } from '../tools/geo'
import { interpolateValue } from '../tools/math'
import { STALE_TIMEOUT_MS } from '../tracking'

const MAX_HEADING_SEARCH_POINT_COUNT = 24

/** The number of points of a track that are at or before a time. */
export const countPointsUntil = bisector((point) => point.t).right

/** Whether the path from `previous` to `point` is unknown: a long silence, or a jump. */
export function startsAfterGap(point, previous) {
  return point.startsSegment || point.t - previous.t > STALE_TIMEOUT_MS
}

function interpolateNullable(from, to, fraction) {
  return from === null || to === null ? from : interpolateValue(from, to, fraction)
}

/** The direction of the latest movement that ends at or before the point at `endIndex`. */
function findTrackDeg(track, endIndex) {
  const minIndex = Math.max(1, endIndex - MAX_HEADING_SEARCH_POINT_COUNT)
  for (let index = endIndex; index >= minIndex; index--) {
    const from = track[index - 1]
    const to = track[index]
    if (to.startsSegment) return null
    if (from.lat !== to.lat || from.lon !== to.lon) return getBearingDeg(from, to)
  }
  return null
}

/**
 * The state of an aircraft at `timeMs`, or null before the first point of `track`. Within a gap and
 * after the last point it is the preceding point, whose time is then `positionAt`.
 *
 * @returns {?{ lat, lon, altFt, isOnGround, gsKt, trackDeg, positionAt }}
 */
export function sampleTrack(track, timeMs) {
  const index = countPointsUntil(track, timeMs) - 1
  if (index < 0) return null
  const from = track[index]
  const isInterpolated = index + 1 < track.length && !startsAfterGap(track[index + 1], from)
  const to = isInterpolated ? track[index + 1] : from
  const fraction = isInterpolated ? (timeMs - from.t) / (to.t - from.t) : 0
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
    altFt: interpolateNullable(from.altFt, to.altFt, fraction),
    isOnGround: from.isOnGround,
    gsKt: interpolateNullable(from.gsKt, to.gsKt, fraction),
    trackDeg: findTrackDeg(track, isInterpolated ? index + 1 : index),
    positionAt: isInterpolated ? timeMs : from.t
  }
}
