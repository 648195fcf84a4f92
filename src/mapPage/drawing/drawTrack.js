import { COLORS } from '../../styles/tokens'
import { MINUTE_MS } from '../../tools/time'
import { HALO_COLOR, drawCircle, drawLine } from './primitives'

const LINE_WIDTH_PX = 3
const MAX_SOLID_INTERVAL_MS = MINUTE_MS
const STATIONARY_RADIUS_PX = 3
const GAP_PAINT = { stroke: COLORS.textMuted, width: 1.5, dash: [3, 5] }

/** Draws a logged flight: coloured by altitude, dashed across gaps, or a dot when it never moved. */
export function drawTrack(context, viewport, track) {
  if (track.length === 0) return
  const path = viewport.toScreenPath(track)
  const [start] = path
  if (path.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) < STATIONARY_RADIUS_PX)) {
    drawCircle(context, start, 6, { fill: track[0].color, stroke: HALO_COLOR, width: 2 })
    return
  }
  drawColoredPath(context, track, path)
  for (const index of [0, track.length - 1]) {
    const paint = { fill: COLORS.background, stroke: track[index].color, width: 2.2 }
    drawCircle(context, path[index], 4.2, paint)
  }
}

/** Draws the screen `path` of `points` as a wide line in their colours, and dashed across gaps. */
export function drawColoredPath(context, points, path) {
  const runs = []
  for (let index = 1; index < points.length; index++) {
    const { t, color, startsSegment } = points[index]
    const isGap = startsSegment || t - points[index - 1].t > MAX_SOLID_INTERVAL_MS
    const runColor = isGap ? null : color
    if (runs[runs.length - 1]?.color !== runColor) {
      runs.push({ color: runColor, path: [path[index - 1]] })
    }
    runs[runs.length - 1].path.push(path[index])
  }

  context.lineCap = 'round'
  for (const run of runs) {
    drawLine(
      context,
      run.path,
      run.color ? { stroke: HALO_COLOR, width: LINE_WIDTH_PX + 3 } : GAP_PAINT
    )
  }
  for (const run of runs) drawLine(context, run.path, { stroke: run.color, width: LINE_WIDTH_PX })
  context.lineCap = 'butt'
}
