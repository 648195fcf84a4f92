import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition, HOME } from '../../dev/testing/trafficFixtures'
import { findHistorySightings } from '.'

function listSightingsAfter(overridesList, { intervalSec = 10, ...config } = {}) {
  const harness = createTrackerHarness(config)
  return harness.receiveSequence(overridesList.map(buildRow), intervalSec).listSightings()
}

const buildPass = (distanceNm, alt_baro) => ({ ...getPosition(distanceNm), alt_baro })

describe('military', () => {
  it('is recorded once', () => {
    expect(listSightingsAfter([{ dbFlags: 1 }, { dbFlags: 1 }])).toMatchObject([
      { kind: 'military', hex: '4840d6', at: 0, value: null }
    ])
  })
})

describe('low pass', () => {
  it.each([
    ['at both thresholds', buildPass(4.999, 2000), 1],
    ['too high', buildPass(1, 2025), 0],
    ['too far', buildPass(5.1, 500), 0],
    ['on the ground', buildPass(0, 'ground'), 0],
    ['without a position', { lat: null, alt_baro: 500 }, 0],
    ['without an altitude', buildPass(1, null), 0]
  ])('is evaluated for an aircraft %s', (_, overrides, expectedCount) => {
    expect(listSightingsAfter([overrides])).toHaveLength(expectedCount)
  })

  it('follows the lowest height in one record', () => {
    const passes = [buildPass(4, 1500), buildPass(3, 900), buildPass(2, 1200)]
    expect(listSightingsAfter(passes)).toMatchObject([
      { kind: 'lowPass', at: 10_000, value: 900, detail: expect.closeTo(3) }
    ])
  })

  it('compares the height above Home', () => {
    const home = { ...HOME, elevationFt: 5300 }
    expect(listSightingsAfter([buildPass(1, 6500)], { home })).toMatchObject([{ value: 1200 }])
  })

  it('uses the thresholds of the settings', () => {
    const settings = { lowPassFt: 5000, lowPassNm: 10 }
    expect(listSightingsAfter([buildPass(9, 4500)], { settings })).toHaveLength(1)
  })

  it('ignores an implausible altitude', () => {
    expect(listSightingsAfter([buildPass(3, 35000), buildPass(3, 100)])).toEqual([])
  })
})

describe('closest approach', () => {
  const receivePasses = (passes) => createTrackerHarness().receiveSequence(passes.map(buildRow), 10)
  const PASSES = [buildPass(3, 9000), buildPass(1.5, 9000), buildPass(2.5, 9000)]

  it('is not recorded while the flight is open', () => {
    expect(receivePasses(PASSES).listSightings()).toEqual([])
  })

  it('is recorded at close, with the time of the pass', () => {
    expect(receivePasses(PASSES).advanceSeconds(600).listSightings()).toMatchObject([
      { kind: 'closestApproach', at: 10_000, value: expect.closeTo(1.5) }
    ])
  })

  it.each([
    ['beyond the threshold', buildPass(2.1, 9000)],
    ['on the ground', buildPass(0.5, 'ground')],
    ['that is a ground vehicle', { ...buildPass(0.5, 9000), category: 'C2' }]
  ])('is not recorded for an aircraft %s', (_, pass) => {
    expect(receivePasses([pass]).advanceSeconds(600).listSightings()).toEqual([])
  })
})

describe('emergency', () => {
  const listForSquawks = (squawks) => listSightingsAfter(squawks.map((squawk) => ({ squawk })))

  it.each([7500, 7600, 7700])('is recorded on the first message with squawk %i', (squawk) => {
    expect(listForSquawks([String(squawk)])).toMatchObject([
      { kind: 'emergency', value: squawk, detail: 0 }
    ])
  })

  it('records how long the code lasted', () => {
    expect(listForSquawks(['7700', '7700', '7700', '1000'])).toMatchObject([{ at: 0, detail: 20 }])
  })

  it('does not add up separate brief codes', () => {
    expect(listForSquawks(['7700', '1000', '7700'])).toMatchObject([{ detail: 0 }])
  })

  it('keeps the code that lasted longest', () => {
    expect(listForSquawks(['7700', '7700', '7500'])).toMatchObject([{ value: 7700 }])
  })

  it('ignores the emergency field', () => {
    expect(listSightingsAfter([{ emergency: 0 }, { emergency: 'lifeguard' }])).toEqual([])
  })
})

describe('a surface object', () => {
  it('has no sightings', () => {
    const transmitter = { ...buildPass(1, 100), category: 'C3', dbFlags: 1, squawk: '7700' }
    expect(listSightingsAfter([transmitter])).toEqual([])
  })
})

describe('findHistorySightings', () => {
  function buildCheck(overrides) {
    const flight = { id: 1, hex: '4840d6', typeCode: 'F70', firstSeenAt: 0, ...overrides }
    return { flight, at: 0, isNewFlight: true, isNewType: flight.typeCode !== null }
  }

  function listKinds(checks, { knownHexes = [], typeCount = 0 } = {}) {
    const history = { knownHexes: new Set(knownHexes), typeCounts: new Map([['F70', typeCount]]) }
    return findHistorySightings(checks, history).map(({ kind }) => kind)
  }

  it.each([
    [2, ['rareType']],
    [3, []]
  ])('with %i previous flights of the type finds %j', (typeCount, expectedKinds) => {
    expect(listKinds([buildCheck()], { knownHexes: ['4840d6'], typeCount })).toEqual(expectedKinds)
  })

  it('finds a new airframe, and no rare type while the type is unknown', () => {
    expect(listKinds([buildCheck({ typeCode: null })])).toEqual(['newAirframe'])
  })

  it('never finds a new airframe at a temporary address', () => {
    expect(listKinds([buildCheck({ hex: '~2a0001', typeCode: null })])).toEqual([])
  })

  it('counts the earlier flights of the same batch', () => {
    expect(listKinds([buildCheck(), buildCheck({ id: 2 })], { typeCount: 2 })).toEqual([
      'newAirframe',
      'rareType'
    ])
  })

  it('finds nothing for a surface object', () => {
    expect(listKinds([buildCheck({ isSurfaceObject: true })])).toEqual([])
  })
})
