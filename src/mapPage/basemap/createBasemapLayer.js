import L from 'leaflet'

import { createTileStore } from './createTileStore'
import { drawTile, selectFeatures } from './drawTile'
import { getTileLevel } from './tileScheme'

const TILE_SIZE_PX = 256
// Tiles overlap, which hides the seams between them at fractional zooms.
const OVERLAP_PX = 1
const MAX_PIXEL_RATIO = 2
const PLACE_LAYERS = ['runways', 'airports', 'towns']

/**
 * The basemap as a Leaflet `layer`. Its names are not part of the tiles: `listPlaces` returns the
 * runways, airports and towns of the tiles in view, so that they can be laid out around aircraft.
 */
export function createBasemapLayer() {
  const loadTile = createTileStore()
  const placesByElement = new Map()
  let cachedPlaces = null

  function createTile({ x, y, z: zoom }, onDone) {
    const element = document.createElement('div')
    const level = getTileLevel(zoom)
    const shift = zoom - level.zoom
    const size = 1 / 2 ** zoom
    const box = { left: x * size, top: y * size, right: (x + 1) * size, bottom: (y + 1) * size }
    placesByElement.set(element, null)

    loadTile({ zoom: level.zoom, x: x >> shift, y: y >> shift }).then((tile) => {
      // The tile may have left the view while it was loading.
      if (!placesByElement.has(element)) return
      if (tile.land) element.append(createTileCanvas(tile, box, zoom))
      const places = PLACE_LAYERS.map((name) => selectFeatures(tile[name], box, zoom))
      placesByElement.set(element, { zoom, places })
      cachedPlaces = null
      onDone(null, element)
    })
    return element
  }

  const BasemapLayer = L.GridLayer.extend({ createTile })
  const layer = new BasemapLayer({ updateWhenIdle: false, updateInterval: 100, keepBuffer: 1 })
  layer.on('tileunload', ({ tile }) => {
    // iOS limits the memory of all canvases, including those that await garbage collection.
    if (tile.firstChild) tile.firstChild.width = 0
    placesByElement.delete(tile)
    cachedPlaces = null
  })

  function listPlaces(viewport) {
    const zoom = Math.round(viewport.zoom)
    if (cachedPlaces?.zoom !== zoom) {
      const entries = [...placesByElement.values()].filter((entry) => entry?.zoom === zoom)
      const [runways, airports, towns] = PLACE_LAYERS.map((_, index) =>
        entries.flatMap(({ places }) => places[index]).sort(compareImportance)
      )
      cachedPlaces = { zoom, runways, airports, towns }
    }
    return cachedPlaces
  }

  return { layer, listPlaces }
}

function compareImportance(first, second) {
  return first.minZoom - second.minZoom
}

function createTileCanvas(tile, box, zoom) {
  const canvas = document.createElement('canvas')
  const sizePx = TILE_SIZE_PX + OVERLAP_PX
  const pixelRatio = Math.min(Math.ceil(devicePixelRatio), MAX_PIXEL_RATIO)
  canvas.width = canvas.height = sizePx * pixelRatio
  canvas.style.width = canvas.style.height = `${sizePx}px`
  const context = canvas.getContext('2d')
  context.scale(pixelRatio, pixelRatio)
  drawTile(context, { tile, box, zoom, sizePx })
  return canvas
}
