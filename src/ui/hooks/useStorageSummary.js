import { useTranslation } from 'react-i18next'

import { joinParts, MISSING_VALUE, useFormatters } from '../../i18n'
import { useLogbookQuery } from './useLogbookQuery'

const loadStorageInfo = (logbook) => logbook.getStorageInfo()

/** The size of the open logbook as text, such as `1,204 flights · 3.1 MB`. */
export function useStorageSummary() {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const { data } = useLogbookQuery(loadStorageInfo)
  if (!data) return MISSING_VALUE
  return joinParts(
    t('common.flightCount', { count: data.flightCount }),
    formatFileSize(data.sizeBytes)
  )
}
