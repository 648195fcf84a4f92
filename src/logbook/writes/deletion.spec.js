import {
  buildFlight,
  buildSighting,
  buildTrackPoint,
  NOW_MS,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures.js'
import { DAY_MS, HOUR_MS } from '../../tools/time.js'

const context = setUpLogbook()

const EXPIRED = { firstSeenAt: NOW_MS - 31 * DAY_MS }
const applyRetention = (options) =>
  context.logbook.applyRetention({ retentionDays: 30, ...options })
const writeExpiredFlights = (length) =>
  writeFlights(
    context.logbook,
    Array.from({ length }, () => EXPIRED)
  )

describe('deleteFlight', () => {
  test.each(['open', 'closed'])('deletes the track and sightings in state %s', async (state) => {
    const { logbook } = context
    const flight = buildFlight(logbook, { state })
    await logbook.write({
      flights: [flight],
      trackPoints: [buildTrackPoint({ flightId: flight.id })],
      sightings: [buildSighting(flight, 'lowPass')]
    })
    await logbook.deleteFlight(flight.id)
    expect(await logbook.getFlight(flight.id)).toBeNull()
    expect(await logbook.getTrack(flight.id)).toEqual([])
    expect((await logbook.listSightingCards({ kind: 'lowPass' })).cards).toEqual([])
  })

  test('takes the flight out of its airframe', async () => {
    const [first] = await writeFlights(context.logbook, [
      { firstSeenAt: 1000 },
      { firstSeenAt: 9000 }
    ])
    await context.logbook.deleteFlight(first.id)
    expect(await context.logbook.getAirframe('485f82')).toMatchObject({
      firstSeenAt: 9000,
      flightCount: 1
    })
  })

  test('deletes the airframe and type count with their last flight', async () => {
    const [flight] = await writeFlights(context.logbook, [{ typeCode: 'B78X' }])
    await context.logbook.deleteFlight(flight.id)
    expect(await context.logbook.getAirframe('485f82')).toBeNull()
    expect(await context.logbook.loadTypeCounts()).toEqual(new Map())
  })

  test('a second deletion of a flight changes no count', async () => {
    const [flight] = await writeFlights(context.logbook, [{}, {}])
    await Promise.all([
      context.logbook.deleteFlight(flight.id),
      context.logbook.deleteFlight(flight.id)
    ])
    expect((await context.logbook.getAirframe('485f82')).flightCount).toBe(1)
  })
})

describe('retention', () => {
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
    const retention = applyRetention()
    await writeFlights(context.logbook, [{}])
    expect((await context.logbook.countFlights()).count).toBeGreaterThan(1)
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

  test('cuts the logged time at the limit', async () => {
    await context.logbook.write({ pollingPeriods: [{ startAt: 0, endAt: NOW_MS }] })
    await applyRetention()
    expect(await context.logbook.listPollingPeriods({ fromMs: 0, toMs: NOW_MS })).toEqual([
      { startAt: NOW_MS - 30 * DAY_MS, endAt: NOW_MS }
    ])
  })
})
