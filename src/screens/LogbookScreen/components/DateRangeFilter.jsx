import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { Chip } from '../../../ui'
import { describeDateRange } from '../dateRanges'
import { DateRangeDialog } from './DateRangeDialog'

export function DateRangeFilter({ range: { fromMs, toMs }, onChange }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const [isOpen, setIsOpen] = useState(false)
  const label = describeDateRange({ fromMs, toMs }, t, formatters)

  function applyRange(range) {
    setIsOpen(false)
    onChange(range)
  }

  return (
    <>
      <Chip
        icon="calendar-range"
        label={label}
        aria-label={t('history.dates.label', { range: label })}
        hasMenu
        isSelected={fromMs !== null || toMs !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeDialog
          initialRange={{ fromMs, toMs }}
          onApply={applyRange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
