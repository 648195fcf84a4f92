import { useNavigation } from '@react-navigation/native'
import { least } from 'd3-array'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { getAircraftName, useFormatters } from '../../../i18n'
import { getPlaybackStartMs, sampleTrack } from '../../../playback'
import { selectHome } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { getDistanceNm } from '../../../tools/geo'
import {
  AltitudeLegend,
  IconButton,
  MapView,
  ScreenContent,
  useIsVisible,
  useLayout
} from '../../../ui'
import { AltitudeCard } from './AltitudeCard'

const MAP_HEIGHT_FRACTION = 0.31
const LEGEND_INSET = 28

/** The scrubber starts at the latest point of an open flight, else at the one nearest to Home. */
function findInitialPoint(flight, track, home) {
  if (flight.state === 'open' || !home) return track[track.length - 1]
  return least(track, (point) => getDistanceNm(home, point))
}

/** The map of a non-empty `track`, above or beside its altitude chart and the `children` cards. */
export function TrackView({ flight, track, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { height, isWide, isShort } = useLayout()
  const { units, languageTag } = useFormatters()
  const home = useSelector(selectHome)
  const [scrubbedMs, setScrubbedMs] = useState(null)
  const initialPoint = useMemo(() => findInitialPoint(flight, track, home), [flight, track, home])

  const name = getAircraftName(flight)
  const timeMs = Math.max(
    track[0].t,
    Math.min(scrubbedMs ?? initialPoint.t, track[track.length - 1].t)
  )
  const sample = sampleTrack(track, timeMs)
  const bottomInset = isWide ? insets.bottom : 0

  return (
    <View style={[commonStyles.fill, isWide && styles.sideBySide]}>
      <View style={isWide ? commonStyles.fill : { height: height * MAP_HEIGHT_FRACTION }}>
        <MapView
          style={StyleSheet.absoluteFill}
          accessibilityLabel={t('history.flight.mapLabel', { name })}
          isVisible={useIsVisible()}
          home={home}
          units={units}
          languageTag={languageTag}
          insets={{ top: LEGEND_INSET, bottom: bottomInset }}
          track={track}
          trackMarker={{ ...sample, silhouette: flight.silhouette }}
        />
        <AltitudeLegend units={units} style={styles.legend} />
        <IconButton
          mode="floating"
          icon="motion-play-outline"
          label={t('history.playBackAircraft', { name })}
          onPress={() =>
            navigation.navigate('Playback', {
              atMs: getPlaybackStartMs(flight, timeMs),
              hex: flight.hex
            })
          }
          style={[styles.playback, { bottom: bottomInset + 10 }]}
        />
      </View>
      <View style={isWide && !isShort ? styles.sidePanel : commonStyles.fill}>
        <ScreenContent contentStyle={!isWide && styles.belowMap}>
          <AltitudeCard
            track={track}
            timeMs={timeMs}
            sample={sample}
            distanceNm={home && getDistanceNm(home, sample)}
            onScrub={setScrubbedMs}
          />
          {children}
        </ScreenContent>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: 420, maxWidth: '56%' },
  belowMap: { paddingTop: 12 },
  legend: { position: 'absolute', top: 10, right: SIZES.margin, pointerEvents: 'none' },
  playback: { position: 'absolute', right: SIZES.margin }
})
