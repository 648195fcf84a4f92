import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAircraftName } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Card, EVENT_STYLES, Icon } from '../../../ui'

/** The flights of one day that are only a new airframe. */
export function NewAirframesCard({ group, onPress }) {
  const { t } = useTranslation()
  const { flightCount, sampleFlights, isExpanded = false } = group
  const names = sampleFlights
    .map((flight) => flight.registration ?? getAircraftName(flight))
    .join(', ')
  const otherCount = flightCount - sampleFlights.length

  return (
    <Card aria-expanded={isExpanded} onPress={onPress} style={styles.card}>
      <View style={styles.tile}>
        <Icon
          name={EVENT_STYLES.newAirframe.icon}
          color={EVENT_STYLES.newAirframe.color}
          size={20}
        />
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="value">
          {t('history.sightings.newAirframes', { count: flightCount })}
        </AppText>
        <AppText variant="caption">
          <AppText variant="monoCaption">{names}</AppText>
          {otherCount > 0 && ` ${t('history.sightings.andMore', { count: otherCount })}`}
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: 12,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  },
  tile: {
    width: 56,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.raised
  }
})
