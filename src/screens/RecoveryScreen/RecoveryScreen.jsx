import { useTranslation } from 'react-i18next'

import { COLORS } from '../../styles/tokens'
import { AppButton, EmptyState, Screen } from '../../ui'

export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        color={COLORS.danger}
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <AppButton
          icon="refresh"
          label={t('common.recovery.restart')}
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  )
}
