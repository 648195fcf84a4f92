import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../i18n'
import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import { AppButton, EmptyState, LogbookGate, Screen, TabHeader } from '../../ui'
import { EmptyLogbookActions } from '../components/EmptyLogbookActions'
import { LogbookQueryError } from '../components/LogbookQueryError'
import { LoggedReceiverFilter } from '../components/LoggedReceiverFilter'
import { DEFAULT_RANGE, RangePicker } from '../components/RangePicker'
import { ReportContent } from './components/ReportContent'
import { describeLoggedTime } from './describeLoggedTime'
import { useReport } from './useReport'

export function ReportsScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Reports')} />
      <LogbookGate>
        <FilteredReport />
      </LogbookGate>
    </Screen>
  )
}

function FilteredReport() {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const [range, setRange] = useState(DEFAULT_RANGE)
  const [receiverId, setReceiverId] = useState(null)
  const { data: report, error, reload } = useReport(range, receiverId)

  function renderBody() {
    if (error) return <LogbookQueryError onRetry={reload} />
    if (!report || report.flightCount > 0) return <ReportContent report={report} />
    if (report.isLogbookEmpty) {
      return (
        <EmptyState
          icon="chart-box-outline"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        >
          <EmptyLogbookActions />
        </EmptyState>
      )
    }
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('reports.emptyRange.title')}
        message={t('reports.emptyRange.message', {
          loggedTime: describeLoggedTime(report, t, formatters)
        })}
      >
        {report.range !== 'all' && (
          <AppButton
            mode="tonal"
            label={t('reports.emptyRange.showAllTime')}
            onPress={() => setRange('all')}
          />
        )}
        {report.receiverId !== null && (
          <AppButton
            mode="tonal"
            label={t('reports.emptyRange.showAllReceivers')}
            onPress={() => setReceiverId(null)}
          />
        )}
      </EmptyState>
    )
  }

  return (
    <>
      <View style={[commonStyles.wrappingRow, styles.filters]}>
        <RangePicker range={range} onChange={setRange} style={styles.rangePicker} />
        <LoggedReceiverFilter receiverId={receiverId} onChange={setReceiverId} />
      </View>
      {renderBody()}
    </>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SIZES.margin, paddingBottom: 4 },
  rangePicker: { flexGrow: 1, maxWidth: 400 }
})
