import { listAirportsByCode, listNearestAirports } from './airportQueries'
import { getAirlineCode } from './callsigns'
import { SILHOUETTES_BY_CATEGORY } from './emitterCategories'
import { lookUpAirframes, parseAddress } from './lookUpAirframes'
import { lookUpRoutes } from './lookUpRoutes'

// Each table is read as one JSON value, which is much faster at launch than thousands of rows.
const NAME_TABLES_SQL = `
  SELECT
    (SELECT json_group_array(json_array(code, name)) FROM airlines) AS airlines,
    (SELECT json_group_array(json_array(code, json_array(name, short_name, silhouette)))
     FROM types) AS types,
    (SELECT json_group_array(json_array(first_address, last_address, country))
     FROM country_blocks) AS countryBlocks`

const EMPTY_NAME_TABLES = { airlines: '[]', types: '[]', countryBlocks: '[]' }

/** Blocks nest, such as Hong Kong inside China, so the narrowest match is the country. */
function findCountry(countryBlocks, address) {
  const [narrowestBlock] = countryBlocks
    .filter(([first, last]) => address >= first && address <= last)
    .sort(([firstA, lastA], [firstB, lastB]) => lastA - firstA - (lastB - firstB))
  return narrowestBlock?.[2] ?? null
}

/**
 * Opens the bundled lookup. With a null `connection` every table is empty, and US registrations,
 * military ranges and silhouettes by category still work.
 */
export async function openReference(connection) {
  const query = async (sql, params) => (connection ? connection.query(sql, params) : [])

  const [tables = EMPTY_NAME_TABLES] = await query(NAME_TABLES_SQL)
  const airlineNames = new Map(JSON.parse(tables.airlines))
  const types = new Map(JSON.parse(tables.types))
  const countryBlocks = JSON.parse(tables.countryBlocks)

  return {
    lookUpAirframes: (hexes) => lookUpAirframes(query, [...hexes]),
    lookUpRoutes: (callsigns) => lookUpRoutes(query, [...callsigns]),

    getCountry: (hex) => findCountry(countryBlocks, parseAddress(hex)),
    getAirlineName: (callsign) => airlineNames.get(getAirlineCode(callsign)) ?? null,
    getTypeName: (typeCode) => types.get(typeCode)?.[0] ?? null,
    getTypeShortName: (typeCode) => types.get(typeCode)?.[1] ?? null,
    getSilhouette: (typeCode, category) =>
      types.get(typeCode)?.[2] ?? SILHOUETTES_BY_CATEGORY.get(category) ?? 'unknown',

    listAirportsByCode: (codes) => listAirportsByCode(query, codes),
    listNearestAirports: (position, options) => listNearestAirports(query, position, options),
    async findNearestAirport(position, { size } = {}) {
      const [airport = null] = await listNearestAirports(query, position, { size, limit: 1 })
      return airport
    }
  }
}
