import { selectSettings } from '../store/settings'
import { HOUR_MS, SECOND_MS } from '../tools/time'

// Keeps the first check from delaying the first polls.
const FIRST_CHECK_DELAY_MS = 30 * SECOND_MS

/** Calls `logbook.applyRetention` every hour; the logbook skips all but one call a day. */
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
