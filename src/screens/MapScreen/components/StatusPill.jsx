import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { joinParts, useFormatters } from '../../../i18n'
import {
  selectAircraftCount,
  selectFilterReceiver,
  selectFilterStatus,
  selectOfflineReceivers
} from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import {
  AppText,
  Icon,
  RECEIVER_STATUS_COLORS,
  StatusDot,
  Touchable,
  useVisibleSelector
} from '../../../ui'
import { LiveFilterDialog } from '../../components/LiveFilterDialog'

function CountBadge() {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const count = useVisibleSelector(selectAircraftCount)
  return (
    <View accessible aria-label={t('common.aircraftCount', { count })} style={styles.badge}>
      <Icon name="airplane" size={16} />
      <AppText variant="label">{formatNumber(count)}</AppText>
    </View>
  )
}

/**
 * The receiver filter with its status, the names of receivers that are offline, and the aircraft
 * count.
 */
export function StatusPill() {
  const { t } = useTranslation()
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const filterReceiver = useSelector(selectFilterReceiver)
  const status = useVisibleSelector(selectFilterStatus)
  const offlineReceivers = useVisibleSelector(selectOfflineReceivers, shallowEqual)
  const filterName = filterReceiver?.name ?? t('common.allReceivers')
  const offlineText =
    status !== 'offline' &&
    offlineReceivers.length > 0 &&
    t('live.filter.offline', { names: offlineReceivers.map(({ name }) => name).join(', ') })

  return (
    <View style={[commonStyles.floating, styles.pill]}>
      <Touchable
        aria-label={joinParts(
          t('live.filter.label', { name: filterName }),
          t(`common.receiverStatus.${status}`),
          offlineText
        )}
        onPress={() => setIsFilterOpen(true)}
        style={styles.filter}
      >
        <StatusDot color={offlineText ? COLORS.warning : RECEIVER_STATUS_COLORS[status]} />
        <View style={styles.names}>
          <AppText variant="label" numberOfLines={1}>
            {filterName}
          </AppText>
          {offlineText && (
            <AppText variant="badge" color={COLORS.warning} numberOfLines={1}>
              {offlineText}
            </AppText>
          )}
        </View>
        <Icon name="menu-down" size={22} />
      </Touchable>
      <CountBadge />
      {isFilterOpen && <LiveFilterDialog onDismiss={() => setIsFilterOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    paddingRight: 7,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center'
  },
  filter: {
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    paddingLeft: 14,
    paddingRight: 2,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center'
  },
  names: { flexShrink: 1, marginLeft: 8 },
  badge: {
    height: 32,
    borderRadius: 16,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: COLORS.outline
  }
})
