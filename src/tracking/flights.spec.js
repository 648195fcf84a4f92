import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { configureTracker } from '.'

const receiveRows = (overridesList, intervalSec) =>
  createTrackerHarness().receiveSequence(overridesList.map(buildRow), intervalSec)

describe('a flight', () => {
  it('opens at the time of the first message', () => {
    expect(receiveRows([{ seen: 4 }]).getFlight()).toMatchObject({
      state: 'open',
      firstSeenAt: -4000
    })
  })

  it('continues after just under 10 minutes of silence', () => {
    expect(receiveRows([{}, {}], 599).listFlights()).toMatchObject([{ lastSeenAt: 599_000 }])
  })

  it('closes at its last message after 10 minutes of silence', () => {
    expect(receiveRows([{}]).advanceSeconds(600).getFlight()).toMatchObject({
      state: 'closed',
      lastSeenAt: 0
    })
  })

  it('is followed by a new flight after it has closed', () => {
    const flights = receiveRows([{}, {}], 600).listFlights()
    expect(flights.map(({ state }) => state)).toEqual(['closed', 'open'])
  })

  it('keeps every receiver that heard it', () => {
    const harness = receiveRows([{}]).advanceSeconds(400).receive(buildRow(), 'shed')
    expect(harness.getFlight().receiverIds).toEqual(['roof', 'shed'])
  })

  it('records its extremes', () => {
    const first = { ...getPosition(20), alt_baro: 4000, gs: 250 }
    const second = { ...getPosition(18), alt_baro: 3000, gs: 220 }
    expect(receiveRows([first, second], 30).getFlight()).toMatchObject({
      maxAltFt: 4000,
      minAltFt: 3000,
      maxGsKt: 250,
      minDistNm: expect.closeTo(18),
      maxDistNm: expect.closeTo(20)
    })
  })

  it('takes neither its minimum altitude nor its minimum distance from the ground', () => {
    const rows = [{ alt_baro: 'ground', ...getPosition(19) }, { alt_baro: 400 }]
    expect(receiveRows(rows, 30).getFlight()).toMatchObject({
      minAltFt: 400,
      minDistNm: expect.closeTo(20)
    })
  })

  it('is logged without a position', () => {
    expect(receiveRows([{ lat: null }]).getFlight()).toMatchObject({ minDistNm: null })
  })

  it('keeps its recorded distances when Home moves', () => {
    const harness = receiveRows([{}])
    configureTracker(harness.tracker, { home: getPosition(19) })
    expect(harness.getFlight().minDistNm).toBeCloseTo(20)
  })

  it('is tagged in demo mode', () => {
    const harness = createTrackerHarness({ settings: { demo: true } }).receive(buildRow())
    expect(harness.getFlight().demo).toBe(true)
  })
})

describe('track points', () => {
  const listTimes = (harness) => harness.listTrackPoints().map(({ t }) => t)
  const buildMoves = (tracksDeg) =>
    tracksDeg.map((track, index) => ({ track, ...getPosition(20 + index / 10) }))

  it('are stored every 5 s', () => {
    expect(listTimes(receiveRows(buildMoves(Array(12).fill(0))))).toEqual([0, 5000, 10000])
  })

  it('are stored at once after a heading change of more than 10°', () => {
    expect(listTimes(receiveRows(buildMoves([0, 10, 11, 12])))).toEqual([0, 2000])
  })

  it('measure a heading change across north', () => {
    expect(listTimes(receiveRows(buildMoves([358, 2])))).toEqual([0])
  })

  it('are not stored for a position that the decoder only repeats', () => {
    expect(listTimes(receiveRows([{ seen_pos: 0 }, { seen_pos: 30 }], 30))).toEqual([0])
  })

  it('do not precede the flight', () => {
    expect(listTimes(receiveRows([{ seen_pos: 40 }]))).toEqual([0])
  })

  it('have no altitude where it was implausible', () => {
    const trackPoints = receiveRows([{ alt_baro: 3000 }, { alt_baro: 30000 }], 5).listTrackPoints()
    expect(trackPoints.map(({ altFt }) => altFt)).toEqual([3000, null])
  })
})

describe('polling periods', () => {
  it('span the documents, also empty ones', () => {
    const harness = createTrackerHarness().receiveSequence([[], [], []], 10)
    expect(harness.listPollingPeriods()).toEqual([{ startAt: 0, endAt: 20_000 }])
  })

  it('leave out a time without documents', () => {
    expect(receiveRows([{}, {}], 21).listPollingPeriods()).toEqual([
      { startAt: 0, endAt: 0 },
      { startAt: 21_000, endAt: 21_000 }
    ])
  })
})
