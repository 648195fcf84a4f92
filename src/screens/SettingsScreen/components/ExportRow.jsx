import { lightFormat } from 'date-fns/lightFormat'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { exportLogbookCsv } from '../../../logbook'
import { usePlatform, useServices } from '../../../session'
import { selectActiveReceivers } from '../../../store/receivers'
import { selectSettings } from '../../../store/settings'
import { showToast } from '../../../store/status'
import { ListRow, ProgressDialog } from '../../../ui'

export function ExportRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock, files } = usePlatform()
  const { logbook } = useServices()
  const { units, demo: isDemo } = useSelector(selectSettings)
  const receivers = useSelector(selectActiveReceivers)
  const abortControllerRef = useRef(null)
  const [fraction, setFraction] = useState(null)

  async function exportAndShare() {
    if ((await logbook.getStorageInfo()).flightCount === 0) {
      dispatch(showToast({ message: t('settings.export.empty') }))
      return
    }
    abortControllerRef.current = new AbortController()
    setFraction(0)
    const date = lightFormat(clock.getNowMs(), 'yyyy-MM-dd')
    const file = await files.createTextFile(
      `rooftop-radar-${isDemo ? 'demo-' : ''}logbook-${date}.csv`
    )
    const { kind } = await exportLogbookCsv({
      logbook,
      file,
      units,
      receiverNames: Object.fromEntries(receivers.map(({ id, name }) => [id, name])),
      removedReceiverName: t('common.removedReceiver'),
      onProgress: setFraction,
      signal: abortControllerRef.current.signal
    })
    setFraction(null)
    if (kind === 'ok') await file.share('text/csv')
  }

  function handleFailure() {
    setFraction(null)
    dispatch(showToast({ message: t('settings.export.failed') }))
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        title={t('settings.export.title')}
        description={t(isDemo ? 'settings.export.demoDescription' : 'settings.export.description')}
        disabled={!logbook}
        onPress={() => exportAndShare().catch(handleFailure)}
      />
      {fraction !== null && (
        <ProgressDialog
          title={t('settings.export.progress')}
          fraction={fraction}
          onCancel={() => abortControllerRef.current.abort()}
        />
      )}
    </>
  )
}
