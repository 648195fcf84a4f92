import { curveLinearClosed, lineRadial, pointRadial } from 'd3-shape'
import { Circle, G, Rect } from 'react-native-svg'

import { useFormatters } from '../../../i18n'
import { COLORS, FONTS } from '../../../styles/tokens'
import { RADIANS_PER_DEGREE } from '../../../tools/geo'
import { getUnitSymbol } from '../../../tools/units'
import { ChartText, useChartFontSize } from '../../../ui'
import { createPolarScale } from '../polarScale'
import { PolarGrid } from './PolarGrid'
import { SeriesPath } from './SeriesPath'

const DEFAULT_MAX_DISTANCE_NM = 100

function FarthestMarker({ series: { color, farthest }, getRadius }) {
  const fontSize = useChartFontSize()
  const label = useFormatters().formatWithUnit('distance', farthest.distanceNm)
  const [x, y] = pointRadial(
    farthest.bearingDeg * RADIANS_PER_DEGREE,
    getRadius(farthest.distanceNm)
  )
  const width = fontSize * (label.length * 0.55 + 1.2)
  const height = fontSize + 9
  // The label lies on the inner side of the marker, where the plot's edge cannot clip it.
  const labelX = x - (width / 2) * Math.sin(farthest.bearingDeg * RADIANS_PER_DEGREE)
  const labelY = y - Math.sign(y) * height
  return (
    <>
      <Circle cx={x} cy={y} r={5} fill={color} stroke={COLORS.surface} strokeWidth={2} />
      <Rect
        x={labelX - width / 2}
        y={labelY - height / 2}
        width={width}
        height={height}
        rx={7}
        fill={COLORS.text}
      />
      <ChartText x={labelX} y={labelY} fill={COLORS.background} fontFamily={FONTS.bold}>
        {label}
      </ChartText>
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
          {rings.map((ring, index) => (
            <ChartText
              key={ring.distance}
              x={4}
              y={fontSize - ring.radius}
              fontFamily={FONTS.condensed}
              textAnchor="start"
            >
              {index === rings.length - 1
                ? `${formatNumber(ring.distance)} ${getUnitSymbol('distance', units)}`
                : formatNumber(ring.distance)}
            </ChartText>
          ))}
          <FarthestMarker series={farthestSeries} getRadius={getRadius} />
        </>
      )}
    </G>
  )
}
