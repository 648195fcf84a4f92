import { createTrackerHarness, receiveDistances } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { listRecentPasses } from '.'

const listPasses = ({ tracker, nowMs }) => listRecentPasses(tracker, nowMs)

describe('listRecentPasses', () => {
  it('lists the nearest aircraft first', () => {
    const rows = [buildRow(), buildRow({ hex: '485f82', ...getPosition(2) })]
    const passes = listPasses(createTrackerHarness().receive(rows))
    expect(passes.map(({ hex }) => hex)).toEqual(['485f82', '4840d6'])
  })

  it('gives the nearest point of an aircraft that is no longer live', () => {
    expect(listPasses(receiveDistances([3, 1, 2], 10).advanceSeconds(300))).toMatchObject([
      { flightId: 1, at: 10_000, distanceNm: expect.closeTo(1), altFt: 10000 }
    ])
  })

  it('ignores the part of a flight that is more than ten minutes old', () => {
    expect(listPasses(receiveDistances([1, 30, 60], 301))[0].distanceNm).toBeCloseTo(30)
  })

  it.each([{ alt_baro: 'ground' }, { category: 'C3' }, { lat: null }])('omits %j', (overrides) => {
    expect(listPasses(createTrackerHarness().receive(buildRow(overrides)))).toEqual([])
  })
})
