import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../ui'

export function SetHomeButton(buttonProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <AppButton
      mode="tonal"
      icon="home-map-marker"
      label={t('live.setHome')}
      onPress={() => navigation.navigate('HomeLocation')}
      {...buttonProps}
    />
  )
}
