import AIRFRAMES from '../../assets/reference/airframes.json'
import { getUsRegistration } from '../../src/reference'
import { SILHOUETTE_PATHS } from '../../src/styles/silhouettes'
import { readDisplayNames } from './readOfflineSources'

const { types, airlines } = readDisplayNames()

it.each([
  ['airframes', AIRFRAMES],
  ['airlines', airlines],
  ['types', types]
])('lists each key of %s once', (_, rows) => {
  const keys = rows.map(([key]) => key)
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
})

it('gives each type a silhouette that the app can draw', () => {
  expect(types.filter(([, , , silhouette]) => !(silhouette in SILHOUETTE_PATHS))).toEqual([])
})

it('names the type of each airframe', () => {
  const typeCodes = new Set(types.map(([code]) => code))
  expect(AIRFRAMES.filter(([, , typeCode]) => !typeCodes.has(typeCode))).toEqual([])
})

it('gives each US airframe the registration of its address', () => {
  const mismatches = AIRFRAMES.filter(([hex, registration]) => {
    return registration.startsWith('N') && getUsRegistration(parseInt(hex, 16)) !== registration
  })
  expect(mismatches).toEqual([])
})
