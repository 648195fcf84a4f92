/** Rows of aircraft.json with the specification's fields, all within 30 nm of Los Angeles. */
export const THREE_AIRCRAFT = [
  {
    hex: '4840d6',
    flight: 'KLM1234 ',
    lat: 34.05,
    lon: -118.12,
    alt_baro: 8500,
    gs: 210.4,
    track: 92.1,
    baro_rate: 1280,
    squawk: '4621',
    rssi: -18.2
  },
  {
    hex: 'a3ef7e',
    flight: 'UAL1974 ',
    lat: 33.72,
    lon: -118.62,
    alt_baro: 24000,
    gs: 402.5,
    track: 231.7,
    baro_rate: -1536,
    squawk: '2217',
    rssi: -23.9
  },
  {
    hex: 'a4c0f1',
    flight: 'SWA2432 ',
    lat: 34.31,
    lon: -118.55,
    alt_baro: 37000,
    gs: 455.1,
    track: 328.4,
    baro_rate: 0,
    squawk: '7314',
    rssi: -27.4
  }
]
