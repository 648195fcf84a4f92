import { createTrackerHarness, receiveDistances } from '../../dev/testing/createTrackerHarness'
import { buildRow } from '../../dev/testing/trafficFixtures'

function receiveAltitudes(altitudesFt, overrides) {
  const rows = altitudesFt.map((alt_baro) => buildRow({ alt_baro, ...overrides }))
  return createTrackerHarness().receiveSequence(rows)
}

describe('altitude', () => {
  it.each([
    ['the ceiling as the first value', [60000], 60000],
    ['a first value above the ceiling', [60025], null],
    ['a climb of 650 ft in 1 s', [3000, 3650], 3650],
    ['a climb of 675 ft in 1 s', [3000, 3675], 3000],
    ['a spike between two plausible values', [3150, 10000, 3175], 3175],
    ['a spike that is repeated', [5000, ...Array(8).fill(33650)], 5000],
    ['a jump after a value that was repeated for 30 s', [...Array(31).fill(3000), 8000], 8000],
    ['a jump beyond the 70 s credited for repetition', [...Array(200).fill(3000), 16000], 3000]
  ])('evaluates %s', (_, altitudesFt, expectedMaxFt) => {
    expect(receiveAltitudes(altitudesFt).getFlight().maxAltFt).toBe(expectedMaxFt)
  })

  it.each(['B2', 'A6'])('has no ceiling for category %s', (category) => {
    expect(receiveAltitudes([75000], { category }).getFlight().maxAltFt).toBe(75000)
  })

  it('is not compared with an older message from a slower receiver', () => {
    const harness = receiveAltitudes([9000]).receive(buildRow({ alt_baro: 100, seen: 5 }), 'shed')
    expect(harness.getFlight().minAltFt).toBe(9000)
  })
})

describe('position', () => {
  it.each([
    ['a move at just under 1 nm + 1,500 kt', [20, 25], 25],
    ['a move at just over 1 nm + 1,500 kt', [20, 25.3], 20],
    ['two distinct far positions', [20, 300, 301], 20],
    ['one far position that is repeated', [20, 300, 300, 300], 20],
    ['three far positions with a plausible one between', [20, 300, 301, 21, 302], 21],
    ['three distinct far positions in a row', [20, 300, 301, 302], 302]
  ])('evaluates %s', (_, distancesNm, expectedMaxNm) => {
    expect(receiveDistances(distancesNm, 10).getFlight().maxDistNm).toBeCloseTo(expectedMaxNm)
  })

  it('starts a new track segment at the third rejected position', () => {
    const trackPoints = receiveDistances([20, 300, 301, 302, 303], 5).listTrackPoints()
    expect(trackPoints.map(({ startsSegment }) => startsSegment)).toEqual([false, true, false])
  })

  it('accepts a move across the antimeridian', () => {
    const rows = [179.999, -179.999].map((lon) => buildRow({ lon }))
    expect(createTrackerHarness().receiveSequence(rows, 5).listTrackPoints()).toHaveLength(2)
  })
})

describe('ground speed', () => {
  it('is plausible up to 1,500 kt', () => {
    const rows = [1500, 1501].map((gs) => buildRow({ gs }))
    expect(createTrackerHarness().receiveSequence(rows).getFlight().maxGsKt).toBe(1500)
  })
})
