import { isInsideBox } from './viewport'

const TAP_RADIUS_PX = 24
const SELECTED_SCALE = 1.3
// Aircraft this far outside the screen can still have a visible part or trail.
const CULLING_MARGIN_NM = 25
const MIN_CULLING_MARGIN_PX = 30

const ICON_SIZES_PX = {
  balloon: 21,
  businessJet: 22,
  fighter: 23,
  fourEngineHeavy: 31,
  glider: 23,
  groundVehicle: 19,
  helicopter: 22,
  lightSingle: 21,
  narrowbody: 25,
  turboprop: 23,
  unknown: 19,
  widebody: 29
}

// Icons shrink in steps on overview zooms, where they would otherwise cover each other.
const ZOOM_SCALES = [
  { minZoom: 8, scale: 1 },
  { minZoom: 7.5, scale: 0.85 },
  { minZoom: 6, scale: 0.7 },
  { minZoom: -Infinity, scale: 0.6 }
]

export function getSelectedIconSize(silhouette) {
  return Math.round(ICON_SIZES_PX[silhouette] * SELECTED_SCALE)
}

/**
 * The screen position and size of each aircraft near the viewport, lowest first. `radius` includes
 * the ring of a selected, emergency or military aircraft. `isVisible` is false off the screen.
 */
export function createIcons({ traffic, options }, viewport, frameMs) {
  const zoomScale = ZOOM_SCALES.find(({ minZoom }) => viewport.zoom >= minZoom).scale
  const icons = []
  for (const aircraft of traffic.listAircraft()) {
    const { hex, silhouette, state, isEmergency, military } = aircraft.report
    const motion = traffic.getMotion(aircraft, frameMs)
    const point = viewport.toScreen(motion)
    const isSelected = hex === options.selectedHex
    const marginPx =
      MIN_CULLING_MARGIN_PX + CULLING_MARGIN_NM * aircraft.unitsPerNm * viewport.scale
    if (!isSelected && !isInsideBox(point, viewport.bounds, -marginPx)) continue

    const size = isSelected
      ? getSelectedIconSize(silhouette)
      : Math.round(ICON_SIZES_PX[silhouette] * zoomScale)
    const hasRing = isSelected || (state === 'active' && (isEmergency || military))
    const radius = size / 2 + (hasRing ? 5 : 0)
    const isVisible = isInsideBox(point, viewport.bounds, -radius)
    const speedPxPerMs = isVisible ? motion.speed * viewport.scale : 0
    const { x, y } = point
    icons.push({ aircraft, x, y, size, radius, hasRing, isSelected, isVisible, speedPxPerMs })
  }
  return icons
}

/** The icon nearest to `point` within the tap radius, or null. Of two that coincide, the upper. */
export function findIconAt(icons, point) {
  let nearestIcon = null
  let nearestDistance = TAP_RADIUS_PX
  for (const icon of icons) {
    const distance = Math.hypot(icon.x - point.x, icon.y - point.y)
    if (distance > nearestDistance) continue
    nearestIcon = icon
    nearestDistance = distance
  }
  return nearestIcon
}
