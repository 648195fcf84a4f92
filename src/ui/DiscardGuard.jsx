import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from './ConfirmDialog'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/**
 * Requires confirmation before a back button or back gesture leaves a screen that `hasChanges`. To
 * leave without the dialog, as after saving, call `navigation.popTo` or `navigation.reset`.
 */
export function DiscardGuard({ hasChanges }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // An action without a source comes from outside the screen, as from a pressed notification.
    if (BACK_ACTION_TYPES.includes(action.type) || !action.source) setBlockedAction(action)
    else navigation.dispatch(action)
  })

  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  )
}
