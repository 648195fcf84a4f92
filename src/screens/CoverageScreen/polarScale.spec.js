import { createPolarScale } from './polarScale'

test.each([
  [142, 'imperial', [50, 100, 150]],
  [142, 'metric', [100, 200, 300]],
  [84, 'imperial', [20, 40, 60, 80, 100]],
  [0.3, 'imperial', [1, 2, 3, 4]]
])('a maximum of %d nm in %s units has the rings %j', (maxDistanceNm, units, expected) => {
  const { rings } = createPolarScale({ maxDistanceNm, radius: 150, units })

  expect(rings.map(({ distance }) => distance)).toEqual(expected)
})

test('a stored distance is scaled to the rings of the displayed unit', () => {
  const { getRadius } = createPolarScale({ maxDistanceNm: 142, radius: 150, units: 'metric' })

  expect(getRadius(100)).toBeCloseTo(92.6)
})
