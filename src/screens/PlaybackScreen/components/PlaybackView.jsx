import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AltitudeLegend, MapView, useIsVisible, useLayout } from '../../../ui'
import { usePlayback, usePlaybackValue, usePlayedHour } from '../usePlayback'
import { PlaybackAircraftCard } from './PlaybackAircraftCard'
import { PlaybackControls } from './PlaybackControls'
import { PlaybackNotice } from './PlaybackNotice'

const LEGEND_INSET = 44
const AIRCRAFT_ZOOM = 8.3

/** A view around the aircraft `hex` in the current frame, or null when it is not there. */
function getAircraftView(playback, hex) {
  const aircraft = playback.getState().frame.aircraft.find((entry) => entry.hex === hex)
  return aircraft ? { lat: aircraft.lat, lon: aircraft.lon, zoom: AIRCRAFT_ZOOM } : null
}

/** The framed map and the controls. Only their leaf components render as the time advances. */
export function PlaybackView({ startMs, initialHex }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { isShort } = useLayout()
  const { units, languageTag } = useFormatters()
  const home = useSelector(selectHome)
  const playback = usePlayback(startMs)
  const hour = usePlayedHour(playback)
  const [selectedHex, setSelectedHex] = useState(initialHex)
  // The map chooses its first view from the first frame, so it waits for that.
  const hasFrame = usePlaybackValue(playback, ({ frame }) => frame.timeMs > 0)
  const initialCenter = useMemo(
    () => (hasFrame ? getAircraftView(playback, initialHex) : null),
    [hasFrame, playback, initialHex]
  )
  const isSelectionShown = usePlaybackValue(playback, ({ frame }) =>
    frame.aircraft.some(({ hex }) => hex === selectedHex)
  )

  return (
    <View
      style={[commonStyles.fill, isShort && styles.sideBySide, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.mapFrame}>
        <MapView
          style={StyleSheet.absoluteFill}
          accessibilityLabel={t('playback.mapLabel')}
          isVisible={useIsVisible() && hasFrame}
          initialCenter={initialCenter}
          home={home}
          units={units}
          languageTag={languageTag}
          insets={{ top: LEGEND_INSET }}
          trafficSource={playback.trafficSource}
          selectedHex={selectedHex}
          onSelect={setSelectedHex}
        />
        <View style={styles.overlay}>
          {isSelectionShown ? (
            <PlaybackAircraftCard playback={playback} hex={selectedHex} style={styles.card} />
          ) : (
            <AltitudeLegend units={units} />
          )}
          <PlaybackNotice playback={playback} periods={hour.periods} style={styles.card} />
        </View>
      </View>
      <PlaybackControls
        playback={playback}
        hour={hour}
        style={isShort ? styles.sidePanel : commonStyles.contentColumn}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: 340, justifyContent: 'center' },
  mapFrame: {
    flex: 1,
    marginHorizontal: 4,
    borderWidth: 2,
    borderRadius: SIZES.cardRadius,
    borderColor: COLORS.playback,
    overflow: 'hidden'
  },
  overlay: {
    flex: 1,
    padding: 10,
    paddingBottom: 24,
    justifyContent: 'space-between',
    pointerEvents: 'box-none'
  },
  card: { ...commonStyles.floating, maxWidth: 400 }
})
