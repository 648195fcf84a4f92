import { selectSettings } from '../store/settings'
import { HOUR_MS, SECOND_MS } from '../tools/time'

// The first check waits until the map has its traffic.
const FIRST_CHECK_DELAY_MS = 30 * SECOND_MS

/** Offers the logbook an hourly chance to apply retention, which it takes once a day. */
export function scheduleRetention({ clock, logbook, store }) {
  let timerId = clock.setTimeout(checkRetention, FIRST_CHECK_DELAY_MS)

  function checkRetention() {
    timerId = clock.setTimeout(checkRetention, HOUR_MS)
    const { retentionDays } = selectSettings(store.getState())
    // A failed batch changes nothing, and the next check repeats it.
    logbook.applyRetention({ retentionDays }).catch(() => {})
  }

  return { cancel: () => clock.clearTimeout(timerId) }
}
