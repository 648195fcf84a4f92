import { SECOND_MS } from '../../tools/time'
import { drawColoredPath } from './drawTrack'

const VISIBLE_DURATION_MS = 150 * SECOND_MS
const LINE_WIDTH_PX = 1.8
const MAX_OPACITY = 0.68
const MIN_SEGMENT_LENGTH_PX = 6

/** Draws the recent part of each unselected trail, fading with age. */
export function drawTrails(context, { icons, viewport, nowMs }) {
  context.lineWidth = LINE_WIDTH_PX
  for (const icon of icons) {
    if (icon.isSelected || icon.aircraft.report.state === 'stale') continue
    drawTrail(context, icon, viewport, nowMs)
  }
  context.globalAlpha = 1
}

function drawTrail(context, icon, viewport, nowMs) {
  const { trail, report, color } = icon.aircraft
  let start = icon
  for (let index = trail.length - 1; index >= 0; index--) {
    const point = trail[index]
    const freshness = 1 - (nowMs - point.t) / VISIBLE_DURATION_MS
    if (freshness <= 0) return
    const end = viewport.toScreen(point)
    if ((end.x - start.x) ** 2 + (end.y - start.y) ** 2 < MIN_SEGMENT_LENGTH_PX ** 2) continue
    context.globalAlpha = MAX_OPACITY * Math.min(freshness, 1)
    context.strokeStyle = report.isEmergency ? color : point.color
    context.beginPath()
    context.moveTo(start.x, start.y)
    context.lineTo(end.x, end.y)
    context.stroke()
    start = end
  }
}

/** Draws the whole trail of the selected aircraft, up to its icon. */
export function drawSelectedTrail(context, icon, viewport) {
  const { trail, report, color } = icon.aircraft
  const points = [...trail, { t: report.t, color }]
  drawColoredPath(context, points, [...viewport.toScreenPath(trail), icon])
}
