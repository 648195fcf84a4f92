import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { getDestination } from '../tools/geo'
import { findNextOverhead } from '.'

/** An aircraft 12 nm north of Home that flies south at 6 nm a minute. */
const buildInboundRow = (overrides) =>
  buildRow({ ...getPosition(12), gs: 360, track: 180, alt_baro: 6076, ...overrides })

const getApproachAfter = (overridesList) =>
  createTrackerHarness().receiveSequence(overridesList.map(buildInboundRow)).getAircraft().approach

describe('the predicted approach', () => {
  it('is overhead for an aircraft that flies straight at Home', () => {
    expect(getApproachAfter([{}])).toMatchObject({
      at: 120_000,
      distanceNm: expect.closeTo(0),
      elevationDeg: expect.closeTo(90),
      altFt: 6076
    })
  })

  it.each([90, 270])('gives the direction and angle of a pass 1 nm away at %i°', (bearingDeg) => {
    const position = getDestination(getPosition(1, bearingDeg), 0, 12)
    expect(getApproachAfter([position])).toMatchObject({
      distanceNm: expect.closeTo(1),
      bearingDeg: expect.closeTo(bearingDeg, 0),
      elevationDeg: expect.closeTo(45, 0)
    })
  })

  it('allows for the convergence of meridians on an east-west track', () => {
    const approach = getApproachAfter([{ ...getPosition(28, 90), track: 270.6 }])
    expect(approach.distanceNm).toBeCloseTo(0, 1)
  })

  it('counts from the time of the position', () => {
    expect(getApproachAfter([{ seen_pos: 10 }]).at).toBe(110_000)
  })

  it('extrapolates the vertical rate', () => {
    expect(getApproachAfter([{ baro_rate: -1000 }]).altFt).toBe(4076)
  })

  it("does not descend below Home's elevation", () => {
    expect(getApproachAfter([{ baro_rate: -4000 }]).altFt).toBe(0)
  })

  it('has no angle without an altitude', () => {
    expect(getApproachAfter([{ alt_baro: null }]).elevationDeg).toBeNull()
  })

  it.each([
    ['is flying away', { track: 0 }],
    ['is more than five minutes away', getPosition(30.1)],
    ['is on the ground', { alt_baro: 'ground' }],
    ['is hovering', { gs: 5, ...getPosition(0.1) }],
    ['has no track', { track: null }],
    ['has an old position', { seen_pos: 16 }]
  ])('is null for an aircraft that %s', (_, overrides) => {
    expect(getApproachAfter([overrides])).toBeNull()
  })

  it('is null during a turn of 1° per second', () => {
    expect(getApproachAfter([177, 178, 179, 180, 181].map((track) => ({ track })))).toBeNull()
  })

  it('returns 6 s after a turn', () => {
    const tracksDeg = [170, ...Array(7).fill(180)]
    expect(getApproachAfter(tracksDeg.map((track) => ({ track })))).not.toBeNull()
  })

  it('ends when its time has passed without a new position', () => {
    const harness = createTrackerHarness().receive(buildInboundRow(getPosition(1)))
    expect(harness.advanceSeconds(11).getAircraft().approach).toBeNull()
  })
})

describe('findNextOverhead', () => {
  const buildAircraft = (hex, at, distanceNm) => ({ hex, approach: { at, distanceNm } })

  it('returns the first pass within 3 nm', () => {
    const aircraftList = [
      buildAircraft('later', 30, 0),
      buildAircraft('wide', 10, 3.1),
      buildAircraft('next', 20, 3)
    ]
    expect(findNextOverhead(aircraftList).hex).toBe('next')
  })

  it('returns null without a predicted pass', () => {
    expect(findNextOverhead([{ approach: null }])).toBeNull()
  })
})
