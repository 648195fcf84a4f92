import { scaleLinear } from 'd3-scale'

import { convertToDisplayUnit } from '../../tools/units'

const APPROXIMATE_RING_COUNT = 4
const MAX_RING_COUNT = 5

/**
 * Fits `maxDistanceNm` inside `radius`, with rings at round distances of the selected `units`.
 * @returns {{ rings: { distance: number, radius: number }[], getRadius: function }}
 */
export function createPolarScale({ maxDistanceNm, radius, units }) {
  const convertDistance = (distanceNm) => convertToDisplayUnit(distanceNm, 'distance', units)
  const maxDistance = Math.max(convertDistance(maxDistanceNm), APPROXIMATE_RING_COUNT)
  const [, tickStep] = scaleLinear([0, maxDistance], [0, 1]).ticks(APPROXIMATE_RING_COUNT)
  const step = maxDistance / tickStep > MAX_RING_COUNT ? 2 * tickStep : tickStep
  const ringCount = Math.ceil(maxDistance / step)
  const scale = scaleLinear([0, ringCount * step], [0, radius])
  return {
    rings: Array.from({ length: ringCount }, (_, index) => ({
      distance: (index + 1) * step,
      radius: scale((index + 1) * step)
    })),
    getRadius: (distanceNm) => scale(convertDistance(distanceNm))
  }
}
