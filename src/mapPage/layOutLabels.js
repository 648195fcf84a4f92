const NAME_CHARACTER_WIDTH_PX = 6.3
const DETAIL_CHARACTER_WIDTH_PX = 5.3
const SELECTED_CHARACTER_WIDTH_PX = 7.8
const SELECTED_PADDING_PX = 8
const SELECTED_HEIGHT_PX = 23
export const LABEL_LINE_HEIGHT_PX = 11.5
// More than one collision cell, so that a label never collides with its own icon.
const ICON_GAP_PX = 4.1
// The share of an icon's radius that labels keep clear of; its corners are mostly empty.
export const ICON_CLEARANCE = 0.8
const LABEL_SPACING_PX = 4
const MIN_GROUND_LABEL_ZOOM = 11
const SCREEN_AREA_PER_LABEL_PX = 7000
// On a crowded map, each frame tries a different share of the unlabelled aircraft.
const MAX_NEW_CANDIDATE_COUNT = 200

// The directions from the icon in which a label is tried, in order of preference.
const RIGHT_ANCHOR = { x: 1, y: 0, align: 'left' }
const LEFT_ANCHOR = { x: -1, y: 0, align: 'right' }
const ANCHORS = [
  RIGHT_ANCHOR,
  LEFT_ANCHOR,
  { x: 0, y: -1, align: 'center' },
  { x: 0, y: 1, align: 'center' },
  { x: 1, y: -0.6, align: 'left' },
  { x: 1, y: 0.6, align: 'left' },
  { x: -1, y: -0.6, align: 'right' },
  { x: -1, y: 0.6, align: 'right' }
]

/**
 * Reserves a free box in `grid` for as many labels as fit, and returns
 * `{ icon, detail, anchor, box, isOverlapping }` for each. Highlighted aircraft go first, and a
 * selected or emergency one is labelled even where it overlaps. Then come those in
 * `previousAnchors`, a Map from hex to anchor, so that labels do not jump between frames.
 */
export function layOutLabels({ icons, viewport, grid, formatter, previousAnchors, frameIndex }) {
  const maxLabelCount = (viewport.width * viewport.height) / SCREEN_AREA_PER_LABEL_PX
  const labels = []
  for (const icon of listCandidates(icons, viewport.zoom, previousAnchors, frameIndex)) {
    if (labels.length >= maxLabelCount && !icon.hasRing) break
    const { report } = icon.aircraft
    const detail = formatter.formatDetail(report)
    const size = measureLabel(icon, detail)
    const isFree = (candidate) => grid.isFree(getLabelBox(icon, size, candidate))
    const previousAnchor = previousAnchors.get(report.hex)
    const freeAnchor =
      previousAnchor && isFree(previousAnchor) ? previousAnchor : ANCHORS.find(isFree)
    if (!freeAnchor && !icon.isSelected && !report.isEmergency) continue
    const anchor = freeAnchor ?? (icon.x < viewport.width / 2 ? RIGHT_ANCHOR : LEFT_ANCHOR)
    const box = getLabelBox(icon, size, anchor)
    grid.reserve({ ...box, left: box.left - LABEL_SPACING_PX, right: box.right + LABEL_SPACING_PX })
    labels.push({ icon, detail, anchor, box, isOverlapping: !freeAnchor })
  }
  return labels
}

function listCandidates(icons, zoom, previousAnchors, frameIndex) {
  const selected = []
  const highlighted = []
  const labelled = []
  const others = []
  for (const icon of icons) {
    const { hex, state, isOnGround } = icon.aircraft.report
    if (icon.isSelected) selected.push(icon)
    else if (icon.hasRing) highlighted.push(icon)
    else if (state === 'stale' || (isOnGround && zoom < MIN_GROUND_LABEL_ZOOM)) continue
    else if (previousAnchors.has(hex)) labelled.push(icon)
    else others.push(icon)
  }
  const stride = Math.ceil(others.length / MAX_NEW_CANDIDATE_COUNT)
  const newCandidates = others.filter((_, index) => (index + frameIndex) % stride === 0)
  return selected.concat(highlighted, labelled, newCandidates)
}

function measureLabel(icon, detail) {
  const { name } = icon.aircraft.report
  if (icon.isSelected) {
    const width = name.length * SELECTED_CHARACTER_WIDTH_PX + 2 * SELECTED_PADDING_PX
    return { width, height: SELECTED_HEIGHT_PX }
  }
  return {
    width: Math.max(
      name.length * NAME_CHARACTER_WIDTH_PX,
      detail.length * DETAIL_CHARACTER_WIDTH_PX
    ),
    height: (detail ? 2 : 1) * LABEL_LINE_HEIGHT_PX
  }
}

function getLabelBox(icon, { width, height }, anchor) {
  const distance = icon.radius * (icon.hasRing ? 1 : ICON_CLEARANCE) + ICON_GAP_PX
  const left = icon.x + anchor.x * (distance + width / 2) - width / 2
  const top = icon.y + anchor.y * (distance + height / 2) - height / 2
  return { left, top, right: left + width, bottom: top + height }
}
