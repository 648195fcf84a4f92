import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { usePlatform, useServices, useSession } from '../../../session'
import { selectSettings, updateSettings } from '../../../store/settings'
import { showToast } from '../../../store/status'
import { DAY_MS } from '../../../tools/time'
import { AppText, ConfirmDialog, ListRow, OptionDialog } from '../../../ui'

const YEAR_DAYS = 365
const RETENTION_OPTIONS = [null, 2 * YEAR_DAYS, YEAR_DAYS, 90, 30, 7]

function formatRetention(retentionDays, t) {
  if (retentionDays === null) return t('settings.retention.forever')
  return retentionDays % YEAR_DAYS === 0
    ? t('settings.retention.years', { count: retentionDays / YEAR_DAYS })
    : t('settings.retention.days', { count: retentionDays })
}

/** `flightCount` is `null` when the logbook cannot be read. */
function RetentionConfirmDialog({ retentionDays, flightCount, isDemo, ...dialogProps }) {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      title={t('settings.retention.confirmTitle', { duration: formatRetention(retentionDays, t) })}
      message={
        flightCount === null
          ? t('settings.retention.unknownConsequence')
          : t('settings.retention.consequence', { count: flightCount })
      }
      confirmLabel={t('settings.retention.confirm', { count: flightCount ?? 0 })}
      isDestructive={flightCount !== 0}
      {...dialogProps}
    >
      {isDemo && <AppText variant="caption">{t('settings.retention.demoConsequence')}</AppText>}
    </ConfirmDialog>
  )
}

export function RetentionRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const session = useSession()
  const { logbook } = useServices()
  const settings = useSelector(selectSettings)
  const [isChoosing, setIsChoosing] = useState(false)
  const [pendingLimit, setPendingLimit] = useState(null)

  async function handleSelect(retentionDays) {
    setIsChoosing(false)
    if ((retentionDays ?? Infinity) >= (settings.retentionDays ?? Infinity)) {
      dispatch(updateSettings({ retentionDays }))
      return
    }
    // The limit persists after demo mode, so the count is always that of the real logbook.
    const cutoffMs = clock.getNowMs() - retentionDays * DAY_MS
    const flightCount = await session
      .readRealLogbook((realLogbook) => realLogbook.countFlightsBefore(cutoffMs))
      .catch(() => null)
    setPendingLimit({ retentionDays, flightCount })
  }

  function handleConfirm() {
    const { retentionDays } = pendingLimit
    setPendingLimit(null)
    dispatch(updateSettings({ retentionDays }))
    logbook
      ?.applyRetention({ retentionDays, force: true })
      .catch(() => dispatch(showToast({ message: t('settings.retention.failed') })))
  }

  return (
    <>
      <ListRow
        icon="history"
        title={t('settings.retention.title')}
        description={formatRetention(settings.retentionDays, t)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionDialog
          title={t('settings.retention.title')}
          message={t('settings.retention.message')}
          options={RETENTION_OPTIONS.map((value) => ({ value, label: formatRetention(value, t) }))}
          value={settings.retentionDays}
          onSelect={handleSelect}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
      {pendingLimit && (
        <RetentionConfirmDialog
          {...pendingLimit}
          isDemo={settings.demo}
          onConfirm={handleConfirm}
          onDismiss={() => setPendingLimit(null)}
        />
      )}
    </>
  )
}
