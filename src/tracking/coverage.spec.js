import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { configureTracker } from '.'

const buildRowAt = (hex, distanceNm, bearingDeg) =>
  buildRow({ hex, ...getPosition(distanceNm, bearingDeg) })

describe('coverage', () => {
  it('records the farthest position in each 5° sector', () => {
    const rows = [
      buildRowAt('000001', 80, 91),
      buildRowAt('000002', 120, 94),
      buildRowAt('000003', 60, 359)
    ]
    expect(createTrackerHarness().receive(rows).listCoverage()).toEqual([
      { receiverId: 'roof', at: 0, sectorIndex: 18, distanceNm: expect.closeTo(120) },
      { receiverId: 'roof', at: 0, sectorIndex: 71, distanceNm: expect.closeTo(60) }
    ])
  })

  it("credits a receiver whose position is older than another's", () => {
    const harness = createTrackerHarness().receive(buildRow())
    const coverage = harness.receive(buildRow({ seen_pos: 5 }), 'shed').listCoverage()
    expect(coverage.map(({ receiverId }) => receiverId)).toEqual(['roof', 'shed'])
  })

  it('ignores an implausible position', () => {
    const harness = createTrackerHarness().receiveSequence([
      buildRow(),
      buildRow(getPosition(3000))
    ])
    expect(harness.listCoverage()).toMatchObject([{ distanceNm: expect.closeTo(20) }])
  })

  it('records a shorter distance in a later quarter of an hour, which may be another day', () => {
    const rows = [buildRowAt('000001', 90, 2), buildRowAt('000002', 40, 2)]
    expect(createTrackerHarness().receiveSequence(rows, 900).listCoverage()).toHaveLength(2)
  })

  it('discards unwritten distances when Home moves', () => {
    const harness = createTrackerHarness().receive(buildRow())
    configureTracker(harness.tracker, { home: getPosition(100) })
    expect(harness.listCoverage()).toEqual([])
  })
})
