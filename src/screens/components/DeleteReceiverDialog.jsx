import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteReceiver } from '../../store/receivers'
import { ConfirmDialog } from '../../ui'

export function DeleteReceiverDialog({ receiver, onDeleted, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function confirmDeletion() {
    onDismiss()
    dispatch(deleteReceiver(receiver.id))
    onDeleted?.()
  }

  return (
    <ConfirmDialog
      title={t('receivers.delete.title', { name: receiver.name })}
      message={t('receivers.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  )
}
