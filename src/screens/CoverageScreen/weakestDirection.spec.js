import { buildOutline } from '../../../dev/testing/reportFixtures'
import { createI18n } from '../../i18n/createI18n'
import { describeWeakestDirections, findWeakestDirection } from './weakestDirection'

const { t } = createI18n('en-GB')

function buildSeries(weakBearingDeg, overrides) {
  return { distancesNm: buildOutline(120, weakBearingDeg), flightCount: 500, ...overrides }
}

describe('findWeakestDirection', () => {
  it.each([
    [0, 'N'],
    [90, 'E'],
    [225, 'SW']
  ])('names a short range around %i° as %s', (bearingDeg, expected) => {
    expect(findWeakestDirection(buildSeries(bearingDeg))).toBe(expected)
  })

  it('finds none in an even outline', () => {
    expect(findWeakestDirection(buildSeries(null))).toBeNull()
  })

  it('finds none with fewer than 100 flights', () => {
    expect(findWeakestDirection(buildSeries(0, { flightCount: 99 }))).toBeNull()
  })

  it('finds none when half of the sectors have no position', () => {
    const distancesNm = buildOutline(120).fill(0, 36)

    expect(findWeakestDirection(buildSeries(null, { distancesNm }))).toBeNull()
  })
})

test.each([
  [[0], 'R0 hears least to the north.'],
  [[0, 0], 'Both receivers hear least to the north.'],
  [[0, 0, 0], 'All receivers hear least to the north.'],
  [[0, 135], 'R0 hears least to the north. R1 hears least to the south-east.'],
  [[null, 0], 'R1 hears least to the north.']
])('describes the weak bearings %j as "%s"', (bearingsDeg, expected) => {
  const seriesList = bearingsDeg.map((bearingDeg, index) =>
    buildSeries(bearingDeg, { name: `R${index}` })
  )

  expect(describeWeakestDirections(seriesList, t)).toBe(
    `${expected} Hills or buildings may be in the way.`
  )
})
