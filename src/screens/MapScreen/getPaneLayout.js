import { SIZES } from '../../styles/tokens'

const DIVIDER_SIZE = 1
const FILL = { flex: 1 }
const MAP_ONLY = { hasList: false, direction: 'column', gap: 0, mapStyle: FILL }

function splitAtHinge({ isHingeHorizontal, hinge }, origin) {
  const [direction, mapStyle, hingeSize] = isHingeHorizontal
    ? ['column', { height: hinge.top - origin.y }, hinge.bottom - hinge.top]
    : ['row', { width: hinge.left - origin.x }, hinge.right - hinge.left]
  return {
    hasList: true,
    direction,
    gap: Math.max(hingeSize, DIVIDER_SIZE),
    mapStyle,
    listStyle: FILL
  }
}

/**
 * How the Map tab divides between the map and the traffic list. `origin` is the top left corner of
 * the tab in the window, which is the coordinate system of `foldPosture.hinge`.
 */
export function getPaneLayout({
  foldPosture,
  origin,
  isFullScreen,
  isTablet,
  isWide,
  isLandscape,
  usesSplitLayout,
  rightInset
}) {
  if (isFullScreen) return MAP_ONLY
  if (foldPosture?.isHalfOpened) return splitAtHinge(foldPosture, origin)
  if (!usesSplitLayout && !(isTablet && isWide)) return MAP_ONLY

  const split = { hasList: true, gap: DIVIDER_SIZE, mapStyle: FILL }
  if (isWide && isLandscape) {
    return { ...split, direction: 'row', listStyle: { width: SIZES.trafficPanel + rightInset } }
  }
  return { ...split, direction: 'column', listStyle: { height: '40%' } }
}
