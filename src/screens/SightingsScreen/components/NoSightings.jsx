import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectHome, selectSettings } from '../../../store/settings'
import { AppButton, EmptyState, EVENT_STYLES } from '../../../ui'
import { EmptyLogbookActions } from '../../components/EmptyLogbookActions'
import { SetHomeButton } from '../../components/SetHomeButton'

const KINDS_THAT_NEED_HOME = ['lowPass', 'closestApproach']

/** The empty feed. With a `kind`, it says what counts as such a sighting. */
export function NoSightings({ kind, onShowAll }) {
  const { t } = useTranslation()
  const { formatThreshold } = useFormatters()
  const home = useSelector(selectHome)
  const { lowPassFt, lowPassNm, closeNm } = useSelector(selectSettings)
  const message = t(`history.sightings.empty.${kind ?? 'all'}`, {
    height: formatThreshold('altitude', lowPassFt),
    distance: formatThreshold('distance', kind === 'lowPass' ? lowPassNm : closeNm)
  })

  return (
    <EmptyState
      icon="binoculars"
      {...EVENT_STYLES[kind]}
      title={t('history.sightings.empty.title')}
      message={message}
    >
      {!home && KINDS_THAT_NEED_HOME.includes(kind) && <SetHomeButton mode="primary" />}
      {kind ? (
        <AppButton mode="tonal" label={t('history.sightings.showAll')} onPress={onShowAll} />
      ) : (
        <EmptyLogbookActions />
      )}
    </EmptyState>
  )
}
