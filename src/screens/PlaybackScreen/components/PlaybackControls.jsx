import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { PLAYBACK_SPEEDS } from '../../../playback'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { HOUR_MS } from '../../../tools/time'
import { AppButton, AppText, IconButton, SegmentedControl } from '../../../ui'
import { usePlaybackValue } from '../usePlayback'
import { PlaybackDayChip } from './PlaybackDayChip'
import { Timeline } from './Timeline'

const HOUR_BUTTON_PROPS = {
  mode: 'text',
  color: COLORS.textSecondary,
  style: { paddingHorizontal: 4 }
}

function PlaybackClock({ playback }) {
  const { formatTime } = useFormatters()
  const text = usePlaybackValue(playback, ({ timeMs }) => formatTime(timeMs, { hasSeconds: true }))
  return (
    <AppText
      variant="tabTitle"
      role="timer"
      color={COLORS.playback}
      numberOfLines={1}
      style={commonStyles.fill}
    >
      {text}
    </AppText>
  )
}

export function PlaybackControls({ playback, hour, style }) {
  const { t } = useTranslation()
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying)
  const speed = usePlaybackValue(playback, (state) => state.speed)
  const seekBy = (offsetMs) => playback.seek(playback.getState().timeMs + offsetMs)
  const speedOptions = PLAYBACK_SPEEDS.map((value) => ({
    value,
    label: t('playback.speedValue', { speed: value }),
    accessibilityLabel: t('playback.speedLabel', { speed: value })
  }))

  return (
    <View style={[styles.controls, style]}>
      <View style={commonStyles.row}>
        <PlaybackClock playback={playback} />
        <PlaybackDayChip playback={playback} hour={hour} />
      </View>
      <Timeline playback={playback} hour={hour} />
      <View style={styles.buttons}>
        <AppButton
          {...HOUR_BUTTON_PROPS}
          label={t('playback.minusHour')}
          aria-label={t('playback.previousHour')}
          onPress={() => seekBy(-HOUR_MS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'playback.pause' : 'playback.play')}
          color={COLORS.background}
          onPress={isPlaying ? playback.pause : playback.play}
          style={styles.play}
        />
        <AppButton
          {...HOUR_BUTTON_PROPS}
          label={t('playback.plusHour')}
          aria-label={t('playback.nextHour')}
          disabled={hour.toMs > hour.endMs}
          onPress={() => seekBy(HOUR_MS)}
        />
        <SegmentedControl
          label={t('playback.speed')}
          options={speedOptions}
          value={speed}
          fitsContent
          onChange={playback.setSpeed}
          style={styles.speeds}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SIZES.margin, paddingVertical: 8 },
  buttons: { marginTop: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  play: { backgroundColor: COLORS.playback },
  speeds: { marginLeft: 'auto' }
})
