import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { getAircraftName, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { getAltitudeColor, SIZES } from '../../../styles/tokens'
import { AppText, Silhouette, Touchable } from '../../../ui'
import { useAircraftDescription } from '../../components/useAircraftDescription'

/** One member of an expanded `NewAirframesCard`. */
export function NewAirframeRow({ card: { at, flight } }) {
  const navigation = useNavigation()
  const { formatTime } = useFormatters()
  const description = useAircraftDescription(flight)

  return (
    <Touchable
      onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
      style={styles.row}
    >
      <Silhouette name={flight.silhouette} color={getAltitudeColor(flight.minAltFt)} />
      <View style={commonStyles.fill}>
        <View style={[commonStyles.wrappingRow, styles.nameLine]}>
          <AppText variant="callsign">{flight.registration ?? getAircraftName(flight)}</AppText>
          <AppText variant="caption">{formatTime(at)}</AppText>
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {description}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingLeft: 26,
    paddingRight: SIZES.margin,

    flexDirection: 'row',
    alignItems: 'center',
    gap: 26
  },
  nameLine: { justifyContent: 'space-between' }
})
