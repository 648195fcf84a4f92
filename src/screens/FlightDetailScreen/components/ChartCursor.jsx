import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { COLORS } from '../../../styles/tokens'
import { AppText, useLayout } from '../../../ui'
import { hasAltitude } from '../altitudeRuns'
import { PLOT_AREA } from './AltitudePlot'

const DOT_SIZE = 14

/**
 * The scrubber's line, dot and time, and the times at the ends of the axis that it does not cover.
 */
export function ChartCursor({ chart: { xScale, getY }, timeMs, sample, width }) {
  const { formatTime, uses24HourClock } = useFormatters()
  const { hasLargeText } = useLayout()
  const [firstMs, lastMs] = xScale.domain()
  const x = xScale(timeMs)
  const labelWidth = (uses24HourClock ? 50 : 70) * (hasLargeText ? 1.25 : 1)
  const labelLeft = Math.min(x - labelWidth / 2, width - labelWidth)

  return (
    <View aria-hidden style={styles.layer}>
      {labelLeft > PLOT_AREA.left + labelWidth * 0.8 && (
        <AppText variant="caption" style={[styles.axisTime, { left: PLOT_AREA.left }]}>
          {formatTime(firstMs)}
        </AppText>
      )}
      {labelLeft + labelWidth < width - labelWidth * 0.8 && (
        <AppText variant="caption" style={[styles.axisTime, { right: PLOT_AREA.rightMargin }]}>
          {formatTime(lastMs)}
        </AppText>
      )}
      <View style={[styles.line, { left: x - 1 }]} />
      {hasAltitude(sample) && (
        <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: getY(sample) - DOT_SIZE / 2 }]} />
      )}
      <View style={[styles.label, { left: labelLeft, width: labelWidth }]}>
        <AppText variant="captionStrong" color={COLORS.background} numberOfLines={1}>
          {formatTime(timeMs)}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  axisTime: { position: 'absolute', top: PLOT_AREA.bottom + 9 },
  line: {
    position: 'absolute',
    top: 4,
    height: PLOT_AREA.bottom + 4,
    width: 2,
    backgroundColor: COLORS.text
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.text
  },
  label: {
    position: 'absolute',
    top: PLOT_AREA.bottom + 7,
    paddingVertical: 2,
    borderRadius: 12,
    alignItems: 'center',
    backgroundColor: COLORS.text
  }
})
