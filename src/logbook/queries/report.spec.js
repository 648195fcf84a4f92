/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
/* global setTimeZone */
import { NOW_MS, setUpLogbook, writeFlights } from '../../../dev/testing/logbookFixtures'
import { HOUR_MS } from '../../tools/time'

const context = setUpLogbook()

beforeEach(() => setTimeZone('Europe/Berlin'))

const writeFlightsAt = (times) =>
  writeFlights(
    context.logbook,
    times.map((time) => ({ firstSeenAt: Date.parse(time) }))
  )

function writePollingPeriod(start, end) {
  const pollingPeriods = [{ startAt: Date.parse(start), endAt: Date.parse(end) }]
  return context.logbook.write({ pollingPeriods })
}

test('an empty logbook has no busiest hour and no records', async () => {
  expect(await context.logbook.getReport({ range: 'all' })).toMatchObject({
    fromMs: NOW_MS,
    flightCount: 0,
    busiestHour: null,
    topTypes: [],
    records: { farthest: null, closest: null, highest: null, fastest: null }
  })
})

test('the busiest hour is the local hour with the most flights', async () => {
  await writeFlightsAt(['2027-01-09T16:00Z', '2027-01-10T16:59Z', '2027-01-10T17:00Z'])
  const { busiestHour } = await context.logbook.getReport({ range: '7d' })
  expect(busiestHour).toMatchObject({ hour: 17, flightCount: 2 })
})

test('a report follows a change of time zone', async () => {
  await writeFlightsAt(['2027-01-10T16:20Z'])
  setTimeZone('Asia/Kathmandu')
  expect((await context.logbook.getReport({ range: '7d' })).busiestHour.hour).toBe(22)
})

test('7d has seven local days, today included', async () => {
  const { days } = await context.logbook.getReport({ range: '7d' })
  expect(days.map(({ startMs }) => new Date(startMs).getDate())).toEqual([5, 6, 7, 8, 9, 10, 11])
})

test('logged time is clipped to the range and split at local hours and days', async () => {
  await writePollingPeriod('2027-01-10T08:00Z', '2027-01-10T13:00Z')
  await writePollingPeriod('2027-01-10T22:30Z', '2027-01-11T03:30Z')
  const { loggedMs, hours, days } = await context.logbook.getReport({ range: '24h' })
  expect(loggedMs / HOUR_MS).toBe(6)
  expect(hours.slice(3, 6).map((hour) => hour.loggedMs / HOUR_MS)).toEqual([1, 0.5, 0])
  expect(days.map((day) => day.loggedMs / HOUR_MS)).toEqual([1.5, 4.5])
  expect(days.map((day) => day.durationMs / HOUR_MS)).toEqual([11, 13])
})

test('the hour that repeats at the end of daylight saving is logged twice', async () => {
  await writePollingPeriod('2026-10-24T22:00Z', '2026-10-25T23:00Z')
  const { hours, days } = await context.logbook.getReport({ range: 'all' })
  expect(hours.slice(1, 4).map((hour) => hour.loggedMs / HOUR_MS)).toEqual([1, 2, 1])
  expect(days[0].loggedMs / HOUR_MS).toBe(25)
})

test('flights today start at local midnight', async () => {
  await writeFlightsAt(['2027-01-10T22:59:59Z', '2027-01-10T23:00Z', '2027-01-11T11:00Z'])
  expect(await context.logbook.countFlightsToday()).toBe(2)
})

test('an unknown range is refused', async () => {
  await expect(context.logbook.getReport({ range: '1y' })).rejects.toThrow('Unknown range "1y"')
})
