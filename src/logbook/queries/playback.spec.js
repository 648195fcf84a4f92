import {
  buildTrackPoint,
  NOW_MS,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures'
import { DAY_MS, MINUTE_MS } from '../../tools/time'

const context = setUpLogbook()

const WINDOW = { fromMs: NOW_MS, toMs: NOW_MS + 30 * MINUTE_MS }

test('lists the flights that overlap the window, also one that began days earlier', async () => {
  await writeFlights(context.logbook, [
    { callsign: 'TOWER', firstSeenAt: NOW_MS - 3 * DAY_MS, lastSeenAt: NOW_MS + DAY_MS },
    { callsign: 'BEFORE', firstSeenAt: NOW_MS - MINUTE_MS, lastSeenAt: NOW_MS - 1 },
    { callsign: 'START', firstSeenAt: NOW_MS - MINUTE_MS, lastSeenAt: NOW_MS },
    { callsign: 'END', firstSeenAt: WINDOW.toMs },
    { callsign: 'AFTER', firstSeenAt: WINDOW.toMs + 1 }
  ])
  const { flights } = await context.logbook.getPlaybackWindow(WINDOW)
  expect(flights.map((flight) => flight.callsign)).toEqual(['TOWER', 'START', 'END'])
})

test.each(['open', 'closed'])('a flight in state %s has its track', async (state) => {
  const [flight] = await writeFlights(context.logbook, [{ state, firstSeenAt: NOW_MS }])
  await context.logbook.write({ trackPoints: [buildTrackPoint({ flightId: flight.id })] })
  const { flights } = await context.logbook.getPlaybackWindow(WINDOW)
  expect(flights[0].track).toEqual([buildTrackPoint()])
})

test('polling periods are merged and clipped to the window', async () => {
  await context.logbook.write({
    pollingPeriods: [
      { startAt: 0, endAt: 1500 },
      { startAt: 0, endAt: 3000 },
      { startAt: 2000, endAt: 4000 },
      { startAt: 2500, endAt: 3500 },
      { startAt: 7000, endAt: 12_000 }
    ]
  })
  const pollingPeriods = await context.logbook.listPollingPeriods({ fromMs: 1000, toMs: 9000 })
  expect(pollingPeriods).toEqual([
    { startAt: 1000, endAt: 4000 },
    { startAt: 7000, endAt: 9000 }
  ])
})
