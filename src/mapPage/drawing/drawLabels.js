import { COLORS } from '../../styles/tokens'
import { LABEL_LINE_HEIGHT_PX } from '../layOutLabels'
import { HALO_COLOR, TEXT_FONTS, drawHaloText, drawRoundedBox, setTextStyle } from './primitives'

const SELECTED_CORNER_RADIUS_PX = 8
const BACKDROP_PAINT = { fill: COLORS.background, stroke: HALO_COLOR, width: 5 }

/** Draws the results of `layOutLabels` for unselected aircraft, one font at a time. */
export function drawLabels(context, labels) {
  for (const { box, isOverlapping } of labels) {
    if (isOverlapping) drawRoundedBox(context, box, 2, BACKDROP_PAINT)
  }
  setTextStyle(context, TEXT_FONTS.name)
  for (const label of labels) {
    const { name, isEmergency } = label.icon.aircraft.report
    drawLabelLine(context, label, 0, name, isEmergency ? COLORS.danger : COLORS.text)
  }
  setTextStyle(context, TEXT_FONTS.detail)
  for (const label of labels) {
    drawLabelLine(context, label, 1, label.detail, getDetailColor(label.icon.aircraft.report))
  }
}

export function drawSelectedLabel(context, { icon, box }) {
  const { name, isEmergency } = icon.aircraft.report
  const fill = isEmergency ? COLORS.danger : COLORS.text
  drawRoundedBox(context, box, SELECTED_CORNER_RADIUS_PX, { fill })
  setTextStyle(context, TEXT_FONTS.selectedName)
  context.fillStyle = COLORS.background
  context.fillText(name, (box.left + box.right) / 2, (box.top + box.bottom) / 2 + 0.5)
}

function drawLabelLine(context, { box, anchor }, lineIndex, text, color) {
  const x = anchor.align === 'center' ? (box.left + box.right) / 2 : box[anchor.align]
  const y = box.top + (lineIndex + 0.5) * LABEL_LINE_HEIGHT_PX + 0.5
  context.textAlign = anchor.align
  drawHaloText(context, text, { x, y }, color)
}

function getDetailColor({ isEmergency, military }) {
  if (isEmergency) return COLORS.danger
  return military ? COLORS.military : COLORS.textMuted
}
