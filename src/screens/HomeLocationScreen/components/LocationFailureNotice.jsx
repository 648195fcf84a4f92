import { useTranslation } from 'react-i18next'

import { Notice } from '../../../ui'
import { SystemSettingsButton } from '../../components/SystemSettingsButton'

/** `failure` is that of `useDeviceLocation`. */
export function LocationFailureNotice({ failure }) {
  const { t } = useTranslation()
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t(`settings.home.${failure}.title`)}
      message={t(`settings.home.${failure}.message`)}
    >
      {failure === 'denied' && <SystemSettingsButton />}
    </Notice>
  )
}
