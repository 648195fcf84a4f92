import { maxIndex, mean } from 'd3-array'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfYear } from 'date-fns/startOfYear'

// A bucket is an hour or a day of a Report, or a sum of days: `{ flightCount, loggedMs, durationMs
// }`.

const MAX_DAY_COUNTS = { day: 31, week: 26 * 7, month: 4 * 366, year: Infinity }
const GROUP_START_FUNCTIONS = {
  day: Number,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear
}

export function isBucketLogged({ flightCount, loggedMs }) {
  return loggedMs > 0 || flightCount > 0
}

/** The index of the earliest bucket with the most flights. */
export function findBusiestIndex(buckets) {
  return maxIndex(buckets, ({ flightCount }) => flightCount)
}

/** The mean flight count of the `days` on which the app was logging. */
export function getDailyAverage(days) {
  return mean(days.filter(isBucketLogged), ({ flightCount }) => flightCount) ?? 0
}

/**
 * Sums `days` by the shortest calendar `unit` that keeps a bar chart readable.
 * @returns {{ unit: 'day' | 'week' | 'month' | 'year', buckets: object[] }}
 */
export function groupDays(days) {
  const unit = Object.keys(MAX_DAY_COUNTS).find((name) => days.length <= MAX_DAY_COUNTS[name])
  const buckets = new Map()
  for (const day of days) {
    const groupStartMs = Number(GROUP_START_FUNCTIONS[unit](day.startMs))
    const bucket = buckets.get(groupStartMs)
    buckets.set(groupStartMs, bucket ? addDay(bucket, day) : day)
  }
  return { unit, buckets: [...buckets.values()] }
}

function addDay(bucket, day) {
  return {
    startMs: bucket.startMs,
    endMs: day.endMs,
    flightCount: bucket.flightCount + day.flightCount,
    loggedMs: bucket.loggedMs + day.loggedMs,
    durationMs: bucket.durationMs + day.durationMs
  }
}
