import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { getDailyAverage, groupDays } from '../buckets'
import { labelDayGroups, labelHours } from '../periodLabels'
import { BarChart } from './BarChart'

/** The charts by hour of day and by day. `chartStyle` applies to each. */
export function ReportCharts({ report, chartStyle }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const dayGroups = groupDays(report.days)
  // The two days of the 24 h range are both partial, so their mean is no daily figure.
  const hasAverage = report.range !== '24h' && report.days.length > 1
  const dailyAverage = getDailyAverage(report.days)
  const average = formatters.formatNumber(dailyAverage, dailyAverage < 10 ? 1 : 0)

  return (
    <>
      <BarChart
        title={t('reports.hours.title')}
        busiestLabel={t('reports.hours.busiest')}
        buckets={labelHours(report.hours, t, formatters)}
        style={chartStyle}
      />
      <BarChart
        title={t(`reports.days.${dayGroups.unit}.title`)}
        busiestLabel={t(`reports.days.${dayGroups.unit}.busiest`)}
        note={hasAverage ? t('reports.days.average', { average }) : null}
        buckets={labelDayGroups(dayGroups, report.toMs, t, formatters)}
        style={chartStyle}
      />
    </>
  )
}
