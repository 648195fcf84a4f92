import { COLORS } from '../../styles/tokens'

const SERIES_COLORS = [COLORS.primary, COLORS.text, COLORS.warning, COLORS.rare, COLORS.success]

const EMPTY_COVERAGE = {
  distancesNm: [],
  farthest: null,
  averageNm: null,
  flightCount: 0,
  exclusiveFlightCount: 0
}

/** A `strokeDasharray` unique to `seriesIndex`, so that series differ by more than colour. */
function getDashPattern(seriesIndex) {
  if (seriesIndex < 3) return [undefined, '5 5', '0.1 4'][seriesIndex]
  return `8 4${' 0.1 4'.repeat(seriesIndex - 2)}`
}

/**
 * Joins the `receivers` of `useReceiverNames` with their ReceiverCoverage. A removed receiver is
 * left out of a range in which it heard nothing. A series keeps its line style in every range.
 */
export function buildCoverageSeries(coverages, { receivers, getReceiverName }) {
  const coverageById = new Map(coverages.map((coverage) => [coverage.receiverId, coverage]))
  const configuredIds = receivers.filter(({ isRemoved }) => !isRemoved).map(({ id }) => id)
  return [...new Set([...receivers.map(({ id }) => id), ...coverageById.keys()])]
    .map((receiverId, index) => ({
      ...(coverageById.get(receiverId) ?? EMPTY_COVERAGE),
      receiverId,
      name: getReceiverName(receiverId),
      color: SERIES_COLORS[index % SERIES_COLORS.length],
      dashPattern: getDashPattern(index)
    }))
    .filter(({ receiverId }) => coverageById.has(receiverId) || configuredIds.includes(receiverId))
}
