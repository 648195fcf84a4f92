import { lightFormat } from 'date-fns/lightFormat'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { exportLogbookCsv } from '../../logbook'
import { usePlatform, useServices } from '../../session'
import { selectActiveReceivers } from '../../store/receivers'
import { selectUnits } from '../../store/settings'
import { showToast } from '../../store/status'

/** Writes the open logbook as CSV and shares it. `fraction` is null unless it is being written. */
export function useCsvExport() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock, files } = usePlatform()
  const { logbook, isDemo } = useServices()
  const units = useSelector(selectUnits)
  const receivers = useSelector(selectActiveReceivers)
  const abortControllerRef = useRef(null)
  const [fraction, setFraction] = useState(null)

  /** Resolves to the complete file, or to null when there are no flights or `signal` aborted. */
  async function writeFile(signal) {
    if ((await logbook.getStorageInfo()).flightCount === 0) {
      dispatch(showToast({ message: t('settings.export.empty') }))
      return null
    }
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
      signal
    })
    return kind === 'ok' ? file : null
  }

  async function startExport() {
    if (abortControllerRef.current) return
    abortControllerRef.current = new AbortController()
    try {
      const file = await writeFile(abortControllerRef.current.signal).finally(() => {
        abortControllerRef.current = null
        setFraction(null)
      })
      await file?.share('text/csv')
    } catch {
      dispatch(showToast({ message: t('settings.export.failed') }))
    }
  }

  return { fraction, startExport, cancelExport: () => abortControllerRef.current?.abort() }
}
