import { getBearingDeg, getCompassPoint, getDestination, getDistanceNm, wrapDegrees } from './geo'

describe('geo', () => {
  it('measures one degree of latitude as 60.04 nm', () => {
    expect(getDistanceNm({ lat: 52, lon: 4 }, { lat: 53, lon: 4 })).toBeCloseTo(60.0405, 3)
  })

  it('measures the short way across the antimeridian', () => {
    expect(getDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60.0405, 3)
  })

  it('gives the bearing to the west as 270°', () => {
    expect(getBearingDeg({ lat: 0, lon: 10 }, { lat: 0, lon: 9 })).toBe(270)
  })

  it('wraps the longitude of a destination beyond the antimeridian', () => {
    expect(getDestination({ lat: 0, lon: 179.5 }, 90, 60.0405).lon).toBeCloseTo(-179.5, 4)
  })

  it('wraps 350° to -10°', () => {
    expect(wrapDegrees(350)).toBe(-10)
  })

  it.each([
    [355, 'N'],
    [159, 'SSE'],
    [315, 'NW']
  ])('names %d° as %s', (bearingDeg, compassPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(compassPoint)
  })
})
