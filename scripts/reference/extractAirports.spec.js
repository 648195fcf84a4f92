import fs from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

import { createTemporaryDirectory } from '../createTemporaryDirectory'
import { extractAirports } from './extractAirports'

let directory

function writeLayer(layerName, features) {
  const filePath = path.join(directory, `${layerName}.geojson.gz`)
  fs.writeFileSync(filePath, gzipSync(JSON.stringify({ features })))
}

function buildAirport(ident, size) {
  const properties = { ident, size, iata: null, name: 'Field', city: 'Town (X)', elevation_ft: -11 }
  return { properties, geometry: { coordinates: [4.7, 52.3] } }
}

function buildRunway(airport) {
  const coordinates = [
    [4.7, 52.3],
    [4.8, 52.4]
  ]
  return { properties: { airport, name: '04/22' }, geometry: { coordinates } }
}

function readRows(fileName) {
  return fs.readFileSync(path.join(directory, fileName), 'utf8').trim().split('\n').slice(1)
}

beforeAll(() => {
  directory = createTemporaryDirectory()
  writeLayer('airports', [buildAirport('LARG', 'large'), buildAirport('SMAL', 'small')])
  writeLayer('runways', [buildRunway('LARG'), buildRunway('SMAL')])
  extractAirports(directory, directory)
})

afterAll(() => fs.rmSync(directory, { recursive: true }))

it('omits small airports', () => {
  expect(readRows('airports.csv')).toEqual(['LARG,,Field,Town,large,52.3,4.7,-11'])
})

it('keeps the runways of the extracted airports', () => {
  expect(readRows('runways.csv')).toEqual(['LARG,04/22,52.3,4.7,52.4,4.8'])
})
