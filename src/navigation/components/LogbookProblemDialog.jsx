import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../session'
import { AppButton, AppDialog, LogbookProblemButton } from '../../ui'

/** Tells the user once per launch that the logbook cannot be opened. */
export function LogbookProblemDialog() {
  const { t } = useTranslation()
  const { logbookProblem } = useServices()
  const [isDismissed, setIsDismissed] = useState(false)
  if (!logbookProblem || isDismissed) return null

  const dismissDialog = () => setIsDismissed(true)
  return (
    <AppDialog
      title={t(`common.logbookProblem.${logbookProblem}.title`)}
      message={t(`common.logbookProblem.${logbookProblem}.message`)}
      onDismiss={dismissDialog}
      actions={
        <>
          <AppButton mode="text" label={t('common.notNow')} onPress={dismissDialog} />
          <LogbookProblemButton mode="text" problem={logbookProblem} />
        </>
      }
    />
  )
}
