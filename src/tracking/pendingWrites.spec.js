import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow } from '../../dev/testing/trafficFixtures'
import { takeBatches } from '.'
import { MAX_PENDING_POINT_COUNT, MAX_PENDING_RECORD_COUNT } from './pendingWrites'

const buildRows = (rowCount, firstIndex = 0) =>
  Array.from({ length: rowCount }, (_, index) =>
    buildRow({ hex: (0x400000 + firstIndex + index).toString(16) })
  )

const takeUrgent = ({ tracker }) => takeBatches(tracker.pendingWrites, { isUrgentOnly: true })

/** The number of urgent batches that a second message causes. */
function countUrgentBatches(overrides) {
  const harness = createTrackerHarness().receive(buildRow())
  takeUrgent(harness)
  return takeUrgent(harness.advanceSeconds(5).receive(buildRow(overrides))).length
}

describe('pending writes', () => {
  it.each([
    ['a track point', {}, 0],
    ['a sighting', { squawk: '7700' }, 1],
    ['a type that becomes known', { t: 'F70' }, 1]
  ])('judge the urgency of %s', (_, overrides, expectedCount) => {
    expect(countUrgentBatches(overrides)).toBe(expectedCount)
  })

  it('are split into transactions of 500 flights', () => {
    const batches = takeUrgent(createTrackerHarness().receive(buildRows(501)))
    expect(batches.map(({ flights }) => flights.length)).toEqual([500, 1])
  })

  it('close at most 15 flights in one transaction', () => {
    const batches = takeUrgent(createTrackerHarness().receive(buildRows(31)).advanceSeconds(600))
    expect(batches.map(({ flights }) => flights.length)).toEqual([15, 15, 1])
  })

  it('do not change after they are taken', () => {
    const harness = createTrackerHarness().receive(buildRow())
    const [{ flights }] = takeUrgent(harness)
    harness.advanceSeconds(5).receive(buildRow({ alt_baro: 10100 }), 'shed')
    expect(flights).toMatchObject([
      { maxAltFt: 10000, receiverIds: ['roof'], resumeState: { plausibility: { altFt: 10000 } } }
    ])
  })

  it('hold a limited number of track points', () => {
    const harness = createTrackerHarness().receiveSequence(Array(101).fill(buildRows(1000)), 5)
    expect(harness.listTrackPoints()).toHaveLength(MAX_PENDING_POINT_COUNT)
  })

  it('hold a limited number of closed flights', () => {
    const documents = [buildRows(15_000), buildRows(6000, 15_000)]
    const harness = createTrackerHarness().receiveSequence(documents, 600).advanceSeconds(600)
    expect(harness.listFlights()).toHaveLength(MAX_PENDING_RECORD_COUNT)
  })
})
