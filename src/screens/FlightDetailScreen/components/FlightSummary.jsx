import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { useServices } from '../../../session'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Card, StatGrid } from '../../../ui'
import { SightingBadges } from '../../components/SightingBadges'
import { findSighting, hasBriefEmergency } from '../../components/sightingKinds'
import { useReceiverNames } from '../../components/useReceiverNames'

const IDENTIFIER_PROPS = { variant: 'callsign', selectable: true }

export function FlightSummary({ flight, airframe }) {
  const { t } = useTranslation()
  const { reference } = useServices()
  const { formatDuration, formatMeasurement, formatNumber, formatTime } = useFormatters()
  const { getReceiverName } = useReceiverNames()
  const { hex, typeCode, sightings } = flight
  const emergency = findSighting(sightings, 'emergency')

  const createStat = (key, props) => ({ label: t(`history.flight.${key}`), ...props })
  const measurementStats = [
    createStat('closest', formatMeasurement('distance', flight.minDistNm)),
    createStat('maxAltitude', formatMeasurement('altitude', flight.maxAltFt)),
    createStat('minAltitude', formatMeasurement('altitude', flight.minAltFt)),
    createStat('maxSpeed', formatMeasurement('speed', flight.maxGsKt)),
    createStat('duration', { text: formatDuration(flight.lastSeenAt - flight.firstSeenAt) }),
    createStat('flightCount', { text: airframe && formatNumber(airframe.flightCount) })
  ]
  const identityStats = [
    createStat('registration', { text: flight.registration, ...IDENTIFIER_PROPS }),
    createStat('hex', { text: hex.toUpperCase(), ...IDENTIFIER_PROPS }),
    createStat('type', { text: reference.getTypeShortName(typeCode) ?? typeCode }),
    createStat('country', { text: reference.getCountry(hex) }),
    createStat('operator', { text: flight.operator, columnSpan: 2 }),
    createStat('heardBy', {
      text: flight.receiverIds.map(getReceiverName).join(', '),
      columnSpan: 3
    })
  ]

  return (
    <Card style={styles.card}>
      {sightings.length > 0 && <SightingBadges sightings={sightings} />}
      {emergency && (
        <AppText color={COLORS.warning}>
          {t('history.flight.squawk', { squawk: emergency.value, time: formatTime(emergency.at) })}
          {hasBriefEmergency(sightings) && ` ${t('history.briefEmergency')}`}
        </AppText>
      )}
      <StatGrid stats={measurementStats} />
      <View style={commonStyles.divider} />
      <StatGrid stats={identityStats} />
      {flight.state === 'open' && <AppText variant="caption">{t('history.flight.open')}</AppText>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 12 }
})
