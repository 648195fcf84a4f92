import { useTranslation } from 'react-i18next'

import { useServices } from '../../../session'
import { AppButton, Notice, ProgressDialog } from '../../../ui'
import { useRestore } from '../useRestore'
import { ActionCard } from './ActionCard'
import { RestoreDialog } from './RestoreDialog'

export function RestoreCard() {
  const { t } = useTranslation()
  const { logbookProblem } = useServices()
  const { state, chooseFile, confirmRestore, dismissRestore } = useRestore()
  const { step, backup, problem, fraction = null } = state

  return (
    <ActionCard
      icon="backup-restore"
      title={t('settings.backup.restore.title')}
      message={t('settings.backup.restore.message')}
    >
      {step === 'failed' && (
        <Notice
          tone="danger"
          icon="file-alert-outline"
          title={t(`settings.backup.problems.${problem}.title`)}
          message={t(`settings.backup.problems.${problem}.message`)}
        />
      )}
      {step === 'done' && !logbookProblem && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('settings.backup.restore.doneTitle')}
          message={t('common.flightCount', { count: backup.flightCount })}
        />
      )}
      <AppButton mode="tonal" label={t('settings.backup.restore.button')} onPress={chooseFile} />
      {(step === 'checking' || step === 'replacing') && (
        <ProgressDialog title={t(`settings.backup.restore.${step}`)} fraction={fraction} />
      )}
      {step === 'confirming' && (
        <RestoreDialog backup={backup} onConfirm={confirmRestore} onDismiss={dismissRestore} />
      )}
    </ActionCard>
  )
}
