import { useTranslation } from 'react-i18next'

import { COLORS } from '../../styles/tokens'
import { AppButton, EmptyState } from '../../ui'

export function LogbookQueryError({ onRetry }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="database-alert-outline"
      color={COLORS.danger}
      title={t('history.queryError.title')}
      message={t('history.queryError.message')}
    >
      <AppButton label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  )
}
