import { buildTrackPoint } from '../../../dev/testing/logbookFixtures'
import { listAltitudeRuns } from './altitudeRuns'

function listRuns(...points) {
  const track = points.map((point, index) => buildTrackPoint({ t: index * 5000, ...point }))
  return listAltitudeRuns(track).map((run) => [run.color, run.points.map(({ altFt }) => altFt)])
}

it('starts a connected run at each change of altitude band', () => {
  expect(listRuns({ altFt: 1000 }, { altFt: 1900 }, { altFt: 2100 })).toEqual([
    ['#FF8A4C', [1000, 1900]],
    ['#FFC145', [1900, 2100]]
  ])
})

it('gives a gap no colour', () => {
  expect(listRuns({ altFt: 1000 }, { altFt: 1200, t: 61_000 })).toEqual([[null, [1000, 1200]]])
})

it('skips airborne points without an altitude', () => {
  expect(listRuns({ altFt: 1000 }, { altFt: null }, { altFt: 1200 })).toEqual([
    ['#FF8A4C', [1000, 1200]]
  ])
})
