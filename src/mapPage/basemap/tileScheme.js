// The layout of the bundled vector tiles, shared by scripts/buildTiles.js and the map page.

export const MIN_ZOOM = 3
export const MAX_ZOOM = 12

/** Tiles are cut at each `zoom` and drawn at every higher zoom up to `maxDisplayZoom`. */
export const TILE_LEVELS = [
  { zoom: 1, maxDisplayZoom: 3, extent: 2048 },
  { zoom: 3, maxDisplayZoom: 5, extent: 2048 },
  { zoom: 5, maxDisplayZoom: 7, extent: 2048 },
  { zoom: 7, maxDisplayZoom: MAX_ZOOM, extent: 8192 }
]

/** A bundle is one script that holds a square of tiles with this side length. */
export const BUNDLE_SIDE = 8

export function getTileLevel(displayZoom) {
  return TILE_LEVELS.find((level) => displayZoom <= level.maxDisplayZoom)
}

export function getTileKey({ zoom, x, y }) {
  return `${zoom}-${x}-${y}`
}

export function getBundleFileName({ zoom, x, y }) {
  return `${zoom}-${Math.floor(x / BUNDLE_SIDE)}-${Math.floor(y / BUNDLE_SIDE)}.js`
}
