import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MISSING_VALUE, useFormatters } from '../../../i18n'
import { selectActiveReceivers } from '../../../store/receivers'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { SECOND_MS } from '../../../tools/time'
import { AppText, ListCard, StatusDot, useLayout, useNowMs, ValueText } from '../../../ui'

const BAR_COUNT = 12
const MIN_RSSI_DBFS = -36
const RECENT_MAX_AGE_MS = 10 * SECOND_MS

const SignalBars = memo(function SignalBars({ filledBarCount }) {
  return (
    <View style={styles.bars}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View key={index} style={[styles.bar, index < filledBarCount && styles.filledBar]} />
      ))}
    </View>
  )
})

function getFilledBarCount(rssi) {
  return rssi === null ? 0 : Math.max(1, Math.round(BAR_COUNT * (1 - rssi / MIN_RSSI_DBFS)))
}

export function SignalList({ signals }) {
  const { t } = useTranslation()
  const { formatAge, formatNumber } = useFormatters()
  const { hasLargeText } = useLayout()
  const receivers = useSelector(selectActiveReceivers)
  const nowMs = useNowMs()

  return (
    <ListCard tone="raised" dividerInset={SIZES.margin}>
      {signals.map(({ receiverId, rssi, seenAt }) => (
        <View key={receiverId} accessible style={styles.row}>
          <StatusDot
            color={nowMs - seenAt <= RECENT_MAX_AGE_MS ? COLORS.success : COLORS.warning}
          />
          <View style={[commonStyles.wrappingRow, commonStyles.fill]}>
            <AppText variant="label" style={commonStyles.shrink}>
              {receivers.find(({ id }) => id === receiverId)?.name ?? t('common.removedReceiver')}
            </AppText>
            <AppText variant="caption">{formatAge(nowMs - seenAt)}</AppText>
          </View>
          {!hasLargeText && <SignalBars filledBarCount={getFilledBarCount(rssi)} />}
          <ValueText
            variant="label"
            text={rssi === null ? MISSING_VALUE : formatNumber(rssi, 1)}
            unit={rssi === null ? null : t('live.sheet.signalUnit')}
            style={styles.level}
          />
        </View>
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8
  },
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 5, height: 14, borderRadius: 1.5, backgroundColor: COLORS.floatingBorder },
  filledBar: { backgroundColor: COLORS.textSecondary },
  level: { minWidth: 70, textAlign: 'right' }
})
