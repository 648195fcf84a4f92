import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import { LogbookGate, Screen, SegmentedControl, StackHeader } from '../../ui'
import { RecentAlerts } from './components/RecentAlerts'
import { RuleList } from './components/RuleList'

const VIEWS = ['rules', 'recent']

/** The optional route parameter `view` is one of `VIEWS`. */
export function AlertsScreen({ navigation, route }) {
  const { t } = useTranslation()
  const view = route.params?.view ?? 'rules'
  const showView = (nextView) => navigation.setParams({ view: nextView })

  return (
    <Screen>
      <StackHeader title={t('common.alerts')} />
      <View style={[commonStyles.contentColumn, styles.views]}>
        <SegmentedControl
          label={t('alerts.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`alerts.views.${value}`) }))}
          value={view}
          onChange={showView}
        />
      </View>
      {view === 'rules' ? (
        <RuleList onEdit={(ruleId) => navigation.navigate('AlertEdit', { ruleId })} />
      ) : (
        <LogbookGate>
          <RecentAlerts onShowRules={() => showView('rules')} />
        </LogbookGate>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SIZES.margin, paddingBottom: 4 }
})
