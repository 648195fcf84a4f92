import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHome } from '../../store/settings'
import { selectAircraftCount, selectTrafficCondition } from '../../store/traffic'
import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import { EmptyState, Screen, TabHeader, useLayout, useVisibleSelector } from '../../ui'
import { SetHomeButton } from '../components/SetHomeButton'
import { CONDITION_ICONS, ConditionActions } from '../components/TrafficCondition/ConditionActions'
import { UnreachableNotice } from '../components/TrafficCondition/UnreachableNotice'
import { TrafficTable } from '../components/TrafficTable/TrafficTable'
import { TrafficSummary } from './components/TrafficSummary'

const selectHasAircraft = (state) => selectAircraftCount(state) > 0

export function TrafficScreen() {
  const { t } = useTranslation()
  const { isShort, isWide } = useLayout()
  const home = useSelector(selectHome)
  const condition = useVisibleSelector(selectTrafficCondition)
  const hasAircraft = useVisibleSelector(selectHasAircraft)
  const isUnreachable = condition === 'unreachable'

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Traffic')}>{isShort && <TrafficSummary />}</TabHeader>
      <View style={[commonStyles.fill, commonStyles.contentColumn]}>
        {!isShort && <TrafficSummary />}
        {isUnreachable && <UnreachableNotice style={styles.notice} />}
        {hasAircraft && !home && !isUnreachable && <SetHomeButton style={styles.notice} />}
        {hasAircraft && <TrafficTable showsNames={isWide} />}
        {!hasAircraft && !isUnreachable && (
          <EmptyState
            icon={CONDITION_ICONS[condition]}
            title={t(`live.condition.${condition}.title`)}
            message={t(`live.condition.${condition}.message`)}
          >
            <ConditionActions condition={condition} />
          </EmptyState>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SIZES.margin }
})
