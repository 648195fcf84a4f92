import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { COLORS } from '../styles/tokens'
import { getDistanceNm } from '../tools/geo'
import { AppText } from './AppText'
import { Silhouette } from './Silhouette'

function getFlownFraction({ origin, destination }, position) {
  if (!position || position.lat === null) return 0.5
  const flownNm = getDistanceNm(origin, position)
  return flownNm / (flownNm + getDistanceNm(position, destination))
}

/**
 * Origin and destination, with an aircraft at the fraction of the route that `position` has flown.
 */
export function RouteLine({ route, position }) {
  const { t } = useTranslation()
  const { origin, destination } = route
  const flownFraction = getFlownFraction(route, position)
  const label = t('common.route', {
    origin: origin.city ?? origin.code,
    destination: destination.city ?? destination.code
  })
  return (
    <View accessible aria-label={label}>
      <View style={styles.row}>
        <AppText variant="title">{origin.code}</AppText>
        <View style={styles.line}>
          <View style={[styles.flown, { flex: flownFraction }]} />
          <Silhouette name="narrowbody" color={COLORS.text} size={20} trackDeg={90} />
          <View style={[styles.remaining, { flex: 1 - flownFraction }]} />
        </View>
        <AppText variant="title">{destination.code}</AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" numberOfLines={1} style={styles.city}>
          {origin.city}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={[styles.city, styles.destinationCity]}>
          {destination.city}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  flown: { height: 2, borderRadius: 1, backgroundColor: COLORS.text },
  remaining: { height: 2, borderRadius: 1, backgroundColor: COLORS.chipBorder },
  city: { flex: 1 },
  destinationCity: { textAlign: 'right' }
})
