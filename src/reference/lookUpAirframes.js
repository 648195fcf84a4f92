import { getUsRegistration } from './getUsRegistration'
import { isMilitaryAddress } from './militaryRanges'

const AIRFRAMES_SQL = `
  SELECT address, registration, type_code AS typeCode, is_military AS isMilitary,
    airlines.name AS operator
  FROM airframes
  LEFT JOIN airframe_operators USING (address)
  LEFT JOIN airlines ON airlines.code = airline_code
  WHERE address IN (SELECT value FROM json_each(?))`

/** The 24-bit address of `hex`. NaN for a temporary `~` address, which matches no row or range. */
export function parseAddress(hex) {
  return parseInt(hex, 16)
}

export async function lookUpAirframes(query, hexes) {
  const addresses = hexes.map(parseAddress).filter(Number.isInteger)
  const rows = addresses.length > 0 ? await query(AIRFRAMES_SQL, [JSON.stringify(addresses)]) : []
  const rowsByAddress = new Map(rows.map((row) => [row.address, row]))

  return new Map(
    hexes.map((hex) => {
      const address = parseAddress(hex)
      const row = rowsByAddress.get(address)
      const airframe = {
        registration: row?.registration ?? getUsRegistration(address),
        typeCode: row?.typeCode ?? null,
        operator: row?.operator ?? null,
        military: row?.isMilitary === 1 || isMilitaryAddress(address)
      }
      return [hex, airframe]
    })
  )
}
