import { selectRouteLeg } from './selectRouteLeg'

const AIRPORTS = {
  LAX: { lat: 33.94, lon: -118.41 },
  PHX: { lat: 33.43, lon: -112.01 },
  DFW: { lat: 32.9, lon: -97.04 },
  SEA: { lat: 47.45, lon: -122.31 },
  NRT: { lat: 35.76, lon: 140.39 }
}
const NEAR_LAX = { lat: 34, lon: -118.1, altFt: 5000 }

/** The selected leg as text. The default aircraft cruises east, halfway from LAX to PHX. */
function selectLeg(route, overrides) {
  const stops = route.split('-').map((code) => ({ code, city: code, ...AIRPORTS[code] }))
  const cruise = { lat: 33.7, lon: -115.2, altFt: 35000, trackDeg: 95, vertRateFpm: 0 }
  const leg = selectRouteLeg(stops, { ...cruise, isOnGround: false, ...overrides })
  return leg && `${leg.origin.code}-${leg.destination.code}`
}

describe('a single leg', () => {
  it.each([
    ['an aircraft on it', 'LAX-PHX', {}],
    ['an aircraft without track and altitude', 'LAX-PHX', { trackDeg: null, altFt: null }],
    [
      'a departure that first flies away',
      'LAX-PHX',
      { ...NEAR_LAX, trackDeg: 270, vertRateFpm: 2000 }
    ],
    ['an arrival on the downwind leg', 'PHX-LAX', { ...NEAR_LAX, trackDeg: 90, vertRateFpm: -900 }],
    [
      'an aircraft taxiing at its origin',
      'LAX-PHX',
      { ...AIRPORTS.LAX, isOnGround: true, altFt: null }
    ],
    ['a flight across the antimeridian', 'NRT-LAX', { lat: 47, lon: 179.9, trackDeg: 80 }]
  ])('is selected for %s', (_, route, aircraft) => {
    expect(selectLeg(route, aircraft)).toBe(route)
  })

  it.each([
    ['far from it', 'SEA-DFW', { lat: 33.9, lon: -122 }],
    ['flying the other way', 'PHX-LAX', {}],
    ['low and far from both airports', 'LAX-PHX', { altFt: 3000 }],
    ['at a turboprop altitude on a long leg', 'LAX-DFW', { altFt: 15000 }],
    ['cruising above the origin', 'LAX-PHX', { ...AIRPORTS.LAX }],
    [
      'cruising the other way near the origin',
      'LAX-PHX',
      { lat: 33.9, lon: -117.6, trackDeg: 275 }
    ],
    ['descending toward the origin', 'LAX-PHX', { ...NEAR_LAX, vertRateFpm: -900 }],
    ['on the ground elsewhere', 'LAX-PHX', { isOnGround: true, altFt: null }],
    ['without a position', 'LAX-PHX', { lat: null, lon: null }]
  ])('is rejected for an aircraft %s', (_, route, aircraft) => {
    expect(selectLeg(route, aircraft)).toBeNull()
  })
})

describe('a route with several legs', () => {
  it.each([
    ['by position', 'LAX-PHX-DFW', { lat: 33.4, lon: -105 }, 'PHX-DFW'],
    ['of a round trip by track', 'LAX-PHX-LAX', { trackDeg: 275 }, 'PHX-LAX'],
    ['into a stop by descent', 'SEA-LAX-PHX', { ...NEAR_LAX, vertRateFpm: -900 }, 'SEA-LAX'],
    ['out of a stop by climb', 'SEA-LAX-PHX', { ...NEAR_LAX, vertRateFpm: 2000 }, 'LAX-PHX'],
    ['that is listed twice', 'LAX-PHX-LAX-PHX', {}, 'LAX-PHX']
  ])('selects the leg %s', (_, route, aircraft, expected) => {
    expect(selectLeg(route, aircraft)).toBe(expected)
  })

  it('selects no leg when two fit equally well', () => {
    expect(selectLeg('LAX-PHX-LAX', { trackDeg: null })).toBeNull()
  })
})
