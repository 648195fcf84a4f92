import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import {
  selectAircraftCount,
  selectFilterReceiver,
  selectPositionedCount
} from '../../../store/traffic'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Chip, useVisibleSelector } from '../../../ui'
import { LiveFilterDialog } from '../../components/LiveFilterDialog'

/** The receiver filter and the aircraft counts. */
export function TrafficSummary() {
  const { t } = useTranslation()
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const filterReceiver = useSelector(selectFilterReceiver)
  const aircraftCount = useVisibleSelector(selectAircraftCount)
  const positionedCount = useVisibleSelector(selectPositionedCount)
  const filterName = filterReceiver?.name ?? t('common.allReceivers')

  return (
    <View style={styles.summary}>
      <Chip
        icon="access-point"
        label={filterName}
        aria-label={t('live.filter.label', { name: filterName })}
        isSelected={filterReceiver !== null}
        hasMenu
        onPress={() => setIsFilterOpen(true)}
      />
      <AppText color={COLORS.textMuted}>
        {t('live.traffic.summary', {
          total: t('common.aircraftCount', { count: aircraftCount }),
          count: positionedCount
        })}
      </AppText>
      {isFilterOpen && <LiveFilterDialog onDismiss={() => setIsFilterOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: SIZES.margin,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12
  }
})
