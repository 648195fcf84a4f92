import { HOUR_MS } from '../../tools/time'

const MAX_WEEKDAY_COUNT = 7

function formatHour(hour, { formatDateParts, uses24HourClock }) {
  const options = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' }
  // In UTC every hour of the day exists, and none repeats.
  return formatDateParts(hour * HOUR_MS, { ...options, timeZone: 'UTC' })
}

/** Adds `period`, such as `17:00–18:00`, and the shorter `axisLabel` to the `hours` of a Report. */
export function labelHours(hours, t, formatters) {
  return hours.map((bucket) => {
    const start = formatHour(bucket.hour, formatters)
    return {
      ...bucket,
      period: t('reports.interval', { start, end: formatHour(bucket.hour + 1, formatters) }),
      axisLabel: formatters.uses24HourClock ? String(bucket.hour).padStart(2, '0') : start
    }
  })
}

/** Adds `period` and `axisLabel` to the result of `groupDays`. */
export function labelDayGroups({ unit, buckets }, nowMs, t, formatters) {
  const { formatDate, formatDateParts, formatDay } = formatters
  const formatMonthDay = (timeMs) => formatDateParts(timeMs, { day: 'numeric', month: 'short' })

  function formatDayAxisLabel({ startMs, endMs }) {
    if (buckets.length > MAX_WEEKDAY_COUNT) return formatMonthDay(startMs)
    const isToday = startMs <= nowMs && nowMs < endMs
    return isToday ? t('common.today') : formatDateParts(startMs, { weekday: 'short' })
  }

  const createLabels = {
    day: (bucket) => ({
      period: formatDay(bucket.startMs, { hasWeekday: true }),
      axisLabel: formatDayAxisLabel(bucket)
    }),
    week: ({ startMs, endMs }) => ({
      period: t('reports.interval', { start: formatDate(startMs), end: formatDate(endMs - 1) }),
      axisLabel: formatMonthDay(startMs)
    }),
    month: ({ startMs }) => ({
      period: formatDateParts(startMs, { month: 'long', year: 'numeric' }),
      axisLabel: formatDateParts(startMs, { month: 'short', year: 'numeric' })
    }),
    year: ({ startMs }) => {
      const year = formatDateParts(startMs, { year: 'numeric' })
      return { period: year, axisLabel: year }
    }
  }[unit]

  return buckets.map((bucket) => ({ ...bucket, ...createLabels(bucket) }))
}
