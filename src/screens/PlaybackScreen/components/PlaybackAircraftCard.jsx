import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getAircraftName, joinParts, useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { getAircraftColor } from '../../../styles/tokens'
import { getDistanceNm } from '../../../tools/geo'
import { AppText, Card, Icon, Silhouette, ValueText } from '../../../ui'
import { useAircraftDescription } from '../../components/useAircraftDescription'
import { usePlaybackValue } from '../usePlayback'

/** The aircraft `hex` at the played time. A press opens its flight. */
export function PlaybackAircraftCard({ playback, hex, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAltitude, formatWithUnit } = useFormatters()
  const home = useSelector(selectHome)
  const aircraft = usePlaybackValue(playback, ({ frame }) =>
    frame.aircraft.find((entry) => entry.hex === hex)
  )
  const description = useAircraftDescription(aircraft ?? {})
  if (!aircraft) return null
  const name = getAircraftName(aircraft)

  return (
    <Card
      aria-label={t('playback.openFlight', { name })}
      onPress={() => navigation.navigate('FlightDetail', { flightId: aircraft.flightId })}
      style={[commonStyles.row, styles.card, style]}
    >
      <Silhouette name={aircraft.silhouette} color={getAircraftColor(aircraft)} size={32} />
      <View style={commonStyles.fill}>
        <AppText variant="callsign">{name}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      <View style={styles.values}>
        <ValueText variant="label" {...formatAltitude(aircraft)} />
        <AppText variant="caption">
          {joinParts(
            aircraft.gsKt !== null && formatWithUnit('speed', aircraft.gsKt),
            home && formatWithUnit('distance', getDistanceNm(home, aircraft))
          )}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: 10, paddingRight: 4 },
  values: { alignItems: 'flex-end' }
})
