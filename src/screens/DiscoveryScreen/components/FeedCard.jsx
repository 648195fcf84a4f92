import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { formatHostAndPort } from '../../../receivers'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Badge, Card, Icon, IconTile, useLayout } from '../../../ui'

/** A discovered feed. `onOpen` gets the route parameters of the receiver editor. */
export function FeedCard({ feed, addedReceiver, onOpen }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const { hasLargeText } = useLayout()
  const { feederName, lastOctet, address, aircraftCount } = feed
  const name = addedReceiver?.name ?? t('receivers.discovery.feedName', { feederName, lastOctet })
  const params = addedReceiver ? { receiverId: addedReceiver.id } : { draft: { name, ...address } }

  return (
    <Card onPress={() => onOpen(params)} style={styles.card}>
      {!hasLargeText && <IconTile icon="access-point" color={COLORS.success} />}
      <View style={styles.text}>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="value" style={commonStyles.shrink}>
            {name}
          </AppText>
          {addedReceiver && <Badge icon="check" label={t('receivers.discovery.added')} />}
        </View>
        <AppText variant="monoCaption">{formatHostAndPort(address)}</AppText>
        {hasLargeText && <AppText>{t('common.aircraftCount', { count: aircraftCount })}</AppText>}
      </View>
      {!hasLargeText && (
        <View style={styles.count}>
          <AppText variant="value">{formatNumber(aircraftCount)}</AppText>
          <AppText variant="caption">
            {t('receivers.discovery.aircraftUnit', { count: aircraftCount })}
          </AppText>
        </View>
      )}
      <Icon name="chevron-right" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 8 },
  text: { flex: 1, gap: 2 },
  count: { alignItems: 'flex-end' }
})
