import { useTranslation } from 'react-i18next'

import { COLORS } from '../styles/tokens'
import { AppButton } from './AppButton'
import { AppDialog } from './AppDialog'

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
  ...dialogProps
}) {
  const { t } = useTranslation()
  const actions = (
    <>
      <AppButton mode="text" label={cancelLabel ?? t('common.cancel')} onPress={onDismiss} />
      <AppButton
        mode="text"
        label={confirmLabel}
        color={isDestructive ? COLORS.danger : COLORS.primary}
        onPress={onConfirm}
      />
    </>
  )
  return <AppDialog actions={actions} onDismiss={onDismiss} {...dialogProps} />
}
