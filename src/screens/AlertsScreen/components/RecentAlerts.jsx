import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectMutedHexes } from '../../../store/alerts'
import { SIZES } from '../../../styles/tokens'
import {
  AppButton,
  EmptyState,
  ListCard,
  Notice,
  ScreenContent,
  SectionHeader,
  useLogbookQuery
} from '../../../ui'
import { MutedAirframeRow } from './MutedAirframeRow'
import { RecentAlertRow } from './RecentAlertRow'

const MAX_ALERT_COUNT = 50

const loadRecentAlerts = (logbook) => logbook.listRecentAlerts({ limit: MAX_ALERT_COUNT })

/** The latest alerts, then every muted airframe, whose alerts may no longer be listed. */
export function RecentAlerts({ onShowRules }) {
  const { t } = useTranslation()
  const { data: alerts, error, reload } = useLogbookQuery(loadRecentAlerts)
  const mutedHexes = useSelector(selectMutedHexes)
  if (!alerts && !error) return null

  if (alerts?.length === 0 && mutedHexes.length === 0) {
    return (
      <EmptyState
        icon="bell-sleep-outline"
        title={t('alerts.recent.emptyTitle')}
        message={t('alerts.recent.emptyMessage')}
      >
        <AppButton mode="tonal" label={t('alerts.recent.showRules')} onPress={onShowRules} />
      </EmptyState>
    )
  }

  return (
    <ScreenContent>
      {error && (
        <Notice
          tone="danger"
          icon="database-alert-outline"
          title={t('alerts.recent.failedTitle')}
          message={t('alerts.recent.failedMessage')}
        >
          <AppButton mode="text" label={t('common.tryAgain')} onPress={reload} />
        </Notice>
      )}
      {alerts?.length > 0 && (
        <>
          <SectionHeader title={t('alerts.recent.title')} />
          <ListCard dividerInset={SIZES.margin}>
            {alerts.map((alert) => (
              <RecentAlertRow
                key={alert.id}
                alert={alert}
                isMuted={mutedHexes.includes(alert.hex)}
              />
            ))}
          </ListCard>
        </>
      )}
      {mutedHexes.length > 0 && (
        <>
          <SectionHeader
            title={t('alerts.recent.mutedTitle')}
            detail={t('alerts.recent.mutedHint')}
          />
          <ListCard>
            {mutedHexes.map((hex) => (
              <MutedAirframeRow key={hex} hex={hex} />
            ))}
          </ListCard>
        </>
      )}
    </ScreenContent>
  )
}
