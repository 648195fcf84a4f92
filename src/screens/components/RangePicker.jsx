import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '../../ui'

export const DEFAULT_RANGE = '7d'

const RANGES = ['24h', '7d', '30d', 'all']

/** Chooses the `range` of `logbook.getReport` and `logbook.getCoverage`. */
export function RangePicker({ range, onChange, style }) {
  const { t } = useTranslation()
  const options = RANGES.map((value) => ({
    value,
    label: t(`reports.range.${value}.short`),
    accessibilityLabel: t(`reports.range.${value}.long`)
  }))
  return (
    <SegmentedControl
      label={t('reports.range.label')}
      options={options}
      value={range}
      onChange={onChange}
      style={style}
    />
  )
}
