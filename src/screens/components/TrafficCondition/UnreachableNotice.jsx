import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { usePlatform, useServices } from '../../../session'
import { selectHasLocalNetwork } from '../../../store/status'
import {
  selectAircraftCount,
  selectFilteredReceivers,
  selectReceiverStatuses
} from '../../../store/traffic'
import { AppButton, Notice, useNowMs, useVisibleSelector } from '../../../ui'
import { SystemSettingsButton } from '../SystemSettingsButton'

function selectOutageTimes(state) {
  const statuses = selectFilteredReceivers(state).map(({ id }) => selectReceiverStatuses(state)[id])
  const listTimes = (field) => statuses.map((status) => status?.[field]).filter(Boolean)
  const messageTimes = selectAircraftCount(state) > 0 ? listTimes('lastMessageAt') : []
  const retryTimes = listTimes('nextRetryAt')
  return {
    lastMessageAt: messageTimes.length > 0 ? Math.max(...messageTimes) : null,
    nextRetryAt: retryTimes.length > 0 ? Math.min(...retryTimes) : null
  }
}

export function UnreachableNotice({ style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { os } = usePlatform()
  const { pipeline } = useServices()
  const { formatDuration, formatTime } = useFormatters()
  const hasLocalNetwork = useSelector(selectHasLocalNetwork)
  const { lastMessageAt, nextRetryAt } = useVisibleSelector(selectOutageTimes, shallowEqual)
  const retryDelayMs = (nextRetryAt ?? 0) - useNowMs()
  const mayLackPermission = os === 'ios' && hasLocalNetwork

  const sentences = [
    lastMessageAt && t('live.unreachable.lastKnown', { time: formatTime(lastMessageAt) }),
    !hasLocalNetwork && t('live.unreachable.noNetwork'),
    hasLocalNetwork && !lastMessageAt && t('live.unreachable.checkReceiver'),
    mayLackPermission && t('live.unreachable.permission')
  ]

  return (
    <Notice
      tone="danger"
      icon="access-point-off"
      title={t('live.unreachable.title')}
      message={sentences.filter(Boolean).join(' ')}
      detail={
        retryDelayMs > 0
          ? t('live.unreachable.retryIn', { duration: formatDuration(retryDelayMs) })
          : t('live.unreachable.retrying')
      }
      style={style}
    >
      {mayLackPermission && <SystemSettingsButton />}
      <AppButton
        mode="text"
        label={t('receivers.title')}
        onPress={() => navigation.navigate('Receivers')}
      />
      <AppButton
        mode={mayLackPermission ? 'text' : 'tonal'}
        icon={mayLackPermission ? undefined : 'refresh'}
        label={t('live.unreachable.retry')}
        onPress={() => pipeline?.retry()}
      />
    </Notice>
  )
}
