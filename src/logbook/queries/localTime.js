import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

import { DAY_MS } from '../../tools/time'

const DAY_COUNTS = { '7d': 7, '30d': 30 }

export function getDayStartMs(timeMs) {
  return startOfDay(timeMs).getTime()
}

export function getNextDayStartMs(timeMs) {
  return getDayStartMs(addDays(timeMs, 1))
}

/** `24h` is the last 24 hours. `7d` and `30d` are that many local days, today included. */
export function getRangeStartMs(range, nowMs) {
  if (range === 'all') return 0
  if (range === '24h') return nowMs - DAY_MS
  if (range in DAY_COUNTS) return getDayStartMs(addDays(nowMs, 1 - DAY_COUNTS[range]))
  throw new Error(`Unknown range "${range}"; expected 24h, 7d, 30d or all`)
}
