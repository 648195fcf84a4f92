import { scaleLinear } from 'd3-scale'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'

import { joinParts, useFormatters } from '../../../i18n'
import { isLoggedAt } from '../../../playback'
import { COLORS, SIZES } from '../../../styles/tokens'
import { MINUTE_MS, SECOND_MS } from '../../../tools/time'
import { AppText, Icon, useLayout } from '../../../ui'
import { Scrubber } from '../../components/Scrubber'
import { usePlaybackValue } from '../usePlayback'

const THUMB_SIZE = 20
const BAR_HEIGHT = 8
const CENTER_Y = SIZES.touchTarget / 2

/**
 * The scrubber of one hour: solid where the app was logging, dotted where not, faint in the future.
 */
export function Timeline({ playback, hour }) {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const { hasLargeText } = useLayout()
  const [width, setWidth] = useState(0)
  const timeMs = usePlaybackValue(playback, (state) => state.timeMs - (state.timeMs % SECOND_MS))
  const { fromMs, toMs, endMs, periods } = hour
  // `toMs` belongs to the next hour, which would replace the axis during a drag.
  const xScale = scaleLinear(
    [fromMs, toMs - SECOND_MS],
    [THUMB_SIZE / 2, width - THUMB_SIZE / 2]
  ).clamp(true)
  const isGap = periods && !isLoggedAt(periods, timeMs)
  const lineProps = { y1: CENTER_Y, y2: CENTER_Y, strokeLinecap: 'round' }

  return (
    <>
      <Scrubber
        xScale={xScale}
        timeMs={timeMs}
        stepMs={MINUTE_MS}
        label={t('playback.time')}
        valueText={joinParts(formatTime(timeMs), isGap && t('playback.notLogged'))}
        onChange={playback.seek}
        onDragChange={playback.setDragging}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={SIZES.touchTarget} aria-hidden>
              <Line
                {...lineProps}
                x1={xScale(endMs)}
                x2={xScale(toMs)}
                stroke={COLORS.outline}
                strokeWidth={2}
              />
              <Line
                {...lineProps}
                x1={xScale(fromMs)}
                x2={xScale(endMs)}
                stroke={COLORS.stale}
                strokeWidth={3}
                strokeDasharray="0.1 7"
              />
              {periods?.map(({ startAt, endAt }) => (
                <Rect
                  key={startAt}
                  x={xScale(startAt) - 2}
                  y={CENTER_Y - BAR_HEIGHT / 2}
                  width={xScale(endAt) - xScale(startAt) + 4}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={COLORS.playback}
                />
              ))}
            </Svg>
            <View style={[styles.thumb, { left: xScale(timeMs) - THUMB_SIZE / 2 }]} />
          </>
        )}
      </Scrubber>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption">{formatTime(fromMs)}</AppText>
        {!hasLargeText && (
          <View style={styles.key}>
            <View style={styles.loggedSample} />
            <AppText variant="caption">{t('playback.logged')}</AppText>
            <Icon name="dots-horizontal" size={16} color={COLORS.stale} />
            <AppText variant="caption">{t('playback.notLogged')}</AppText>
          </View>
        )}
        <AppText variant="caption">{formatTime(toMs)}</AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  loggedSample: { width: 12, height: 6, borderRadius: 3, backgroundColor: COLORS.playback },
  track: { height: SIZES.touchTarget },
  thumb: {
    position: 'absolute',
    top: CENTER_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: COLORS.background,
    backgroundColor: COLORS.text,
    pointerEvents: 'none'
  },
  axis: {
    marginTop: -8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none'
  }
})
