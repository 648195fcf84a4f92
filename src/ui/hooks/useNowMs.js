import { useEffect, useReducer } from 'react'

import { usePlatform } from '../../session'
import { SECOND_MS } from '../../tools/time'
import { useIsVisible } from './useIsVisible'

/** The current time. Renders again at each multiple of `intervalMs` while the screen is visible. */
export function useNowMs(intervalMs = SECOND_MS) {
  const { clock } = usePlatform()
  const isVisible = useIsVisible()
  const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    if (!isVisible) return undefined
    const delayMs = intervalMs - (clock.getNowMs() % intervalMs)
    const timerId = clock.setTimeout(incrementTickCount, delayMs)
    return () => clock.clearTimeout(timerId)
  }, [clock, intervalMs, isVisible, tickCount])

  return clock.getNowMs()
}
