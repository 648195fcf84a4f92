import { curveLinearClosed, lineRadial, pointRadial } from 'd3-shape'
import { Circle, G } from 'react-native-svg'

import { useFormatters } from '../../../i18n'
import { COLORS } from '../../../styles/tokens'
import { RADIANS_PER_DEGREE } from '../../../tools/geo'
import { getUnitSymbol } from '../../../tools/units'
import { useChartFontSize } from '../../../ui'
import { createPolarScale } from '../polarScale'
import { PlotLabel } from './PlotLabel'
import { PolarGrid } from './PolarGrid'
import { SeriesPath } from './SeriesPath'

const DEFAULT_MAX_DISTANCE_NM = 100

function FarthestMarker({ series: { color, farthest }, getRadius }) {
  const fontSize = useChartFontSize()
  const { formatWithUnit } = useFormatters()
  const angle = farthest.bearingDeg * RADIANS_PER_DEGREE
  const [x, y] = pointRadial(angle, getRadius(farthest.distanceNm))
  return (
    <>
      <Circle cx={x} cy={y} r={5} fill={color} stroke={COLORS.surface} strokeWidth={2} />
      {/* The label lies on the inner side of the marker, where the plot's edge cannot clip it. */}
      <PlotLabel
        x={x - 2 * fontSize * Math.sin(angle)}
        y={y - 1.8 * fontSize * Math.sign(y)}
        text={formatWithUnit('distance', farthest.distanceNm)}
        isHighlighted
      />
    </>
  )
}

/** The SVG content of `CoveragePlot`. Each of `seriesList` has a `farthest` position. */
export function PolarShapes({ seriesList, width, height }) {
  const { formatNumber, units } = useFormatters()
  const fontSize = useChartFontSize()
  const radius = Math.min(width, height) / 2 - 2 * fontSize
  const [farthestSeries] = [...seriesList].sort(
    (left, right) => right.farthest.distanceNm - left.farthest.distanceNm
  )
  const maxDistanceNm = farthestSeries?.farthest.distanceNm ?? DEFAULT_MAX_DISTANCE_NM
  const { rings, getRadius } = createPolarScale({ maxDistanceNm, radius, units })
  const outerRing = rings[rings.length - 1]
  const unit = getUnitSymbol('distance', units)
  const buildOutlinePath = lineRadial()
    .angle((_, sectorIndex, sectors) => (2 * Math.PI * (sectorIndex + 0.5)) / sectors.length)
    .radius(getRadius)
    .curve(curveLinearClosed)

  return (
    <G transform={`translate(${width / 2} ${height / 2})`}>
      <PolarGrid rings={rings} radius={radius} />
      {seriesList.map((series) => (
        <SeriesPath
          key={series.receiverId}
          testID="coverage-outline"
          series={series}
          d={buildOutlinePath(series.distancesNm)}
          fill={series.color}
          fillOpacity={0.11}
        />
      ))}
      <Circle r={3.5} fill={COLORS.text} />
      {farthestSeries && (
        <>
          {rings.map((ring) => (
            <PlotLabel
              key={ring.distance}
              x={0}
              y={-ring.radius + (ring === outerRing ? fontSize : 0)}
              text={formatNumber(ring.distance) + (ring === outerRing ? ` ${unit}` : '')}
            />
          ))}
          <FarthestMarker series={farthestSeries} getRadius={getRadius} />
        </>
      )}
    </G>
  )
}
