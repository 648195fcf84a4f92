import fc from 'fast-check'

import { getLengthNm } from '../plane'
import { createPath, reversePath } from './path'

const ORIGIN = { x: 0, y: 0 }
const NORTH = { x: 0, y: 10 }

it('turns on an arc of the given radius', () => {
  const path = createPath([ORIGIN, NORTH, { x: 4, y: 0 }], 2)
  expect(path.lengthNm).toBeCloseTo(20 + 2 * Math.PI)
})

it('adds no turn between waypoints on one line', () => {
  expect(createPath([ORIGIN, NORTH, { x: 0, y: 20 }], 2).lengthNm).toBeCloseTo(20)
})

it('flies the circles of an orbit', () => {
  const path = createPath([ORIGIN, { ...NORTH, orbitCount: 3 }], 1)
  expect(path.lengthNm).toBeCloseTo(10 + 6 * Math.PI)
})

it('starts a reversed path at the end, on the opposite course', () => {
  const pose = reversePath(createPath([ORIGIN, NORTH])).getPose(0)
  expect(pose).toMatchObject({ x: 0, y: 10, courseDeg: 180 })
})

it('reaches any target on the course of its turn, also one inside the turn', () => {
  const coordinate = fc.integer({ min: -12, max: 12 })
  const property = fc.property(coordinate, coordinate, (x, y) => {
    const target = { x: x + 0.5, y }
    const path = createPath([ORIGIN, NORTH, target], 2)
    expect(getLengthNm(path.getPose(path.lengthNm), target)).toBeCloseTo(0)
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
