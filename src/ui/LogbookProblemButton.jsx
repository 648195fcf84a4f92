import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useSession } from '../session'
import { showToast } from '../store/status'
import { AppButton } from './AppButton'

/** The button that resolves `problem`, a `logbookProblem` of the services. */
export function LogbookProblemButton({ problem, mode }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const session = useSession()

  async function startNewLogbook() {
    const message = await session.archiveLogbook().then(
      (fileName) => t('common.logbookProblem.archived', { fileName }),
      () => t('common.logbookProblem.archiveFailed')
    )
    dispatch(showToast({ message }))
  }

  if (problem === 'unavailable') {
    return (
      <AppButton
        mode={mode}
        label={t('common.tryAgain')}
        onPress={() => session.runWhileClosed()}
      />
    )
  }
  return (
    <AppButton mode={mode} label={t('common.logbookProblem.startNew')} onPress={startNewLogbook} />
  )
}
