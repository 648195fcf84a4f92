import { DAY_MS, HOUR_MS } from '../../tools/time'

const MIN_ROUNDED_UNIT_COUNT = 10

function formatRoundedDuration(durationMs, t, { formatDuration }) {
  if (durationMs >= MIN_ROUNDED_UNIT_COUNT * DAY_MS) {
    return t('reports.dayCount', { count: Math.round(durationMs / DAY_MS) })
  }
  if (durationMs === 0 || durationMs >= MIN_ROUNDED_UNIT_COUNT * HOUR_MS) {
    return t('common.duration.hours', { hours: Math.round(durationMs / HOUR_MS) })
  }
  return formatDuration(durationMs)
}

/** For example `Logged 6 h of 24 h`. */
export function describeLoggedTime({ loggedMs, durationMs }, t, formatters) {
  if (durationMs === 0) return t('reports.outsideRange')
  return t('reports.logged', {
    logged: formatRoundedDuration(loggedMs, t, formatters),
    total: formatRoundedDuration(durationMs, t, formatters)
  })
}
