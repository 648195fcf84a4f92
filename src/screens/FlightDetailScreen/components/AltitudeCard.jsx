import { extent } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinMeasurement, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { convertToDisplayUnit } from '../../../tools/units'
import { AppText, Card, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, ValueText } from '../../../ui'
import { Scrubber } from '../../components/Scrubber'
import { AltitudePlot, PLOT_AREA, Y_TICK_COUNT } from './AltitudePlot'
import { ChartCursor } from './ChartCursor'

const STEP_COUNT = 20
const MIN_AXIS_CEILING = 500

/**
 * The scales of the chart. `yScale` takes altitudes in the displayed unit; `getY` takes a point.
 */
function createChart(track, width, units) {
  const [lowestFt = null, highestFt = null] = extent(track, (point) => point.altFt)
  const convertAltitude = (altFt) => convertToDisplayUnit(altFt ?? 0, 'altitude', units)
  const xScale = scaleLinear(
    [track[0].t, track[track.length - 1].t],
    [PLOT_AREA.left, width - PLOT_AREA.rightMargin]
  ).clamp(true)
  const yScale = scaleLinear(
    [0, Math.max(MIN_AXIS_CEILING, convertAltitude(highestFt))],
    [PLOT_AREA.bottom, PLOT_AREA.top]
  )
    .nice(Y_TICK_COUNT)
    .clamp(true)
  return {
    lowestFt,
    highestFt,
    xScale,
    yScale,
    getY: ({ altFt }) => yScale(convertAltitude(altFt))
  }
}

/**
 * Altitude over time, with a scrubber at `timeMs`. `sample` is the aircraft's state at that time.
 */
export function AltitudeCard({ track, timeMs, sample, distanceNm, onScrub }) {
  const { t } = useTranslation()
  const { units, formatAltitude, formatMeasurement, formatTime, formatWithUnit } = useFormatters()
  const [width, setWidth] = useState(0)
  const chart = useMemo(() => createChart(track, width, units), [track, width, units])
  const [firstMs, lastMs] = chart.xScale.domain()
  const measurements = Object.entries({
    altitude: formatAltitude(sample),
    ...(sample.gsKt !== null && { speed: formatMeasurement('speed', sample.gsKt) }),
    ...(distanceNm !== null && { distance: formatMeasurement('distance', distanceNm) })
  })
  const summary = t(
    chart.highestFt === null ? 'history.chart.summaryWithoutAltitude' : 'history.chart.summary',
    {
      first: formatTime(firstMs),
      last: formatTime(lastMs),
      lowest: formatWithUnit('altitude', chart.lowestFt),
      highest: formatWithUnit('altitude', chart.highestFt)
    }
  )
  const valueText = [
    formatTime(timeMs, { hasSeconds: true }),
    ...measurements.map(([, measurement]) => joinMeasurement(measurement))
  ].join(', ')

  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <Card style={styles.card}>
        <View style={commonStyles.row}>
          <AppText
            variant="label"
            role="heading"
            numberOfLines={1}
            color={COLORS.text}
            style={commonStyles.fill}
          >
            {t('history.chart.title')}
          </AppText>
          {measurements.map(([quantity, measurement]) => (
            <ValueText key={quantity} variant="label" {...measurement} />
          ))}
        </View>
        <Scrubber
          xScale={chart.xScale}
          timeMs={timeMs}
          stepMs={(lastMs - firstMs) / STEP_COUNT}
          label={summary}
          valueText={valueText}
          onChange={onScrub}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <>
              <AltitudePlot track={track} chart={chart} width={width} />
              <ChartCursor chart={chart} timeMs={timeMs} sample={sample} width={width} />
            </>
          )}
        </Scrubber>
      </Card>
    </MaxFontScaleContext>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 4 },
  chart: { height: PLOT_AREA.bottom + 30 }
})
