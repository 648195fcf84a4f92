import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../store/settings'
import { AppButton } from '../../../ui'

export const CONDITION_ICONS = {
  noReceiver: 'access-point-plus',
  disabled: 'pause',
  connecting: 'access-point',
  stale: 'timer-sand',
  noAircraft: 'weather-night',
  noPositions: 'map-marker-question-outline'
}

/** The buttons that resolve `condition`, a result of `selectTrafficCondition`. */
export function ConditionActions({ condition }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  if (condition === 'disabled' || condition === 'stale') {
    return (
      <AppButton
        mode="tonal"
        label={t('receivers.title')}
        onPress={() => navigation.navigate('Receivers')}
      />
    )
  }
  if (condition !== 'noReceiver') return null
  return (
    <View style={styles.buttons}>
      <AppButton
        icon="radar"
        label={t('common.findReceiver')}
        onPress={() => navigation.navigate('Discovery')}
        style={styles.primaryButton}
      />
      <AppButton
        mode="text"
        label={t('common.enterAddress')}
        onPress={() => navigation.navigate('ReceiverEdit')}
        style={styles.secondaryButton}
      />
      <AppButton
        mode="text"
        label={t('common.tryDemo')}
        onPress={() => dispatch(updateSettings({ demo: true }))}
        style={styles.secondaryButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { width: '100%', marginTop: 8, flexDirection: 'row', flexWrap: 'wrap' },
  primaryButton: { width: '100%' },
  secondaryButton: { flexGrow: 1 }
})
