import { DAY_MS, HOUR_MS } from '../../tools/time'
import { QUARTER_HOUR_MS } from '../storage/summaryDefinitions'
import { getDayStartMs, getNextDayStartMs } from './localTime'

const EMPTY_BUCKET = { flightCount: 0, loggedMs: 0, durationMs: 0 }

function countFlights({ firstQuarter, counts }, startMs, endMs) {
  const startIndex = Math.max(0, Math.floor(startMs / QUARTER_HOUR_MS) - firstQuarter)
  const endIndex = Math.min(counts.length, Math.floor(endMs / QUARTER_HOUR_MS) - firstQuarter)
  let flightCount = 0
  for (let index = startIndex; index < endIndex; index++) flightCount += counts[index]
  return flightCount
}

function findLastFlightMs({ firstQuarter, counts }) {
  let index = counts.length - 1
  while (counts[index] === 0) index--
  return (firstQuarter + index) * QUARTER_HOUR_MS
}

/** Returns a function that measures the logged time in an interval. Intervals must ascend. */
function createLoggedTimeMeter(periods) {
  let firstIndex = 0
  return (startMs, endMs) => {
    while (firstIndex < periods.length && periods[firstIndex].endAt <= startMs) firstIndex++
    let loggedMs = 0
    for (let index = firstIndex; periods[index]?.startAt < endMs; index++) {
      loggedMs += Math.min(periods[index].endAt, endMs) - Math.max(periods[index].startAt, startMs)
    }
    return loggedMs
  }
}

/**
 * Distributes flights and logged time over the local hours of the day and the local days.
 *
 * @param {object} options
 * @param {object} options.quarterCounts The result of `loadQuarterCounts`; none before `fromMs`.
 * @param {object[]} options.periods The result of `listPollingPeriods`.
 * @returns {{ hours: object[], days: object[] }} As in a Report.
 */
export function buildTimeBuckets({ quarterCounts, periods, fromMs, toMs }) {
  // Flights lie after `toMs` when the clock was set back.
  const lastMs = Math.max(toMs, findLastFlightMs(quarterCounts))
  const measureLoggedMs = createLoggedTimeMeter(periods)
  const hours = Array.from({ length: 24 }, (_, hour) => ({ hour, ...EMPTY_BUCKET }))
  const days = []

  for (let dayStartMs = getDayStartMs(fromMs); dayStartMs <= lastMs;) {
    const day = { startMs: dayStartMs, endMs: getNextDayStartMs(dayStartMs), ...EMPTY_BUCKET }
    // Only a day with a change of UTC offset needs a time zone lookup for each step.
    const isRegularDay = day.endMs - day.startMs === DAY_MS
    const stepMs = isRegularDay ? HOUR_MS : QUARTER_HOUR_MS
    for (let startMs = day.startMs; startMs < day.endMs; startMs += stepMs) {
      const endMs = startMs + stepMs
      const hour = isRegularDay ? (startMs - day.startMs) / HOUR_MS : new Date(startMs).getHours()
      const flightCount = countFlights(quarterCounts, startMs, endMs)
      const loggedMs = measureLoggedMs(startMs, endMs)
      const durationMs = Math.max(0, Math.min(endMs, toMs) - Math.max(startMs, fromMs))
      addToBucket(hours[hour], flightCount, loggedMs, durationMs)
      addToBucket(day, flightCount, loggedMs, durationMs)
    }
    days.push(day)
    dayStartMs = day.endMs
  }
  return { hours, days }
}

function addToBucket(bucket, flightCount, loggedMs, durationMs) {
  bucket.flightCount += flightCount
  bucket.loggedMs += loggedMs
  bucket.durationMs += durationMs
}
