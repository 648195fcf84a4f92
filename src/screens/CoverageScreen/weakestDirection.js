import { mean } from 'd3-array'

export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']

// With fewer flights or sectors, an outline shows where aircraft flew, not where reception ends.
const MIN_FLIGHT_COUNT = 100
const MIN_HEARD_SECTOR_FRACTION = 0.5
const MAX_FRACTION_OF_MEAN = 0.7

/** The one of `DIRECTIONS` in which a ReceiverCoverage is clearly shortest, or null. */
export function findWeakestDirection({ distancesNm, flightCount }) {
  const heardSectorCount = distancesNm.filter((distanceNm) => distanceNm > 0).length
  if (flightCount < MIN_FLIGHT_COUNT) return null
  if (heardSectorCount <= distancesNm.length * MIN_HEARD_SECTOR_FRACTION) return null

  const sumsNm = DIRECTIONS.map(() => 0)
  distancesNm.forEach((distanceNm, sectorIndex) => {
    const directionIndex = Math.round(
      ((sectorIndex + 0.5) * DIRECTIONS.length) / distancesNm.length
    )
    sumsNm[directionIndex % DIRECTIONS.length] += distanceNm
  })
  const minSumNm = Math.min(...sumsNm)
  const isBelowThreshold = minSumNm < MAX_FRACTION_OF_MEAN * mean(sumsNm)
  return isBelowThreshold ? DIRECTIONS[sumsNm.indexOf(minSumNm)] : null
}

/** The hint for the plotted `seriesList`, or null when no series has a weakest direction. */
export function describeWeakestDirections(seriesList, t) {
  const results = seriesList
    .map((series) => ({ name: series.name, direction: findWeakestDirection(series) }))
    .filter(({ direction }) => direction !== null)
  if (results.length === 0) return null

  const describeResult = (key, { name, direction }) =>
    t(`reports.coverage.hint.${key}`, {
      name,
      direction: t(`reports.coverage.directions.${direction}`)
    })
  const sharedCount = results.filter(({ direction }) => direction === results[0].direction).length
  const sentences =
    sharedCount > 1 && sharedCount === seriesList.length
      ? [describeResult(sharedCount === 2 ? 'both' : 'all', results[0])]
      : results.map((result) => describeResult('one', result))
  return [...sentences, t('reports.coverage.hint.cause')].join(' ')
}
