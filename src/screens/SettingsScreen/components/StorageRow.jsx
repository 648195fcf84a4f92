import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsDemo } from '../../../store/settings'
import { ListRow, useStorageSummary } from '../../../ui'

export function StorageRow() {
  const { t } = useTranslation()
  const isDemo = useSelector(selectIsDemo)
  const summary = useStorageSummary()
  return (
    <ListRow
      accessible
      icon="database-outline"
      title={t(isDemo ? 'settings.storage.demoTitle' : 'settings.storage.title')}
      description={summary}
    />
  )
}
