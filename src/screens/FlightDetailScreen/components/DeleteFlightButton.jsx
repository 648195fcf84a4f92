import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getAircraftName } from '../../../i18n'
import { useServices } from '../../../session'
import { showToast } from '../../../store/status'
import { ConfirmDialog, IconButton } from '../../../ui'

export function DeleteFlightButton({ flight }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { pipeline } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const messageKey = flight.state === 'open' ? 'openMessage' : 'message'

  async function deleteFlight() {
    setIsConfirming(false)
    try {
      await pipeline.deleteFlight(flight.id)
    } catch {
      dispatch(showToast({ message: t('history.flight.delete.failed') }))
      return
    }
    dispatch(showToast({ message: t('history.flight.delete.done') }))
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('history.flight.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('history.flight.delete.title')}
          message={t(`history.flight.delete.${messageKey}`, { name: getAircraftName(flight) })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteFlight}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
