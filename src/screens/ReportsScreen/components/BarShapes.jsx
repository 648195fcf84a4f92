import { scaleLinear } from 'd3-scale'
import { G, Rect } from 'react-native-svg'

import { useFormatters } from '../../../i18n'
import { COLORS, FONTS } from '../../../styles/tokens'
import { ChartText, estimateTextWidth, useChartFontSize } from '../../../ui'
import { isBucketLogged } from '../buckets'
import { Hatching } from './Hatching'

const MAX_BAR_WIDTH = 48
const MIN_BAR_HEIGHT = 2
const MIN_NONZERO_BAR_HEIGHT = 4
const LABEL_STEPS = [1, 2, 3, 6, 12, 24]
const LABEL_GAP = 6
export const METER_HEIGHT = 2
const METER_GAP = 3

/** The SVG content of `BarChart`: bars, logged-time meters, values where they fit, and the axis. */
export function BarShapes({ buckets, selectedIndex, width, height }) {
  const { formatNumber } = useFormatters()
  const fontSize = useChartFontSize()
  const estimateWidth = (text) => estimateTextWidth(text, fontSize)

  const columnWidth = width / buckets.length
  const barWidth = Math.min(columnWidth * 0.72, MAX_BAR_WIDTH)
  const maxFlightCount = Math.max(...buckets.map(({ flightCount }) => flightCount))
  const showsValues =
    buckets.length <= 14 && estimateWidth(formatNumber(maxFlightCount)) + LABEL_GAP <= columnWidth
  const labelHeight = fontSize + LABEL_GAP
  const topY = showsValues ? labelHeight : 0
  const baselineY = height - labelHeight - METER_HEIGHT - METER_GAP
  const scaleHeight = scaleLinear([0, maxFlightCount], [0, baselineY - topY])

  const axisLabelWidth = Math.max(...buckets.map(({ axisLabel }) => estimateWidth(axisLabel)))
  const minLabelSpacing = buckets.length <= 7 ? axisLabelWidth : axisLabelWidth + 2 * fontSize
  const labelStep = LABEL_STEPS.find((step) => step * columnWidth >= minLabelSpacing)

  return buckets.map((bucket, index) => {
    const { flightCount, loggedMs, durationMs, axisLabel } = bucket
    const isSelected = index === selectedIndex
    const centerX = (index + 0.5) * columnWidth
    const column = { x: centerX - barWidth / 2, width: barWidth }
    const minHeight = flightCount > 0 ? MIN_NONZERO_BAR_HEIGHT : MIN_BAR_HEIGHT
    const barHeight = Math.max(scaleHeight(flightCount), minHeight)
    const meter = { ...column, y: baselineY + METER_GAP, height: METER_HEIGHT, rx: 1 }
    const labelMargin = estimateWidth(axisLabel) / 2
    const labelX = Math.max(centerX, labelMargin)
    return (
      <G key={index}>
        {isBucketLogged(bucket) ? (
          <Rect
            {...column}
            y={baselineY - barHeight}
            height={barHeight}
            rx={Math.min(barWidth / 4, barHeight / 2, 5)}
            fill={isSelected ? COLORS.primary : COLORS.chartBar}
          />
        ) : (
          <Hatching
            x={index * columnWidth}
            y={topY}
            width={columnWidth}
            height={baselineY - topY}
            color={isSelected ? COLORS.primary : COLORS.chipBorder}
          />
        )}
        <Rect {...meter} fill={COLORS.outline} />
        {loggedMs > 0 && (
          <Rect {...meter} width={(barWidth * loggedMs) / durationMs} fill={COLORS.stale} />
        )}
        {showsValues && isBucketLogged(bucket) && (
          <ChartText
            x={centerX}
            y={baselineY - barHeight - labelHeight / 2}
            {...(isSelected && { fill: COLORS.text, fontFamily: FONTS.medium })}
          >
            {formatNumber(flightCount)}
          </ChartText>
        )}
        {index % labelStep === 0 && labelX + labelMargin <= width + 1 && (
          <ChartText x={labelX} y={height - fontSize / 2 - 1}>
            {axisLabel}
          </ChartText>
        )}
      </G>
    )
  })
}
