import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsDemo } from '../../store/settings'
import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import { LogbookGate, Screen, TabHeader, useLayout } from '../../ui'
import { LogbookQueryError } from '../components/LogbookQueryError'
import { LoggedReceiverFilter } from '../components/LoggedReceiverFilter'
import { DEFAULT_RANGE, RangePicker } from '../components/RangePicker'
import { EmptyReport } from './components/EmptyReport'
import { ReportContent, TWO_COLUMN_MIN_WIDTH } from './components/ReportContent'
import { useReport } from './useReport'

export function ReportsScreen() {
  // Demo mode has its own receivers, so the key resets the filters when the mode changes.
  return <FilteredReport key={useSelector(selectIsDemo) ? 'demo' : 'real'} />
}

function FilteredReport() {
  const { t } = useTranslation()
  const { width, hasLargeText } = useLayout()
  const [range, setRange] = useState(DEFAULT_RANGE)
  const [receiverId, setReceiverId] = useState(null)
  const { data: report, error, reload } = useReport(range, receiverId)
  const hasFiltersInHeader = width >= TWO_COLUMN_MIN_WIDTH

  const filters = (
    <View
      style={[
        hasLargeText && !hasFiltersInHeader ? commonStyles.wrappingRow : commonStyles.row,
        hasFiltersInHeader ? styles.headerFilters : styles.filters
      ]}
    >
      <RangePicker
        range={range}
        onChange={setRange}
        style={[styles.rangePicker, hasLargeText && styles.largeRangePicker]}
      />
      <LoggedReceiverFilter receiverId={receiverId} onChange={setReceiverId} />
    </View>
  )

  function renderBody() {
    if (error) return <LogbookQueryError onRetry={reload} />
    if (report?.flightCount !== 0) return <ReportContent report={report} />
    return (
      <EmptyReport
        report={report}
        onShowAllTime={() => setRange('all')}
        onShowAllReceivers={() => setReceiverId(null)}
      />
    )
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Reports')}>{hasFiltersInHeader && filters}</TabHeader>
      {!hasFiltersInHeader && filters}
      <LogbookGate>{renderBody()}</LogbookGate>
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SIZES.margin, paddingBottom: 4 },
  headerFilters: { width: 420, marginRight: 8 },
  rangePicker: { flexGrow: 1, flexBasis: 192 },
  largeRangePicker: { flexBasis: 240 }
})
