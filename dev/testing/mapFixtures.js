import {
  APP_MESSAGE,
  decodeMessage,
  decodeTraffic,
  encodeTrafficMessage
} from '../../src/mapPage/messages'

export const MAP_NOW_MS = Date.UTC(2026, 0, 11, 14, 32)
export const MAP_HOME = { lat: 34, lon: -118.3, elevationFt: 0 }

/** The fields of a LiveAircraft that the map reads: a stationary airliner over `MAP_HOME`. */
export function buildMapAircraft(overrides) {
  return {
    hex: 'a1b2c3',
    callsign: 'SWA1234',
    registration: 'N8691A',
    silhouette: 'narrowbody',
    lat: MAP_HOME.lat,
    lon: MAP_HOME.lon,
    positionAt: MAP_NOW_MS,
    altFt: 9425,
    isOnGround: false,
    gsKt: 0,
    trackDeg: 90,
    squawk: '4631',
    isEmergency: false,
    military: false,
    state: 'active',
    ...overrides
  }
}

/** A traffic message at `MAP_NOW_MS`, with one aircraft for each entry of `aircraftOverrides`. */
export function buildTrafficMessage(aircraftOverrides, messageOverrides) {
  const aircraft = aircraftOverrides.map(buildMapAircraft)
  return encodeTrafficMessage({ aircraft, nowMs: MAP_NOW_MS, ...messageOverrides })
}

/** What the page decodes from `buildTrafficMessage`. */
export function buildTrafficUpdate(aircraftOverrides, messageOverrides) {
  const text = buildTrafficMessage(aircraftOverrides, messageOverrides)
  return decodeTraffic(decodeMessage(text, APP_MESSAGE))
}
