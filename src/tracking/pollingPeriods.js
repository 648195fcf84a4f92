import { SECOND_MS } from '../tools/time'
import { addRecord } from './pendingWrites'

// The longest poll interval plus the request timeout, with a margin.
const MAX_GAP_MS = 20 * SECOND_MS

/** Records that a receiver delivered data at `nowMs`. A longer gap starts a new period. */
export function extendPollingPeriod(tracker, nowMs) {
  if (tracker.pollingPeriod === null || nowMs - tracker.pollingPeriod.endAt > MAX_GAP_MS) {
    tracker.pollingPeriod = { startAt: nowMs, endAt: nowMs }
  }
  tracker.pollingPeriod.endAt = Math.max(nowMs, tracker.pollingPeriod.endAt)
  addRecord(tracker.pendingWrites.pollingPeriods, tracker.pollingPeriod)
}

export function endPollingPeriod(tracker) {
  tracker.pollingPeriod = null
}
