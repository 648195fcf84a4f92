import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'

const EVENT_LEAD_MS = 30 * SECOND_MS
// A stored period ends at its last committed poll and starts at its first one.
const PERIOD_TOLERANCE_MS = 15 * SECOND_MS
const BACKWARD_SKIP_MS = 5 * MINUTE_MS

/** The time at which to start playing so that the event of `flight` at `eventAt` is about to happen. */
export function getPlaybackStartMs(flight, eventAt) {
  return Math.max(flight.firstSeenAt, eventAt - EVENT_LEAD_MS)
}

/** The start of the local hour. Unlike `startOfHour`, it is correct in a repeated daylight saving hour. */
export function getHourStartMs(timeMs) {
  const localMs = timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS
  return timeMs - (localMs % HOUR_MS)
}

export function isLoggedAt(periods, timeMs) {
  return periods.some(
    ({ startAt, endAt }) =>
      timeMs >= startAt - PERIOD_TOLERANCE_MS && timeMs <= endAt + PERIOD_TOLERANCE_MS
  )
}

/**
 * For a `timeMs` outside the sorted `periods`: `earlierMs` is shortly before the end of the previous
 * period, and `laterMs` is the start of the next one. Each is null when there is no such period.
 */
export function findAdjacentLoggedTime(periods, timeMs) {
  const previous = periods.filter(({ endAt }) => endAt < timeMs).pop()
  const next = periods.find(({ startAt }) => startAt > timeMs)
  return {
    earlierMs: previous ? Math.max(previous.startAt, previous.endAt - BACKWARD_SKIP_MS) : null,
    laterMs: next?.startAt ?? null
  }
}
