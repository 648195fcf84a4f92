import { useTranslation } from 'react-i18next'

import { useServices } from '../../../session'
import { ListRow, ProgressDialog } from '../../../ui'
import { useCsvExport } from '../useCsvExport'

export function ExportRow() {
  const { t } = useTranslation()
  const { logbook, isDemo } = useServices()
  const { fraction, startExport, cancelExport } = useCsvExport()
  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        title={t('settings.export.title')}
        description={t(isDemo ? 'settings.export.demoDescription' : 'settings.export.description')}
        disabled={!logbook}
        onPress={startExport}
      />
      {fraction !== null && (
        <ProgressDialog
          title={t('settings.export.progress')}
          fraction={fraction}
          onCancel={cancelExport}
        />
      )}
    </>
  )
}
