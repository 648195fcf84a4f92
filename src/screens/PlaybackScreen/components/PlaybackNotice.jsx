import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { findAdjacentLoggedTime, isLoggedAt } from '../../../playback'
import { MINUTE_MS } from '../../../tools/time'
import { AppButton, Notice, useLogbookQuery } from '../../../ui'
import { usePlaybackValue } from '../usePlayback'

function selectCondition({ status, timeMs, endMs }, periods) {
  if (status === 'failed') return 'failed'
  if (periods && !isLoggedAt(periods, timeMs)) return 'gap'
  return timeMs >= endMs ? 'end' : null
}

function GapNotice({ playback, style }) {
  const { t } = useTranslation()
  const endMs = usePlaybackValue(playback, (state) => state.endMs)
  const loadPeriods = useCallback(
    (logbook) => logbook.listPollingPeriods({ fromMs: 0, toMs: endMs }),
    [endMs]
  )
  const { data: periods = [] } = useLogbookQuery(loadPeriods, { refreshIntervalMs: MINUTE_MS })
  const earlierMs = usePlaybackValue(
    playback,
    ({ timeMs }) => findAdjacentLoggedTime(periods, timeMs).earlierMs
  )
  const laterMs = usePlaybackValue(
    playback,
    ({ timeMs }) => findAdjacentLoggedTime(periods, timeMs).laterMs
  )

  return (
    <Notice
      icon="sleep"
      title={t('playback.gap.title')}
      message={t('playback.gap.message')}
      style={style}
    >
      <AppButton
        mode="text"
        label={t('playback.gap.earlier')}
        disabled={earlierMs === null}
        onPress={() => playback.seek(earlierMs)}
      />
      <AppButton
        mode="text"
        label={t('playback.gap.later')}
        disabled={laterMs === null}
        onPress={() => playback.seek(laterMs)}
      />
    </Notice>
  )
}

/** Says why the map has nothing to play, if so. `periods` are those of the played hour. */
export function PlaybackNotice({ playback, periods, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const condition = usePlaybackValue(playback, (state) => selectCondition(state, periods))

  if (condition === 'gap') return <GapNotice playback={playback} style={style} />
  if (condition === 'failed') {
    return (
      <Notice
        tone="danger"
        icon="database-alert-outline"
        title={t('history.queryError.title')}
        message={t('history.queryError.message')}
        style={style}
      >
        <AppButton mode="text" label={t('common.tryAgain')} onPress={playback.reload} />
      </Notice>
    )
  }
  if (condition !== 'end') return null
  return (
    <Notice
      icon="flag-checkered"
      title={t('playback.end.title')}
      message={t('playback.end.message')}
      style={style}
    >
      <AppButton
        mode="text"
        label={t('playback.end.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </Notice>
  )
}
