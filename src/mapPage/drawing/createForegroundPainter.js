import { createCenteredBox, createCollisionGrid } from '../createCollisionGrid'
import { ICON_CLEARANCE, layOutLabels } from '../layOutLabels'
import { getInsetArea, projectToWorld } from '../viewport'
import { createSpritePainter } from './createSpritePainter'
import { drawHeading, drawIcon, drawTrackMarker } from './drawAircraft'
import { HOME_RADIUS_PX, drawHome } from './drawHome'
import { drawLabels, drawSelectedLabel } from './drawLabels'
import { drawPlaces, layOutPlaces } from './drawPlaces'
import { drawRingLabels } from './drawRings'
import { drawSelectedTrail } from './drawTrails'

const UNSELECTED_OPACITY = 0.78
const ATTRIBUTION_SIZE_PX = { width: 200, height: 18 }

/** Returns `drawForeground(context, frame, places)`, which draws aircraft, markers and all labels. */
export function createForegroundPainter() {
  const drawSprite = createSpritePainter(devicePixelRatio)
  let previousAnchors = new Map()
  let frameIndex = 0

  return function drawForeground(context, frame, places) {
    const { scene, viewport } = frame
    const { home, insets } = scene.options
    const icons = frame.icons.filter((icon) => icon.isVisible)
    const selectedIcon = frame.icons.find((icon) => icon.isSelected)
    const homePoint = home && viewport.toScreen(projectToWorld(home))

    const grid = createCollisionGrid(viewport)
    // Labels would show between the controls at the top, and under the status bar.
    grid.reserve({ ...viewport.bounds, bottom: insets.top })
    grid.reserve(getAttributionBox(getInsetArea(viewport, insets)))
    if (home) {
      grid.reserve(createCenteredBox(homePoint, 2 * HOME_RADIUS_PX))
      drawRingLabels(context, frame).forEach(grid.reserve)
    }
    for (const icon of icons)
      grid.reserve(createCenteredBox(icon, 2 * ICON_CLEARANCE * icon.radius))
    for (const point of selectedIcon?.aircraft.trail ?? []) {
      grid.reserve(createCenteredBox(viewport.toScreen(point), 0))
    }
    const { formatter } = scene
    const labels = layOutLabels({ icons, viewport, grid, formatter, previousAnchors, frameIndex })
    frameIndex++
    previousAnchors = new Map(labels.map(({ icon, anchor }) => [icon.aircraft.report.hex, anchor]))
    drawPlaces(context, layOutPlaces(places, viewport), grid)

    if (selectedIcon) {
      drawSelectedTrail(context, selectedIcon, viewport)
      drawHeading(context, selectedIcon, viewport)
      context.globalAlpha = UNSELECTED_OPACITY
    }
    for (const icon of icons) {
      if (!icon.hasRing) drawIcon(context, drawSprite, icon)
    }
    drawLabels(
      context,
      labels.filter(({ icon }) => !icon.hasRing)
    )
    context.globalAlpha = 1

    if (home) drawHome(context, homePoint)
    for (const icon of icons) {
      if (icon.hasRing && !icon.isSelected) drawIcon(context, drawSprite, icon)
    }
    drawLabels(
      context,
      labels.filter(({ icon }) => icon.hasRing && !icon.isSelected)
    )
    if (selectedIcon?.isVisible) {
      drawIcon(context, drawSprite, selectedIcon)
      drawSelectedLabel(
        context,
        labels.find(({ icon }) => icon.isSelected)
      )
    }
    if (scene.trackMarker) drawTrackMarker(context, drawSprite, scene.trackMarker, viewport)
  }
}

function getAttributionBox({ left, bottom }) {
  const { width, height } = ATTRIBUTION_SIZE_PX
  return { left, top: bottom - height, right: left + width, bottom }
}
