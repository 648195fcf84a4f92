import { startsAfterGap } from '../../playback'
import { getAltitudeColor } from '../../styles/tokens'

export function hasAltitude({ altFt, isOnGround }) {
  return isOnGround || altFt !== null
}

/**
 * Splits the points of `track` that have an altitude into runs of `{ color, points }`, one for each
 * stay in an altitude band. Adjacent runs share a point. A run across a gap has no colour.
 */
export function listAltitudeRuns(track) {
  const points = track.filter(hasAltitude)
  const runs = []
  for (let index = 1; index < points.length; index++) {
    const point = points[index]
    const previous = points[index - 1]
    const color = startsAfterGap(point, previous)
      ? null
      : getAltitudeColor(point.altFt, point.isOnGround)
    if (runs[runs.length - 1]?.color !== color) runs.push({ color, points: [previous] })
    runs[runs.length - 1].points.push(point)
  }
  return runs
}
