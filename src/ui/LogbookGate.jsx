import { useTranslation } from 'react-i18next'

import { useServices } from '../session'
import { COLORS } from '../styles/tokens'
import { EmptyState } from './EmptyState'
import { LogbookProblemButton } from './LogbookProblemButton'

/** Mounts `children` while a logbook is open, and otherwise says why there is none. */
export function LogbookGate({ children }) {
  const { t } = useTranslation()
  const { logbook, logbookProblem } = useServices()
  if (logbook) return children
  if (!logbookProblem) return null
  return (
    <EmptyState
      icon="database-alert-outline"
      color={COLORS.danger}
      title={t(`common.logbookProblem.${logbookProblem}.title`)}
      message={t(`common.logbookProblem.${logbookProblem}.message`)}
    >
      <LogbookProblemButton problem={logbookProblem} />
    </EmptyState>
  )
}
