import { StyleSheet, View } from 'react-native'

import { getAircraftName, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { getAircraftColor } from '../../../styles/tokens'
import { getCompassPoint } from '../../../tools/geo'
import { AppText, Silhouette, Touchable, ValueText } from '../../../ui'

/** An aircraft with its distance and direction from Home, and a line of `detail`. */
export function NearbyAircraftRow({ aircraft, detail, onPress, style }) {
  const { formatMeasurement } = useFormatters()
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <Silhouette
        name={aircraft.silhouette}
        color={getAircraftColor(aircraft)}
        size={30}
        trackDeg={aircraft.trackDeg}
      />
      <View style={commonStyles.fill}>
        <AppText variant="callsign">{getAircraftName(aircraft)}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <View style={styles.position}>
        <ValueText {...formatMeasurement('distance', aircraft.distanceNm)} />
        <AppText variant="caption">{getCompassPoint(aircraft.bearingDeg)}</AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  position: { alignItems: 'flex-end' }
})
