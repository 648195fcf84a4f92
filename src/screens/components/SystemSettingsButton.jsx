import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../session'
import { AppButton } from '../../ui'

/** Opens the app's page in system settings. Takes the props of `AppButton`. */
export function SystemSettingsButton(buttonProps) {
  const { t } = useTranslation()
  const { openSettings } = usePlatform()
  return (
    <AppButton
      mode="text"
      label={t('common.openSettings')}
      onPress={() => openSettings()}
      {...buttonProps}
    />
  )
}
