import fs from 'node:fs'
import path from 'node:path'

import { getUnitVector } from '../../src/reference/airportQueries'
import { parseAddress } from '../../src/reference/lookUpAirframes'
import { getTradingName } from './names'
import { parseCsv } from './parseCsv'
import { OPENFLIGHTS_PATH, TABLE_DIRECTORY } from './paths'

function readTable(fileName) {
  return parseCsv(fs.readFileSync(path.join(TABLE_DIRECTORY, fileName), 'utf8'))
}

function parsePosition(lat, lon) {
  return { lat: Number(lat), lon: Number(lon) }
}

function readAirportRows() {
  const runwaysByIdent = new Map()
  for (const { airport, name, startLat, startLon, endLat, endLon } of readTable('runways.csv')) {
    const ends = [parsePosition(startLat, startLon), parsePosition(endLat, endLon)]
    runwaysByIdent.set(airport, [...(runwaysByIdent.get(airport) ?? []), { name, ends }])
  }

  return readTable('airports.csv').map(({ ident, iata, name, city, size, ...airport }) => {
    const { lat, lon } = parsePosition(airport.lat, airport.lon)
    const elevationFt = airport.elevationFt === '' ? null : Number(airport.elevationFt)
    const runways = JSON.stringify(runwaysByIdent.get(ident) ?? [])
    const vector = getUnitVector({ lat, lon })
    return [ident, iata || ident, name, city, size, lat, lon, elevationFt, ...vector, runways]
  })
}

/** OpenFlights lists former holders of a code too, so active airlines come last and replace them. */
function readOpenFlightsRows() {
  return JSON.parse(fs.readFileSync(OPENFLIGHTS_PATH, 'utf8'))
    .filter((airline) => /^[A-Z]{3}$/.test(airline.icao))
    .sort((a, b) => (a.active === 'Y') - (b.active === 'Y'))
    .map((airline) => [airline.icao, getTradingName(airline.name)])
}

/** The stage 1 rows that the upstream sources replace. */
export function readOfflineFacts() {
  const airframes = JSON.parse(fs.readFileSync(path.join(TABLE_DIRECTORY, 'airframes.json')))
  return {
    airframes: airframes.map(([hex, registration, typeCode]) => {
      return [parseAddress(hex), registration, typeCode, 0]
    }),
    airframe_operators: airframes.map(([hex, , , airlineCode]) => [parseAddress(hex), airlineCode]),
    airlines: readOpenFlightsRows(),
    airports: readAirportRows()
  }
}

/** The project's own display names. They replace the upstream spellings, such as `A-320neo`. */
export function readDisplayNames() {
  return {
    airlines: readTable('airlines.csv').map(({ code, name }) => [code, name]),
    types: readTable('types.csv').map(({ code, name, shortName, silhouette }) => {
      return [code, name, shortName, silhouette]
    }),
    country_blocks: readTable('countryBlocks.csv').map(({ firstHex, lastHex, country }) => {
      return [parseAddress(firstHex), parseAddress(lastHex), country]
    })
  }
}
