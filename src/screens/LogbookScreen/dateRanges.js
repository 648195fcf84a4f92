import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

// A date range is `{ fromMs, toMs }`. `toMs` is exclusive, and null is an open end.

const ANY_DATE = { fromMs: null, toMs: null }

/** The start of the local day that is `dayOffset` days after that of `timeMs`. */
export function getDayStartMs(timeMs, dayOffset = 0) {
  return startOfDay(addDays(timeMs, dayOffset)).getTime()
}

export function listDatePresets(nowMs) {
  const todayMs = getDayStartMs(nowMs)
  return [
    { name: 'any', range: ANY_DATE },
    { name: 'today', range: { fromMs: todayMs, toMs: getDayStartMs(nowMs, 1) } },
    { name: 'yesterday', range: { fromMs: getDayStartMs(nowMs, -1), toMs: todayMs } },
    { name: 'week', range: { fromMs: getDayStartMs(nowMs, -6), toMs: null } },
    { name: 'month', range: { fromMs: getDayStartMs(nowMs, -29), toMs: null } }
  ]
}

export function describeDateRange({ fromMs, toMs }, t, { formatDate, formatDay, formatTime }) {
  if (fromMs === null && toMs === null) return t('history.dates.presets.any')
  if (fromMs === null) return t('history.dates.until', { date: formatDate(toMs - 1) })
  if (toMs === getDayStartMs(fromMs, 1)) return formatDay(fromMs)
  const first = formatDate(fromMs)
  if (toMs !== null) return t('history.range', { first, last: formatDate(toMs - 1) })
  // The 24 h range of Reports starts within a day.
  const date =
    fromMs === getDayStartMs(fromMs)
      ? first
      : t('common.dayAndTime', { day: first, time: formatTime(fromMs) })
  return t('history.dates.since', { date })
}
