import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { getAircraftName, joinParts, useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { SIZES } from '../../../styles/tokens'
import { AppText, Card, Icon, ListCard, ListRow, useLayout, ValueText } from '../../../ui'

const RECORD_KINDS = [
  { kind: 'farthest', icon: 'arrow-expand', field: 'maxDistNm', quantity: 'distance' },
  { kind: 'closest', icon: 'crosshairs', field: 'minDistNm', quantity: 'distance' },
  { kind: 'highest', icon: 'arrow-collapse-up', field: 'maxAltFt', quantity: 'altitude' },
  { kind: 'fastest', icon: 'speedometer', field: 'maxGsKt', quantity: 'speed' }
]

function RecordRow({ kind, icon, field, quantity, flight }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDay, formatMeasurement } = useFormatters()
  const { hasLargeText } = useLayout()
  const hasHome = useSelector(selectHome) !== null
  const rowProps = { icon, title: t(`reports.records.${kind}`) }

  if (flight) {
    const value = <ValueText {...formatMeasurement(quantity, flight[field])} />
    return (
      <ListRow
        {...rowProps}
        description={joinParts(
          getAircraftName(flight),
          flight.typeCode,
          formatDay(flight.firstSeenAt)
        )}
        right={
          <>
            {!hasLargeText && value}
            <Icon name="chevron-right" style={styles.chevron} />
          </>
        }
        onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
      >
        {hasLargeText && value}
      </ListRow>
    )
  }
  if (quantity === 'distance' && !hasHome) {
    return (
      <ListRow
        {...rowProps}
        description={t('reports.records.needsHome')}
        onPress={() => navigation.navigate('HomeLocation')}
      />
    )
  }
  return <ListRow {...rowProps} description={t('reports.records.none')} />
}

export function RecordList({ records }) {
  const { t } = useTranslation()
  return (
    <Card style={styles.card}>
      <AppText variant="label" role="heading" style={styles.title}>
        {t('reports.records.title')}
      </AppText>
      <ListCard>
        {RECORD_KINDS.map((recordKind) => (
          <RecordRow key={recordKind.kind} {...recordKind} flight={records[recordKind.kind]} />
        ))}
      </ListCard>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  title: { paddingHorizontal: SIZES.margin, paddingTop: 12 },
  chevron: { marginLeft: -12 }
})
