import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectActiveReceivers } from '../../store/receivers'
import { AppButton } from '../../ui'
import { ConditionActions } from './TrafficCondition/ConditionActions'

/** The buttons that lead to the first records: add a receiver, enable one, or open the map. */
export function EmptyLogbookActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const receivers = useSelector(selectActiveReceivers)

  if (receivers.length === 0) return <ConditionActions condition="noReceiver" />
  if (!receivers.some(({ enabled }) => enabled)) return <ConditionActions condition="disabled" />
  return (
    <AppButton
      mode="tonal"
      icon="radar"
      label={t('history.openMap')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
    />
  )
}
