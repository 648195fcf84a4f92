import { COLORS, FONTS, applyOpacity } from '../../styles/tokens'

export const HALO_COLOR = applyOpacity(COLORS.background, 0.85)

export const TEXT_FONTS = {
  name: `10.5px ${FONTS.monoBold}`,
  selectedName: `13px ${FONTS.monoBold}`,
  detail: `10.5px ${FONTS.condensed}`,
  town: `10.5px ${FONTS.regular}`,
  airport: `9.5px ${FONTS.medium}`,
  compass: `13px ${FONTS.medium}`
}

/** Draws `text` with a dark outline, in the current font and alignment. */
export function drawHaloText(context, text, { x, y }, color) {
  context.strokeStyle = HALO_COLOR
  context.lineWidth = 2.5
  context.strokeText(text, x, y)
  context.fillStyle = color
  context.fillText(text, x, y)
}

export function setTextStyle(context, font, align = 'center') {
  context.font = font
  context.textAlign = align
  context.textBaseline = 'middle'
}

/** Fills and strokes the current path. Each of `fill` and `stroke` is optional. */
export function paintPath(context, { fill, stroke, width = 1, dash }) {
  if (fill) {
    context.fillStyle = fill
    context.fill()
  }
  if (!stroke) return
  context.strokeStyle = stroke
  context.lineWidth = width
  if (dash) context.setLineDash(dash)
  context.stroke()
  if (dash) context.setLineDash([])
}

export function drawCircle(context, { x, y }, radius, paint) {
  context.beginPath()
  context.arc(x, y, radius, 0, 2 * Math.PI)
  paintPath(context, paint)
}

export function drawLine(context, points, paint) {
  context.beginPath()
  for (const { x, y } of points) context.lineTo(x, y)
  paintPath(context, paint)
}

export function drawRoundedBox(context, { left, top, right, bottom }, radius, paint) {
  context.beginPath()
  context.moveTo(left + radius, top)
  context.arcTo(right, top, right, bottom, radius)
  context.arcTo(right, bottom, left, bottom, radius)
  context.arcTo(left, bottom, left, top, radius)
  context.arcTo(left, top, right, top, radius)
  paintPath(context, paint)
}
