import { COLORS, MAP_COLORS, applyOpacity } from '../../styles/tokens'
import { getDestination } from '../../tools/geo'
import { RING_RADII_NM } from '../chooseView'
import { createCenteredBox } from '../createCollisionGrid'
import { getInsetArea, getWorldUnitsPerNm, isInsideBox, projectToWorld } from '../viewport'
import { TEXT_FONTS, drawHaloText, drawLine, drawRoundedBox, setTextStyle } from './primitives'

const RING_PAINT = { stroke: applyOpacity(MAP_COLORS.ring, 0.36) }
const TICK_PAINT = { stroke: applyOpacity(MAP_COLORS.ring, 0.5) }
const LABEL_PAINT = { fill: COLORS.background, stroke: applyOpacity(MAP_COLORS.ring, 0.25) }
const RING_STEP_DEG = 2
const TICK_STEP_DEG = 5
const MAJOR_TICK_STEP_DEG = 30
const COMPASS_LETTER_OFFSET_PX = 16
const LABEL_HEIGHT_PX = 16
const LABEL_BEARINGS_DEG = [0, 180, 90, 270, 45, 135, 225, 315]
const MIN_LABELLED_RADIUS_PX = 36

function getRingPoint(home, bearingDeg, radiusNm) {
  return projectToWorld(getDestination(home, bearingDeg, radiusNm))
}

/** Rings are sets of equal distance from Home, which are not circles on a Mercator map. */
export function drawRings(context, viewport, home) {
  for (const radiusNm of RING_RADII_NM) {
    const points = Array.from({ length: 360 / RING_STEP_DEG + 1 }, (_, index) =>
      getRingPoint(home, index * RING_STEP_DEG, radiusNm)
    )
    drawLine(context, viewport.toScreenPath(points), RING_PAINT)
  }
}

/** Draws bearing ticks and the cardinal letters on the largest ring that fits the inset area. */
export function drawCompass(context, viewport, { home, insets, words }) {
  const area = getInsetArea(viewport, insets)
  const pixelsPerNm = getWorldUnitsPerNm(home.lat) * viewport.scale
  const maxRadiusPx = Math.min(area.right - area.left, area.bottom - area.top) / 2
  const fittingRadiiNm = RING_RADII_NM.filter((radius) => radius * pixelsPerNm <= maxRadiusPx)
  const radiusNm = Math.max(RING_RADII_NM[0], ...fittingRadiiNm)
  const toScreen = (bearingDeg, offsetPx) =>
    viewport.toScreen(getRingPoint(home, bearingDeg, radiusNm + offsetPx / pixelsPerNm))

  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += TICK_STEP_DEG) {
    const lengthPx = bearingDeg % MAJOR_TICK_STEP_DEG === 0 ? 10 : 4
    drawLine(context, [toScreen(bearingDeg, 0), toScreen(bearingDeg, -lengthPx)], TICK_PAINT)
  }
  setTextStyle(context, TEXT_FONTS.compass)
  for (const [index, letter] of [words.north, words.east, words.south, words.west].entries()) {
    drawHaloText(context, letter, toScreen(index * 90, COMPASS_LETTER_OFFSET_PX), COLORS.textMuted)
  }
}

/** Labels each ring at the first bearing that lies in the inset area, and returns the boxes. */
export function drawRingLabels(context, { scene, viewport }) {
  const { home, insets, showsCompass } = scene.options
  const area = getInsetArea(viewport, insets)
  const pixelsPerNm = getWorldUnitsPerNm(home.lat) * viewport.scale
  const bearingsDeg = showsCompass ? LABEL_BEARINGS_DEG.slice(1) : LABEL_BEARINGS_DEG
  setTextStyle(context, TEXT_FONTS.detail)

  return RING_RADII_NM.flatMap((radiusNm) => {
    if (radiusNm * pixelsPerNm < MIN_LABELLED_RADIUS_PX) return []
    const text = scene.formatter.formatDistance(radiusNm)
    const width = context.measureText(text).width + LABEL_HEIGHT_PX
    const margin = (width - LABEL_HEIGHT_PX) / 2
    const centerArea = { ...area, left: area.left + margin, right: area.right - margin }
    const center = bearingsDeg
      .map((bearingDeg) => viewport.toScreen(getRingPoint(home, bearingDeg, radiusNm)))
      .find((point) => isInsideBox(point, centerArea, LABEL_HEIGHT_PX / 2))
    if (!center) return []
    const box = createCenteredBox(center, width, LABEL_HEIGHT_PX)
    drawRoundedBox(context, box, LABEL_HEIGHT_PX / 2, LABEL_PAINT)
    context.fillStyle = COLORS.textMuted
    context.fillText(text, center.x, center.y + 0.5)
    return [box]
  })
}
