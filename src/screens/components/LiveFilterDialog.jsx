import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectActiveReceivers } from '../../store/receivers'
import {
  getReceiverStatus,
  selectFilterReceiver,
  selectReceiverStatuses,
  setReceiverFilter
} from '../../store/traffic'
import { AppButton, Badge, OptionDialog, RECEIVER_STATUS_COLORS } from '../../ui'

/** Chooses the receiver filter of the Map and Traffic tabs, and leads to Receivers. */
export function LiveFilterDialog({ onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const receivers = useSelector(selectActiveReceivers)
  const statuses = useSelector(selectReceiverStatuses)
  const filterReceiver = useSelector(selectFilterReceiver)

  const receiverOptions = receivers.map((receiver) => {
    const status = getReceiverStatus(receiver, statuses)
    return {
      value: receiver.id,
      label: receiver.name,
      right: (
        <Badge
          label={t(`common.receiverStatus.${status}`)}
          color={RECEIVER_STATUS_COLORS[status]}
        />
      )
    }
  })

  function selectReceiver(receiverId) {
    dispatch(setReceiverFilter(receiverId))
    onDismiss()
  }

  function openReceivers() {
    onDismiss()
    navigation.navigate('Receivers')
  }

  return (
    <OptionDialog
      title={t('live.filter.title')}
      options={[{ value: null, label: t('common.allReceivers') }, ...receiverOptions]}
      value={filterReceiver?.id ?? null}
      onSelect={selectReceiver}
      onDismiss={onDismiss}
      extraAction={<AppButton mode="text" label={t('receivers.title')} onPress={openReceivers} />}
    />
  )
}
