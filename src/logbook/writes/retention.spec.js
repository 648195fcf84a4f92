import { NOW_MS, setUpLogbook, writeFlights } from '../../../dev/testing/logbookFixtures'
import { DAY_MS, HOUR_MS } from '../../tools/time'

const context = setUpLogbook()
const EXPIRED = { firstSeenAt: NOW_MS - 31 * DAY_MS }
const applyRetention = (options) =>
  context.logbook.applyRetention({ retentionDays: 30, ...options })
const writeExpiredFlights = (length) =>
  writeFlights(
    context.logbook,
    Array.from({ length }, () => EXPIRED)
  )

test('deletes as many flights as it announced, in several batches', async () => {
  await writeExpiredFlights(600)
  await writeFlights(context.logbook, [{}, { ...EXPIRED, state: 'open' }])
  expect(await context.logbook.countFlightsBefore(NOW_MS - 30 * DAY_MS)).toBe(600)
  expect(await applyRetention()).toBe(600)
  expect((await context.logbook.getStorageInfo()).flightCount).toBe(2)
})

test('keeps airframes and type frequency', async () => {
  await writeFlights(context.logbook, [{ ...EXPIRED, typeCode: 'B78X' }])
  await applyRetention()
  expect((await context.logbook.getAirframe('485f82')).flightCount).toBe(1)
  expect(await context.logbook.loadTypeCounts()).toEqual(new Map([['B78X', 1]]))
})

test('keeps everything when retentionDays is null', async () => {
  await writeExpiredFlights(1)
  expect(await applyRetention({ retentionDays: null })).toBe(0)
})

test('refuses a retentionDays of 0', async () => {
  await expect(applyRetention({ retentionDays: 0 })).rejects.toThrow('at least 1, received 0')
})

test.each([
  [23, false, 0],
  [24, false, 1],
  [1, true, 1]
])('%i h after a run, with force %s, deletes %i', async (hours, force, expectedCount) => {
  await applyRetention()
  await writeExpiredFlights(1)
  await context.clock.advance(hours * HOUR_MS)
  expect(await applyRetention({ force })).toBe(expectedCount)
})

test('lets a write run between its batches', async () => {
  await writeExpiredFlights(1000)
  const retention = applyRetention({ force: true })
  await writeFlights(context.logbook, [{}])
  const { count } = await context.logbook.countFlights()
  expect(count).toBeGreaterThan(1)
  expect(count).toBeLessThan(1000)
  await retention
})

test('continues on the next launch when the logbook was closed during a run', async () => {
  await writeExpiredFlights(600)
  const retention = applyRetention()
  await context.logbook.close()
  const firstCount = await retention
  const { logbook } = await context.open()
  expect(firstCount + (await logbook.applyRetention({ retentionDays: 30 }))).toBe(600)
})

test('truncates the logged time at the limit', async () => {
  await context.logbook.write({ pollingPeriods: [{ startAt: 0, endAt: NOW_MS }] })
  await applyRetention()
  expect(await context.logbook.listPollingPeriods({ fromMs: 0, toMs: NOW_MS })).toEqual([
    { startAt: NOW_MS - 30 * DAY_MS, endAt: NOW_MS }
  ])
})

describe('after the clock jumps ten years ahead', () => {
  const JUMP_MS = 3650 * DAY_MS

  beforeEach(async () => {
    await writeFlights(context.logbook, [{}])
    await applyRetention()
    context.clock.stepWallClock(JUMP_MS)
    await applyRetention()
  })

  test.each([
    [0, 1],
    [6, 1],
    [7, 0]
  ])('%i days later the logbook has %i flights', async (dayCount, expectedCount) => {
    context.clock.stepWallClock(dayCount * DAY_MS)
    await applyRetention()
    expect((await context.logbook.countFlights()).count).toBe(expectedCount)
  })

  test('a corrected clock resumes the daily runs', async () => {
    await writeExpiredFlights(2)
    context.clock.stepWallClock(DAY_MS - JUMP_MS)
    expect(await applyRetention()).toBe(2)
  })

  test('a later jump has its own delay', async () => {
    context.clock.stepWallClock(10 * DAY_MS - JUMP_MS)
    await applyRetention()
    context.clock.stepWallClock(JUMP_MS)
    await applyRetention()
    expect((await context.logbook.countFlights()).count).toBe(1)
  })

  test('a forced run deletes at once', async () => {
    expect(await applyRetention({ force: true })).toBe(1)
  })
})
