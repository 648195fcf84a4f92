import { gzipSync } from 'node:zlib'
import GeoJSONVT from 'geojson-vt'
import { fromGeojsonVt } from 'vt-pbf'

import { getBundleFileName, getTileKey } from '../../src/mapPage/basemap/tileScheme'

// In units of the tile extent.
const SIMPLIFICATION_TOLERANCE = 1
const TILE_BUFFER = 32

/**
 * Cuts `layers` into the tiles of `level` and returns a Map from file name to script. A script
 * assigns its tiles, as Base64 of gzip Mapbox Vector Tiles, to its own element. Open sea has no
 * tiles but still has its scripts, so that the page never requests a missing file.
 */
export function createTileBundles(layers, level) {
  const indexes = Object.entries(layers).map(([name, features]) => [
    name,
    createIndex(features, level)
  ])
  const tilesByFileName = new Map()
  for (let x = 0; x < 2 ** level.zoom; x++) {
    for (let y = 0; y < 2 ** level.zoom; y++) {
      const address = { zoom: level.zoom, x, y }
      const fileName = getBundleFileName(address)
      const tiles = tilesByFileName.get(fileName) ?? {}
      const encodedTile = encodeTile(indexes, address, level.extent)
      if (encodedTile) tiles[getTileKey(address)] = encodedTile
      tilesByFileName.set(fileName, tiles)
    }
  }
  return new Map(
    [...tilesByFileName].map(([fileName, tiles]) => [
      fileName,
      `document.currentScript.tiles = ${JSON.stringify(tiles)}\n`
    ])
  )
}

function createIndex(features, { zoom, maxDisplayZoom, extent }) {
  const collection = {
    type: 'FeatureCollection',
    features: features.filter(({ properties }) => properties.minZoom <= maxDisplayZoom)
  }
  // geojson-vt does not simplify the tiles of `maxZoom`.
  return new GeoJSONVT(collection, {
    maxZoom: zoom + 1,
    indexMaxZoom: 0,
    extent,
    tolerance: SIMPLIFICATION_TOLERANCE,
    buffer: TILE_BUFFER
  })
}

function encodeTile(indexes, { zoom, x, y }, extent) {
  const layers = indexes
    .map(([name, index]) => [name, index.getTile(zoom, x, y)])
    .filter(([, tile]) => tile?.features.length > 0)
  if (layers.length === 0) return null
  const bytes = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent })
  return gzipSync(bytes, { level: 9 }).toString('base64')
}
