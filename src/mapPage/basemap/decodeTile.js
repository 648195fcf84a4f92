import { VectorTile } from '@mapbox/vector-tile'
import { gunzipSync } from 'fflate'
import { PbfReader } from 'pbf'

/**
 * Decodes the Base64 text of the tile at `address` into an object from layer name to features. A
 * feature is `{ name, minZoom, lines, box }`, with its lines and bounding box in world coordinates.
 */
export function decodeTile(base64, address) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
  const { layers } = new VectorTile(new PbfReader(gunzipSync(bytes)))
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) =>
        decodeFeature(layer.feature(index), address)
      )
    ])
  )
}

function decodeFeature(feature, address) {
  const toWorld = (x, y) => ({
    x: (address.x + x / feature.extent) / 2 ** address.zoom,
    y: (address.y + y / feature.extent) / 2 ** address.zoom
  })
  const [minX, minY, maxX, maxY] = feature.bbox()
  const { x: left, y: top } = toWorld(minX, minY)
  const { x: right, y: bottom } = toWorld(maxX, maxY)
  return {
    name: feature.properties.name,
    minZoom: feature.properties.minZoom,
    lines: feature.loadGeometry().map((line) => line.map(({ x, y }) => toWorld(x, y))),
    box: { left, top, right, bottom }
  }
}
