import { wrapDegrees } from '../tools/geo'
import { clampValue } from '../tools/math'
import { MAX_ZOOM, MIN_ZOOM } from './basemap/tileScheme'
import { chooseView } from './chooseView'
import {
  createViewport,
  getInsetArea,
  getScale,
  isInsideBox,
  projectToWorld,
  unprojectFromWorld
} from './viewport'

const ANIMATION_DURATION_SEC = 0.5
// The selected aircraft is centred again when it comes this close to the edge of the inset area.
const SELECTION_MARGIN_PX = 44
// A smaller change of the inset area, such as a card that appears, leaves an automatic view alone.
const MAX_IGNORED_AREA_SHIFT_PX = 120

/**
 * Moves the Leaflet `map`. The view is automatic, and follows the scene and the layout, until a
 * gesture, a selection or `moveTo` takes it over; `recenter` makes it automatic again.
 */
export function createCamera({ map, scene, isAnimated, onGestureEnd }) {
  let automaticView = { subject: null, area: null }
  let requestedView = null
  let followedHex = null
  let hasView = false
  let hasInput = false
  let motion = null
  let destination = null

  for (const type of ['pointerdown', 'pointermove', 'wheel', 'keydown']) {
    map
      .getContainer()
      .addEventListener(type, () => (hasInput = true), { capture: true, passive: true })
  }
  map.on('movestart', () => {
    motion = hasInput ? 'gesture' : 'animation'
    if (!hasInput) return
    automaticView = null
    followedHex = null
  })
  map.on('moveend', () => {
    if (motion === 'gesture') onGestureEnd({ ...getFocus(), zoom: map.getZoom() })
    // The layout may have changed during the animation.
    if (motion === 'animation') setTimeout(update)
    motion = null
  })

  function getViewport() {
    const size = map.getSize()
    const zoom = map.getZoom()
    // The tiles are positioned from the rounded pixel bounds, not from the exact centre.
    const center = map.getPixelBounds().getCenter().divideBy(getScale(zoom))
    return createViewport({ center, zoom, width: size.x, height: size.y })
  }

  function getArea() {
    const size = map.getSize()
    return getInsetArea({ width: size.x, height: size.y }, scene.options.insets)
  }

  function getFocus() {
    return unprojectFromWorld(getViewport().toWorld(getBoxCenter(getArea())))
  }

  /** Shows the world point `center` at the centre of the inset area. */
  function setView({ center, zoom }) {
    const { x: width, y: height } = map.getSize()
    const focus = getBoxCenter(getArea())
    const { lat, lon } = unprojectFromWorld(
      createViewport({ center, zoom, width, height }).toWorld({
        x: width - focus.x,
        y: height - focus.y
      })
    )
    const currentLon = map.getCenter().lng
    const target = [lat, currentLon + wrapDegrees(lon - currentLon)]
    const animate = hasView && isAnimated() && map.getBounds().pad(1).contains(target)
    hasInput = false
    hasView = true
    destination = { target, zoom }
    if (animate && zoom !== map.getZoom())
      map.flyTo(target, zoom, { duration: ANIMATION_DURATION_SEC })
    else map.setView(target, zoom, { animate, duration: ANIMATION_DURATION_SEC })
  }

  function updateAutomaticView(area) {
    const subject = getSubject(scene)
    const isCurrent =
      subject === automaticView.subject &&
      Object.keys(area).every(
        (edge) => Math.abs(area[edge] - automaticView.area[edge]) <= MAX_IGNORED_AREA_SHIFT_PX
      )
    if (isCurrent) return
    automaticView = { subject, area }
    setView(chooseView(scene, area))
  }

  function revealSelection(area) {
    const aircraft = scene.traffic.getAircraft(followedHex)
    const hasRoom = isInsideBox(getBoxCenter(area), area, SELECTION_MARGIN_PX + 1)
    if (!aircraft || !hasRoom) return
    const center = scene.traffic.getMotion(aircraft, performance.now())
    if (isInsideBox(getViewport().toScreen(center), area, SELECTION_MARGIN_PX)) return
    setView({ center, zoom: map.getZoom() })
  }

  /** Applies the current scene and layout. */
  function update() {
    const size = map.getSize()
    if (!scene.options || size.x === 0 || size.y === 0) return
    if (requestedView) {
      const zoom = clampValue(requestedView.zoom ?? map.getZoom(), MIN_ZOOM, MAX_ZOOM)
      setView({ center: projectToWorld(requestedView), zoom })
      requestedView = null
    }
    if (hasView && followedHex !== null) automaticView = null
    if (automaticView) updateAutomaticView(getArea())
    if (motion === null) revealSelection(getArea())
  }

  /** Adopts the size of the window and keeps the centre. */
  function resize() {
    // A running animation would continue towards a pixel of the old size.
    if (motion === 'animation')
      map.setView(destination.target, destination.zoom, { animate: false })
    map.invalidateSize()
  }

  return {
    getViewport,
    update,
    resize,
    hasView: () => hasView,
    follow(hex) {
      followedHex = hex
    },
    recenter() {
      automaticView = { subject: null, area: null }
      requestedView = null
      followedHex = null
    },
    moveTo(view) {
      automaticView = null
      requestedView = view
      followedHex = null
    }
  }
}

function getBoxCenter({ left, top, right, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}

/** Identifies what `chooseView` would show, ignoring the motion of aircraft. */
function getSubject({ options, track, traffic }) {
  if (track.length > 0) return `track ${track[0].t}`
  if (options.initialCenter) return 'initialCenter'
  return `${options.showsCompass} ${traffic.hasReceivedAircraft()}`
}
