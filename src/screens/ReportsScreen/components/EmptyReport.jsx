import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { AppButton, EmptyState } from '../../../ui'
import { EmptyLogbookActions } from '../../components/EmptyLogbookActions'
import { describeLoggedTime } from '../describeLoggedTime'

/** Says why `report` has no flights, and offers to fill the logbook or to widen the filters. */
export function EmptyReport({ report, onShowAllTime, onShowAllReceivers }) {
  const { t } = useTranslation()
  const formatters = useFormatters()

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
          onPress={onShowAllTime}
        />
      )}
      {report.receiverId !== null && (
        <AppButton
          mode="tonal"
          label={t('reports.emptyRange.showAllReceivers')}
          onPress={onShowAllReceivers}
        />
      )}
    </EmptyState>
  )
}
