import { listMissingLookups } from '../tracking'

/**
 * Looks up the airframes and routes that `reports` need, in one batch each. A failed lookup yields
 * an empty map, so the aircraft is shown without it and the next document repeats the lookup.
 */
export async function loadLookups(reference, tracker, reports) {
  const { hexes, callsigns } = listMissingLookups(tracker, reports)
  const [airframes, routes] = await Promise.all([
    lookUpKeys(hexes, (keys) => reference.lookUpAirframes(keys)),
    lookUpKeys(callsigns, (keys) => reference.lookUpRoutes(keys))
  ])
  return { reference, airframes, routes }
}

async function lookUpKeys(keys, lookUp) {
  if (keys.length === 0) return new Map()
  try {
    const valuesByKey = await lookUp(keys)
    return new Map(keys.map((key) => [key, valuesByKey.get(key) ?? null]))
  } catch {
    return new Map()
  }
}
