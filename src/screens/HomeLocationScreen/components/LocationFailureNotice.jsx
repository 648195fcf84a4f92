import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../session'
import { AppButton, Notice } from '../../../ui'

/** `failure` is that of `useDeviceLocation`. */
export function LocationFailureNotice({ failure }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t(`settings.home.${failure}.title`)}
      message={t(`settings.home.${failure}.message`)}
    >
      {failure === 'denied' && (
        <AppButton
          mode="text"
          label={t('common.openSettings')}
          onPress={() => platform.openSettings()}
        />
      )}
    </Notice>
  )
}
