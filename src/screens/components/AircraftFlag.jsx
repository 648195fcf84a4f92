import { useTranslation } from 'react-i18next'

import { Badge, EVENT_STYLES } from '../../ui'

/** The most important of: emergency squawk, stale, military. Nothing for an ordinary aircraft. */
export function AircraftFlag({ aircraft }) {
  const { t } = useTranslation()
  if (aircraft.isEmergency) return <Badge {...EVENT_STYLES.emergency} label={aircraft.squawk} />
  if (aircraft.state === 'stale') return <Badge label={t('live.stale')} />
  if (!aircraft.military) return null
  return <Badge color={EVENT_STYLES.military.color} label={t('live.militaryShort')} />
}
