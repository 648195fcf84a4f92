import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { createBackup } from '../../../logbook'
import { usePlatform, useServices } from '../../../session'
import { selectBackupSettings } from '../../../store'
import { AppButton, Notice, ProgressDialog, useStorageSummary } from '../../../ui'
import { ActionCard } from './ActionCard'

export function CreateBackupCard() {
  const { t } = useTranslation()
  const store = useStore()
  const { clock, database, files } = usePlatform()
  const { logbook, isDemo } = useServices()
  const storageSummary = useStorageSummary()
  const [fraction, setFraction] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)

  async function handleCreate() {
    const settings = selectBackupSettings(store.getState())
    setHasFailed(false)
    setFraction(0)
    try {
      await createBackup({ database, files, clock, logbook, settings, onProgress: setFraction })
    } catch {
      setHasFailed(true)
    }
    setFraction(null)
  }

  return (
    <ActionCard
      icon="tray-arrow-up"
      title={t('settings.backup.create.title')}
      subtitle={storageSummary}
      message={t('settings.backup.create.message')}
    >
      {hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('settings.backup.create.failedTitle')}
          message={t('settings.backup.create.failedMessage')}
        />
      )}
      <AppButton
        label={t(isDemo ? 'settings.backup.create.demoButton' : 'settings.backup.create.button')}
        disabled={!logbook}
        onPress={handleCreate}
      />
      {fraction !== null && (
        <ProgressDialog title={t('settings.backup.create.progress')} fraction={fraction} />
      )}
    </ActionCard>
  )
}
