import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { selectAircraftCount } from '../../../store/traffic'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, useLayout, useVisibleSelector } from '../../../ui'
import { TrafficTable } from '../../components/TrafficTable/TrafficTable'

function PaneTitle() {
  const { t } = useTranslation()
  const aircraftCount = useVisibleSelector(selectAircraftCount)
  return (
    <View style={styles.title}>
      <AppText variant="title" role="heading">
        {t('common.tabs.Traffic')}
      </AppText>
      <AppText color={COLORS.textMuted}>
        {t('common.aircraftCount', { count: aircraftCount })}
      </AppText>
    </View>
  )
}

export function TrafficPane({ isBesideMap, style }) {
  const insets = useSafeAreaInsets()
  const { isShort } = useLayout()
  const padding = { paddingTop: isBesideMap ? insets.top : 0, paddingRight: insets.right }
  return (
    <View style={[styles.pane, padding, style]}>
      {isBesideMap && !isShort && <PaneTitle />}
      <TrafficTable />
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { backgroundColor: COLORS.background },
  title: {
    minHeight: SIZES.header,
    paddingHorizontal: SIZES.margin,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between'
  }
})
