import L from 'leaflet'

import { createBasemapLayer } from './basemap/createBasemapLayer'
import { MAX_ZOOM, MIN_ZOOM } from './basemap/tileScheme'
import { createCamera } from './createCamera'
import { createRenderer } from './createRenderer'
import { createScene, setSceneOptions, setSceneTrack } from './createScene'
import { APP_MESSAGE, PAGE_MESSAGE, decodeTrack, decodeTraffic } from './messages'

const INITIAL_ZOOM = 10

/** Starts the page and returns the function that handles a decoded message from the app. */
export function createMapPage(sendMessage) {
  const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)')
  const isAnimated = () => !reducedMotionQuery.matches
  const map = L.map('map', {
    center: [0, 0],
    zoom: INITIAL_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    worldCopyJump: true,
    bounceAtZoomLimits: false,
    boxZoom: false,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    trackResize: false,
    zoomAnimation: isAnimated(),
    inertia: isAnimated()
  })
  const scene = createScene()
  const camera = createCamera({
    map,
    scene,
    isAnimated,
    onGestureEnd: (view) => sendMessage(PAGE_MESSAGE.move, view)
  })
  const basemap = createBasemapLayer()
  const renderer = createRenderer({ map, scene, camera, basemap })

  function updateCamera() {
    camera.update()
    if (camera.hasView() && !map.hasLayer(basemap.layer)) basemap.layer.addTo(map)
  }

  function applyOptions(options) {
    const previous = scene.options
    setSceneOptions(scene, options)
    if (previous && !isSamePosition(previous.home, options.home) && !options.initialCenter) {
      camera.recenter()
    }
    if (options.selectedHex !== previous?.selectedHex) camera.follow(options.selectedHex)
    const attribution = document.getElementById('attribution')
    attribution.textContent = options.words.attribution
    attribution.style.left = `${options.insets.left}px`
    attribution.style.bottom = `${options.insets.bottom}px`
    renderer.resume()
  }

  const handlers = {
    [APP_MESSAGE.options]: applyOptions,
    [APP_MESSAGE.pause]: renderer.pause,
    [APP_MESSAGE.traffic](message) {
      scene.traffic.update(decodeTraffic(message), performance.now(), isAnimated())
      if (message.trailRows) renderer.invalidateAll()
      else renderer.invalidateTraffic()
    },
    [APP_MESSAGE.track](message) {
      setSceneTrack(scene, decodeTrack(message))
      renderer.invalidateAll()
    },
    [APP_MESSAGE.trackMarker]({ marker }) {
      scene.trackMarker = marker
      renderer.invalidateForeground()
    },
    [APP_MESSAGE.coverage]({ outlines }) {
      scene.outlines = outlines
      renderer.invalidateAll()
    },
    [APP_MESSAGE.recenter]: camera.recenter,
    [APP_MESSAGE.moveTo]: camera.moveTo
  }

  map.on('click', ({ containerPoint }) => {
    sendMessage(PAGE_MESSAGE.tap, { hex: renderer.findHexAt(containerPoint) })
  })
  window.addEventListener('resize', () => {
    camera.resize()
    updateCamera()
  })

  return function handleMessage(message) {
    handlers[message.type](message)
    updateCamera()
  }
}

function isSamePosition(first, second) {
  return first?.lat === second?.lat && first?.lon === second?.lon
}
