import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAircraftName, useFormatters } from '../../../i18n'
import { getPlaybackStartMs } from '../../../playback'
import { commonStyles } from '../../../styles/commonStyles'
import { applyOpacity, COLORS, getAltitudeColor } from '../../../styles/tokens'
import { AppText, Card, Icon, Silhouette, Touchable, useLayout, ValueText } from '../../../ui'
import { SightingBadges } from '../../components/SightingBadges'
import { findSighting, hasBriefEmergency } from '../../components/sightingKinds'
import { useAircraftDescription } from '../../components/useAircraftDescription'
import { describeKeyValue } from '../describeKeyValue'

const TILE_SIZE = 56
const TILE_MARGIN = 12

function getSilhouetteColor({ flight, sightings }) {
  if (findSighting(sightings, 'emergency')) return COLORS.danger
  return findSighting(sightings, 'lowPass') ? COLORS.lowPass : getAltitudeColor(flight.minAltFt)
}

/** The card opens the flight. Its tile is a sibling button that opens playback. */
export function SightingCard({ card, filterKind }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatters = useFormatters()
  const { hasLargeText } = useLayout()
  const { at, flight, sightings } = card
  const name = getAircraftName(flight)
  const description = useAircraftDescription(flight)
  const isEmergency = findSighting(sightings, 'emergency') !== null
  const { caption, ...value } = describeKeyValue({ flight, sightings, filterKind, t, formatters })

  return (
    <View style={styles.container}>
      <Card
        tone={isEmergency ? 'danger' : 'surface'}
        onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
        style={styles.card}
      >
        <View style={hasLargeText ? styles.stacked : styles.topLine}>
          <SightingBadges sightings={sightings} style={!hasLargeText && commonStyles.fill} />
          <AppText variant="caption">{formatters.formatTime(at)}</AppText>
        </View>
        <View style={hasLargeText ? styles.stacked : styles.mainLine}>
          <View style={!hasLargeText && commonStyles.fill}>
            <AppText variant="callsign" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" numberOfLines={hasLargeText ? 3 : 1}>
              {description}
            </AppText>
          </View>
          <View style={!hasLargeText && styles.keyValue}>
            <ValueText {...value} style={styles.value} />
            <AppText variant="caption">{caption}</AppText>
          </View>
        </View>
        {hasBriefEmergency(sightings) && (
          <AppText variant="caption" color={COLORS.warning}>
            {t('history.briefEmergency')}
          </AppText>
        )}
      </Card>
      <Touchable
        aria-label={t('history.playBackAircraft', { name })}
        onPress={() =>
          navigation.navigate('Playback', { atMs: getPlaybackStartMs(flight, at), hex: flight.hex })
        }
        style={[styles.tile, isEmergency && styles.emergencyTile]}
      >
        <Silhouette name={flight.silhouette} color={getSilhouetteColor(card)} size={38} />
        <Icon name="play-circle" size={16} color={COLORS.textSecondary} style={styles.playIcon} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  card: { minHeight: 88, paddingLeft: TILE_SIZE + 2 * TILE_MARGIN, paddingVertical: 12, gap: 4 },
  topLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  mainLine: { flexDirection: 'row', gap: 8 },
  stacked: { gap: 4 },
  name: { fontSize: 16, lineHeight: 24 },
  keyValue: { alignItems: 'flex-end' },
  value: { fontSize: 18, lineHeight: 24 },
  tile: {
    position: 'absolute',
    left: TILE_MARGIN,
    width: TILE_SIZE,
    height: 64,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.raised
  },
  emergencyTile: { backgroundColor: applyOpacity(COLORS.danger, 0.1) },
  playIcon: { position: 'absolute', right: 3, bottom: 3 }
})
