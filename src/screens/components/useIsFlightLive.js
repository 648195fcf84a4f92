import { HOUR_MS, SECOND_MS } from '../../tools/time'
import { REMOVAL_TIMEOUT_MS } from '../../tracking'
import { useNowMs } from '../../ui'

const CHECK_INTERVAL_MS = 10 * SECOND_MS

/** Whether the aircraft of `flight` is still on the live map. A flight stays open for longer. */
export function useIsFlightLive({ state, lastSeenAt }) {
  const isOpen = state === 'open'
  const nowMs = useNowMs(isOpen ? CHECK_INTERVAL_MS : HOUR_MS)
  return isOpen && nowMs - lastSeenAt < REMOVAL_TIMEOUT_MS
}
