import { COLORS, applyOpacity, getAltitudeColor } from '../../styles/tokens'
import { MINUTE_MS } from '../../tools/time'
import { getSelectedIconSize } from '../icons'
import { projectToWorld } from '../viewport'
import { drawCircle, drawLine } from './primitives'

const EMERGENCY_PAINT = {
  fill: applyOpacity(COLORS.danger, 0.16),
  stroke: COLORS.danger,
  width: 1.3
}
const MILITARY_PAINT = {
  fill: applyOpacity(COLORS.military, 0.12),
  stroke: COLORS.military,
  width: 1.2,
  dash: [3, 2.5]
}
const SELECTED_PAINT = { fill: applyOpacity(COLORS.text, 0.1), stroke: COLORS.text, width: 1.5 }
const MARKER_PAINT = { ...SELECTED_PAINT, fill: applyOpacity(COLORS.background, 0.75) }
const HEADING_PAINT = { stroke: applyOpacity(COLORS.text, 0.6), width: 1.2, dash: [2, 4] }
const HEADING_DURATION_MS = MINUTE_MS
const MARKER_RING_GAP_PX = 3

export function drawIcon(context, drawSprite, icon) {
  const { report, color } = icon.aircraft
  if (icon.hasRing) drawCircle(context, icon, icon.radius, getRingPaint(icon))
  const { silhouette, trackDeg } = report
  drawSprite(context, icon, { silhouette, trackDeg, color, size: icon.size })
}

function getRingPaint({ aircraft, isSelected }) {
  if (aircraft.report.isEmergency) return EMERGENCY_PAINT
  return isSelected ? SELECTED_PAINT : MILITARY_PAINT
}

/** Draws a dotted line from the ring of `icon` for the distance that it flies in a minute. */
export function drawHeading(context, icon, viewport) {
  const { velocityX, velocityY } = icon.aircraft
  const speed = Math.hypot(velocityX, velocityY)
  if (speed === 0) return
  const getPoint = (distancePx) => ({
    x: icon.x + (velocityX / speed) * distancePx,
    y: icon.y + (velocityY / speed) * distancePx
  })
  const lengthPx = speed * HEADING_DURATION_MS * viewport.scale
  if (lengthPx > icon.radius)
    drawLine(context, [getPoint(icon.radius), getPoint(lengthPx)], HEADING_PAINT)
}

/** Draws the aircraft at the scrubber's position on a logged track. */
export function drawTrackMarker(context, drawSprite, marker, viewport) {
  const point = viewport.toScreen(projectToWorld(marker))
  const size = getSelectedIconSize(marker.silhouette)
  const color = getAltitudeColor(marker.altFt, marker.isOnGround)
  drawCircle(context, point, size / 2 + MARKER_RING_GAP_PX, MARKER_PAINT)
  drawSprite(context, point, {
    silhouette: marker.silhouette,
    trackDeg: marker.trackDeg,
    color,
    size
  })
}
