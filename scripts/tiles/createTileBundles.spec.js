import { runInNewContext } from 'node:vm'

import { decodeTile } from '../../src/mapPage/basemap/decodeTile'
import { unprojectFromWorld } from '../../src/mapPage/viewport'
import { createTileBundles } from './createTileBundles'

const LEVEL = { zoom: 4, maxDisplayZoom: 7, extent: 8192 }

function createTownBundles(minZoom) {
  const geometry = { type: 'Point', coordinates: [4.9, 52.37] }
  const town = { type: 'Feature', geometry, properties: { name: 'Amsterdam', minZoom } }
  return createTileBundles({ towns: [town] }, LEVEL)
}

function runBundle(script) {
  const currentScript = {}
  runInNewContext(script, { document: { currentScript } })
  return currentScript.tiles
}

it('writes a tile that the page decodes to the same name and position', () => {
  const tiles = runBundle(createTownBundles(7).get('4-1-0.js'))
  const [town] = decodeTile(tiles['4-8-5'], { zoom: 4, x: 8, y: 5 }).towns
  expect({ name: town.name, ...unprojectFromWorld(town.lines[0][0]) }).toEqual({
    name: 'Amsterdam',
    lat: expect.closeTo(52.37),
    lon: expect.closeTo(4.9)
  })
})

it('leaves out a feature that the level never displays', () => {
  expect(runBundle(createTownBundles(8).get('4-1-0.js'))).toEqual({})
})

it('writes every bundle of the level, also the empty ones', () => {
  expect([...createTownBundles(7).keys()]).toEqual(['4-0-0.js', '4-0-1.js', '4-1-0.js', '4-1-1.js'])
})
