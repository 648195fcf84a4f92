import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { TILE_LEVELS } from '../src/mapPage/basemap/tileScheme'
import { resolveProjectPath } from './projectFiles'
import { createTileBundles } from './tiles/createTileBundles'
import { readBasemapLayers } from './tiles/readBasemapLayers'

const OUTPUT_DIRECTORY = resolveProjectPath('assets/map/tiles')

function buildTiles(basemapDirectory) {
  const layers = readBasemapLayers(basemapDirectory)
  const bundles = TILE_LEVELS.flatMap((level) => [...createTileBundles(layers, level)])

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  for (const [fileName, script] of bundles) writeFileSync(join(OUTPUT_DIRECTORY, fileName), script)

  const byteCount = bundles.reduce((sum, [, script]) => sum + script.length, 0)
  console.log(`Wrote ${bundles.length} files, ${(byteCount / 1e6).toFixed(1)} MB`)
}

if (process.argv.length === 3) {
  buildTiles(process.argv[2])
} else {
  console.error('Usage: npm run build:tiles -- BASEMAP_DIRECTORY')
  process.exitCode = 2
}
