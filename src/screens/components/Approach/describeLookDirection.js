import { getCompassPoint } from '../../../tools/geo'

// Near the zenith a small error of position reverses the bearing.
const ZENITH_MIN_ELEVATION_DEG = 80

/** Where to look at the moment of `approach`, such as `Look SW, 35° up`. */
export function describeLookDirection({ bearingDeg, elevationDeg }, t) {
  if (elevationDeg >= ZENITH_MIN_ELEVATION_DEG) return t('live.approach.lookUp')
  const direction = getCompassPoint(bearingDeg)
  if (elevationDeg === null || elevationDeg < 1) {
    return t('live.approach.lookDirection', { direction })
  }
  return t('live.approach.look', { direction, angle: Math.round(elevationDeg) })
}
