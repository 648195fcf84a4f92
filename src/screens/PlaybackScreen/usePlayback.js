import { useCallback, useEffect, useState, useSyncExternalStore } from 'react'

import { createPlayback, getHourStartMs } from '../../playback'
import { usePlatform, useServices } from '../../session'
import { HOUR_MS, MINUTE_MS } from '../../tools/time'
import { useIsVisible, useLogbookQuery } from '../../ui'

/**
 * A playback from `startMs` that is open while the screen is visible, and paused after it was
 * hidden.
 */
export function usePlayback(startMs) {
  const { clock } = usePlatform()
  const { logbook } = useServices()
  const isVisible = useIsVisible()
  const [playback] = useState(() => createPlayback({ logbook, clock, startMs }))

  useEffect(() => {
    if (!isVisible) return undefined
    playback.open()
    return playback.close
  }, [playback, isVisible])

  return playback
}

/** Renders again only when the result of `selectValue(state)` changes. */
export function usePlaybackValue(playback, selectValue) {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()))
}

/** The local hour that is being played, and its polling `periods`, which are null until loaded. */
export function usePlayedHour(playback) {
  const fromMs = usePlaybackValue(playback, ({ timeMs }) => getHourStartMs(timeMs))
  const endMs = usePlaybackValue(playback, (state) => state.endMs)
  const toMs = fromMs + HOUR_MS
  const loadPeriods = useCallback(
    (logbook) => logbook.listPollingPeriods({ fromMs, toMs: Math.min(toMs, endMs) }),
    [fromMs, toMs, endMs]
  )
  const { data = null, isLoading } = useLogbookQuery(loadPeriods, { refreshIntervalMs: MINUTE_MS })
  return { fromMs, toMs, endMs, periods: isLoading ? null : data }
}
