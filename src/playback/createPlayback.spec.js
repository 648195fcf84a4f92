import { writeHistory } from '../../dev/testing/historyFixtures'
import { NOW_MS, setUpLogbook } from '../../dev/testing/logbookFixtures'
import { MINUTE_MS, SECOND_MS } from '../tools/time'
import { createPlayback } from './createPlayback'

const START_MS = NOW_MS - 55 * MINUTE_MS
const context = setUpLogbook()

async function openPlayback({ startMs = START_MS, logbook = context.logbook } = {}) {
  await writeHistory(NOW_MS, [
    { callsign: 'FIRST', ageMin: 60, hasTrack: true },
    { callsign: 'SECOND', ageMin: 35, hasTrack: true }
  ])(context.logbook)
  const playback = createPlayback({ logbook, clock: context.clock, startMs })
  playback.open()
  await context.clock.advance(0)
  return playback
}

const listCallsigns = (playback) =>
  playback.trafficSource.getAircraft().map(({ callsign }) => callsign)
const getPlayedMs = (playback) => playback.getState().timeMs - START_MS

it('starts with the traffic of the given time', async () => {
  expect(listCallsigns(await openPlayback())).toEqual(['FIRST'])
})

it.each([
  [1, 2000],
  [10, 20_000],
  [60, 120_000]
])('at speed %i, two seconds play %i ms', async (speed, expectedMs) => {
  const playback = await openPlayback()
  playback.setSpeed(speed)
  await context.clock.advance(2 * SECOND_MS)
  expect(getPlayedMs(playback)).toBe(expectedMs)
})

it.each([
  ['paused', (playback) => playback.pause()],
  ['dragged', (playback) => playback.setDragging(true)],
  ['closed', (playback) => playback.close()]
])('does not advance while %s', async (description, stopPlayback) => {
  const playback = await openPlayback()
  stopPlayback(playback)
  await context.clock.advance(5 * SECOND_MS)
  expect([getPlayedMs(playback), playback.trafficSource.timeScale]).toEqual([0, 0])
})

it('loads each window before playing reaches it', async () => {
  const playback = await openPlayback()
  const statuses = new Set()
  playback.subscribe(() => statuses.add(playback.getState().status))
  playback.setSpeed(60)
  await context.clock.advance(25 * SECOND_MS)
  expect([[...statuses], listCallsigns(playback)]).toEqual([['loaded'], ['SECOND']])
})

it('coalesces the seeks of a drag into one frame', async () => {
  const playback = await openPlayback()
  const listener = jest.fn()
  playback.setDragging(true)
  playback.trafficSource.subscribe(listener)
  for (let index = 1; index <= 20; index++) playback.seek(START_MS + index * SECOND_MS)
  await context.clock.advance(SECOND_MS)
  expect(listener).toHaveBeenCalledTimes(1)
})

it('pauses at the time at which it was opened', async () => {
  const playback = await openPlayback({ startMs: NOW_MS - 2 * SECOND_MS })
  await context.clock.advance(10 * SECOND_MS)
  expect(playback.getState()).toMatchObject({ timeMs: NOW_MS, isPlaying: false })
})

it('continues from the end into the time that has passed since', async () => {
  const playback = await openPlayback({ startMs: NOW_MS })
  await context.clock.advance(10 * SECOND_MS)
  playback.play()
  await context.clock.advance(3 * SECOND_MS)
  expect(playback.getState().timeMs).toBe(NOW_MS + 3000)
})

it('reports a failed query until a reload succeeds', async () => {
  const getPlaybackWindow = jest
    .fn(context.logbook.getPlaybackWindow)
    .mockRejectedValueOnce(new Error('disk I/O error'))
  const playback = await openPlayback({ logbook: { getPlaybackWindow } })
  const statusBeforeReload = playback.getState().status
  playback.reload()
  await context.clock.advance(0)
  expect([statusBeforeReload, playback.getState().status]).toEqual(['failed', 'loaded'])
})

it.each([
  [-1, false],
  [0, true],
  [120, true],
  [121, false]
])('%i s after the start of a 120 s emergency, isEmergency is %s', async (offsetSec, expected) => {
  const emergency = { at: START_MS, value: 7700, detail: 120 }
  await writeHistory(NOW_MS, [{ ageMin: 61, hasTrack: true, sightings: { emergency } }])(
    context.logbook
  )
  const playback = await openPlayback({ startMs: START_MS + offsetSec * SECOND_MS })
  expect(playback.trafficSource.getAircraft()[0].isEmergency).toBe(expected)
})
