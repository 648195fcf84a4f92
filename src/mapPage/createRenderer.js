import { createOverlay } from './createOverlay'
import { createForegroundPainter } from './drawing/createForegroundPainter'
import { drawBackground } from './drawing/drawBackground'
import { createIcons, findIconAt } from './icons'

const MIN_FRAME_INTERVAL_MS = 25
// The foreground is drawn again when the fastest visible aircraft has moved this far.
const MAX_ICON_LAG_PX = 0.5
// Trails may lag further, because the icon covers their end.
const MAX_TRAIL_LAG_PX = 4
// Other changes of the trails are drawn after a delay that grows with the cost of drawing them.
const TRAIL_DELAY_PER_ICON_MS = 25
const MIN_TRAIL_DELAY_MS = 2000
const MAX_TRAIL_DELAY_MS = 15000

/** Draws the scene on the overlay's two canvases, each only as often as its content changes. */
export function createRenderer({ map, scene, camera, basemap }) {
  const overlay = createOverlay(map)
  const drawForeground = createForegroundPainter()
  let icons = []
  let isPaused = true
  let isBackgroundInvalid = true
  let hasUndrawnTrails = false
  let backgroundFrameMs = 0
  let frameRequestId = null
  let timerId = null

  function requestFrame() {
    clearTimeout(timerId)
    if (!isPaused) frameRequestId ??= requestAnimationFrame(drawFrame)
  }

  function invalidateAll() {
    isBackgroundInvalid = true
    requestFrame()
  }

  function drawFrame() {
    frameRequestId = null
    if (isPaused || !camera.hasView() || overlay.isZooming()) return
    const frameMs = performance.now()
    const viewport = camera.getViewport()
    icons = createIcons(scene, viewport, frameMs)
    const frame = { scene, viewport, icons, nowMs: scene.traffic.getNowMs(frameMs) }
    const speedPxPerMs = icons.reduce((max, icon) => Math.max(max, icon.speedPxPerMs), 0)

    const trailLagMs = frameMs - backgroundFrameMs
    const trailDelayMs = getTrailDelayMs(icons.length)
    const areTrailsOutdated =
      trailLagMs * speedPxPerMs >= MAX_TRAIL_LAG_PX ||
      (hasUndrawnTrails && trailLagMs >= trailDelayMs)
    if (isBackgroundInvalid || areTrailsOutdated) {
      drawBackground(overlay.clearBackground(viewport), frame)
      isBackgroundInvalid = false
      hasUndrawnTrails = false
      backgroundFrameMs = frameMs
    }
    drawForeground(overlay.clearForeground(viewport), frame, basemap.listPlaces(viewport))

    if (speedPxPerMs > 0 || hasUndrawnTrails) {
      const delayMs = Math.min(MAX_ICON_LAG_PX / speedPxPerMs, trailDelayMs)
      timerId = setTimeout(requestFrame, Math.max(delayMs, MIN_FRAME_INTERVAL_MS))
    }
  }

  map.on('move resize zoomend', invalidateAll)
  basemap.layer.on('tileload', requestFrame)

  return {
    invalidateAll,
    invalidateForeground: requestFrame,
    invalidateTraffic() {
      hasUndrawnTrails = true
      requestFrame()
    },
    pause() {
      isPaused = true
    },
    resume() {
      isPaused = false
      invalidateAll()
    },
    findHexAt: (point) => findIconAt(icons, point)?.aircraft.report.hex ?? null
  }
}

function getTrailDelayMs(iconCount) {
  return Math.max(
    MIN_TRAIL_DELAY_MS,
    Math.min(iconCount * TRAIL_DELAY_PER_ICON_MS, MAX_TRAIL_DELAY_MS)
  )
}
