import { area, line } from 'd3-shape'
import { Fragment, memo } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Line, Path } from 'react-native-svg'

import { COLORS } from '../../../styles/tokens'
import { ChartText } from '../../../ui'
import { hasAltitude, listAltitudeRuns } from '../altitudeRuns'

export const PLOT_AREA = { top: 12, bottom: 112, left: 34, rightMargin: 4 }
export const Y_TICK_COUNT = 3

/** The part of the altitude chart that does not move with the scrubber. */
export const AltitudePlot = memo(function AltitudePlot({ track, chart, width }) {
  const { t } = useTranslation()
  const { xScale, yScale, getY } = chart
  const [left, right] = xScale.range()
  const getX = (point) => xScale(point.t)
  const buildLine = line(getX, getY)
  const buildArea = area(getX, PLOT_AREA.bottom, getY)
  const isEmpty = !track.some(hasAltitude)

  return (
    <Svg width={width} height="100%" aria-hidden>
      {(isEmpty ? [0] : yScale.ticks(Y_TICK_COUNT)).map((tick) => (
        <Fragment key={tick}>
          <Line x1={left} x2={right} y1={yScale(tick)} y2={yScale(tick)} stroke={COLORS.outline} />
          <ChartText x={0} y={yScale(tick)} textAnchor="start">
            {tick < 1000 ? tick : t('history.chart.thousands', { value: tick / 1000 })}
          </ChartText>
        </Fragment>
      ))}
      {isEmpty && (
        <ChartText x={(left + right) / 2} y={PLOT_AREA.bottom / 2} textAnchor="middle">
          {t('history.chart.noAltitude')}
        </ChartText>
      )}
      {listAltitudeRuns(track).map(({ color, points }, index) => (
        <Fragment key={index}>
          {color && <Path d={buildArea(points)} fill={color} fillOpacity={0.13} />}
          <Path
            d={buildLine(points)}
            fill="none"
            stroke={color ?? COLORS.textMuted}
            strokeWidth={color ? 2.5 : 1.5}
            strokeDasharray={color ? undefined : '3 5'}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
    </Svg>
  )
})
