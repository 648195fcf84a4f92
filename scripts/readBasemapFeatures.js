import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'

/** The features of the gzip GeoJSON file of `layerName` in `basemapDirectory`. */
export function readBasemapFeatures(basemapDirectory, layerName) {
  const bytes = readFileSync(path.join(basemapDirectory, `${layerName}.geojson.gz`))
  return JSON.parse(gunzipSync(bytes)).features
}
