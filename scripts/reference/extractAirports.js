import fs from 'node:fs'
import path from 'node:path'
import Papa from 'papaparse'

import { readBasemapFeatures } from '../readBasemapFeatures'
import { getCityName } from './names'

const EXTRACTED_SIZES = ['large', 'medium']

function writeCsv(filePath, rows) {
  fs.writeFileSync(filePath, `${Papa.unparse(rows, { newline: '\n' })}\n`)
}

/** Writes airports.csv and runways.csv for the large and medium airports of the basemap. */
export function extractAirports(basemapDirectory, outputDirectory) {
  const airports = readBasemapFeatures(basemapDirectory, 'airports')
    .filter(({ properties }) => EXTRACTED_SIZES.includes(properties.size))
    .map(({ properties, geometry }) => ({
      ident: properties.ident,
      iata: properties.iata,
      name: properties.name,
      city: getCityName(properties.city || properties.name),
      size: properties.size,
      lat: geometry.coordinates[1],
      lon: geometry.coordinates[0],
      elevationFt: properties.elevation_ft
    }))

  const idents = new Set(airports.map((airport) => airport.ident))
  const runways = readBasemapFeatures(basemapDirectory, 'runways')
    .filter(({ properties }) => idents.has(properties.airport))
    .map(({ properties, geometry }) => {
      const [[startLon, startLat], [endLon, endLat]] = geometry.coordinates
      const { airport, name } = properties
      return { airport, name, startLat, startLon, endLat, endLon }
    })

  writeCsv(path.join(outputDirectory, 'airports.csv'), airports)
  writeCsv(path.join(outputDirectory, 'runways.csv'), runways)
  return { airportCount: airports.length, runwayCount: runways.length }
}
