import { strFromU8, unzipSync } from 'fflate'

import { parseAddress } from '../../src/reference/lookUpAirframes'
import { getTradingName, getTypeNames } from './names'

const UNKNOWN_TYPE_CODE = 'ZZZZ'

// Tested in order against the ICAO description and wake category, such as `L2J M`: a landplane with
// two jet engines and medium wake turbulence.
const SILHOUETTE_PATTERNS = [
  [/^[HG]/, 'helicopter'],
  [/^B/, 'balloon'],
  [/^[LAS][468][JT]/, 'fourEngineHeavy'],
  [/^L1J/, 'fighter'],
  [/^L.J [HJ]/, 'widebody'],
  [/^L.J L/, 'businessJet'],
  [/^[LAS]1[PTE]/, 'lightSingle'],
  [/^[LASR][2-4][PTE]/, 'turboprop']
]

function getTypeRow([code, [description, icaoDescription, wakeCategory]]) {
  const { name, shortName } = getTypeNames(description)
  const match = SILHOUETTE_PATTERNS.find(([pattern]) => {
    return pattern.test(`${icaoDescription} ${wakeCategory}`)
  })
  return [code, name || null, shortName || null, match?.[1] ?? null]
}

function getAirframeRow([hex, [registration, typeCode, flags]]) {
  const knownTypeCode = typeCode && typeCode !== UNKNOWN_TYPE_CODE ? typeCode : null
  const isMilitary = Number(flags.startsWith('1'))
  return [parseAddress(hex), registration || null, knownTypeCode, isMilitary]
}

/** Table rows from the bytes of the Mictronics indexedDB.zip. */
export function readAircraftDatabase(zipBytes) {
  const files = unzipSync(zipBytes)
  const readEntries = (fileName) => Object.entries(JSON.parse(strFromU8(files[fileName])))

  return {
    airframes: readEntries('aircrafts.json').map(getAirframeRow),
    types: readEntries('types.json').map(getTypeRow),
    airlines: readEntries('operators.json')
      .filter(([, [name]]) => name)
      .map(([code, [name]]) => [code, getTradingName(name)])
  }
}
