import { gunzipSync } from 'node:zlib'
import { parseTar } from 'nanotar'

import { parseAddress } from '../../src/reference/lookUpAirframes'
import { getCityName, getTradingName } from './names'
import { parseCsv } from './parseCsv'

const UNKNOWN_COUNTRY_CODE = 'ZZ'

/** The rows of every CSV file below the archive's top-level directory `directoryName`. */
function readRows(files, directoryName) {
  const rows = files
    .filter(({ name }) => name.split('/')[1] === directoryName && name.endsWith('.csv'))
    .flatMap((file) => parseCsv(file.text))
  if (rows.length === 0) throw new Error(`The archive has no CSV rows in ${directoryName}/`)
  return rows
}

/** A route through an airport without a position is omitted, since its legs cannot be checked. */
function getRouteTables(routeRows, airportRows) {
  const airportsByCode = new Map(
    airportRows.filter((row) => row.Latitude && row.Longitude).map((row) => [row.Code, row])
  )
  const airportIds = new Map()
  const getAirportId = (code) => {
    if (!airportIds.has(code)) airportIds.set(code, airportIds.size)
    return airportIds.get(code)
  }

  const routes = routeRows
    .map((row) => [row.Callsign, row.AirportCodes.split('-')])
    .filter(([, codes]) => codes.every((code) => airportsByCode.has(code)))
    .map(([callsign, codes]) => [callsign, JSON.stringify(codes.map(getAirportId))])

  const routeAirports = [...airportIds].map(([code, id]) => {
    const { IATA, Location, Name, Latitude, Longitude } = airportsByCode.get(code)
    return [id, IATA || code, getCityName(Location || Name), Number(Latitude), Number(Longitude)]
  })
  return { routes, route_airports: routeAirports }
}

/** Blocks marked `IsMilitary` also cover civil aircraft, so they are not used at all. */
function getCountryBlockRows(blockRows, countryRows) {
  const countryNames = new Map(countryRows.map((row) => [row.ISO, row.Name]))
  countryNames.delete(UNKNOWN_COUNTRY_CODE)
  return blockRows
    .filter((row) => row.IsMilitary === '0' && countryNames.has(row.CountryISO2))
    .map(({ Start, Finish, CountryISO2 }) => {
      return [parseAddress(Start), parseAddress(Finish), countryNames.get(CountryISO2)]
    })
}

/** Table rows from the bytes of the Virtual Radar Server standing-data archive. */
export function readStandingData(archiveBytes) {
  const files = parseTar(new Uint8Array(gunzipSync(archiveBytes)))
  return {
    ...getRouteTables(readRows(files, 'routes'), readRows(files, 'airports')),
    airlines: readRows(files, 'airlines')
      .filter((row) => row.ICAO && row.Name)
      .map((row) => [row.ICAO, getTradingName(row.Name)]),
    country_blocks: getCountryBlockRows(
      readRows(files, 'code-blocks'),
      readRows(files, 'countries')
    )
  }
}
