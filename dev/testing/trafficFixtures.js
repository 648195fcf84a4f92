import { parseAircraftDocument } from '../../src/receivers'
import { getDestination } from '../../src/tools/geo'

export const HOME = { lat: 52, lon: 4, elevationFt: 0 }

/** The position `distanceNm` from `HOME`, by default to the north. */
export function getPosition(distanceNm, bearingDeg = 0) {
  return getDestination(HOME, bearingDeg, distanceNm)
}

/** A receiver row of an unremarkable airliner that is 20 nm north of `HOME`, flying north. */
export function buildRow(overrides) {
  return { hex: '4840d6', alt_baro: 10000, gs: 300, track: 0, ...getPosition(20), ...overrides }
}

export function parseRows(rows) {
  return parseAircraftDocument(JSON.stringify({ aircraft: rows }))
}

/** A reference that knows the airline KLM, and the given airframes by hex and routes by callsign. */
export function buildReferenceStub({ airframes = {}, routes = {} } = {}) {
  const unknownAirframe = { registration: null, typeCode: null, operator: null, military: false }
  const findAirframes = (hexes) =>
    new Map(hexes.map((hex) => [hex, { ...unknownAirframe, ...airframes[hex] }]))
  const stopsByCallsign = new Map(Object.entries(routes))
  const findRoutes = (callsigns) =>
    new Map(callsigns.map((callsign) => [callsign, stopsByCallsign.get(callsign) ?? null]))
  return {
    findAirframes,
    findRoutes,
    lookUpAirframes: async (hexes) => findAirframes(hexes),
    lookUpRoutes: async (callsigns) => findRoutes(callsigns),
    getAirlineName: (callsign) => (/^KLM\d/.test(callsign) ? 'KLM' : null),
    getSilhouette: () => 'unknown'
  }
}
