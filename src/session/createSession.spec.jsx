import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { createTestPlatform } from '../../dev/testing/createTestPlatform'
import { buildState, createStoredItems } from '../../dev/testing/storedState'
import { updateSettings } from '../store/settings'
import { selectAllAircraft } from '../store/traffic'
import { SECOND_MS } from '../tools/time'
import { createRuntime } from './createRuntime'

const REAL_CALLSIGNS = ['KLM1234', 'SWA2432', 'UAL1974']

/** Runs a session without screens, on a receiver that answers after 2 s. */
async function startSession() {
  const { platform, clock, startReceiver } = createTestPlatform()
  const receiver = startReceiver({ aircraft: THREE_AIRCRAFT, delayMs: 2 * SECOND_MS })
  const storedItems = createStoredItems(buildState({ receivers: [receiver] }))
  await platform.settingsStorage.setItem(...Object.entries(storedItems)[0])
  const { store, session, loadPromise } = createRuntime(platform)
  await loadPromise
  session.start()

  return {
    receiver,
    store,
    advanceClock: clock.advance,

    async setDemo(demo, durationMs) {
      store.dispatch(updateSettings({ demo }))
      await clock.advance(durationMs)
    },

    async listLoggedCallsigns(filter) {
      const flights = await session.getServices().logbook.searchFlights({ limit: 100, ...filter })
      return flights.map(({ callsign }) => callsign).sort()
    },

    async checkIntegrity() {
      await session.stop()
      const connection = await platform.database.open('logbook.sqlite')
      return connection.query('PRAGMA integrity_check').finally(connection.close)
    }
  }
}

describe('demo mode turned on during a poll', () => {
  it('keeps the late response out of the demo logbook', async () => {
    const { advanceClock, setDemo, listLoggedCallsigns, receiver } = await startSession()
    await advanceClock(SECOND_MS)

    await setDemo(true, 3 * SECOND_MS)

    expect(await listLoggedCallsigns({ receiverId: receiver.id })).toEqual([])
  })

  it('stops polling the real receiver', async () => {
    const { advanceClock, setDemo, receiver } = await startSession()
    await advanceClock(SECOND_MS)

    await setDemo(true, 5 * SECOND_MS)

    expect(receiver.getRequestCount()).toBe(1)
  })

  it('continues each real flight once after demo mode ends', async () => {
    const { advanceClock, setDemo, listLoggedCallsigns } = await startSession()
    await advanceClock(3 * SECOND_MS)

    await setDemo(true, 2 * SECOND_MS)
    await setDemo(false, 3 * SECOND_MS)

    expect(await listLoggedCallsigns()).toEqual(REAL_CALLSIGNS)
  })

  it('leaves the real logbook intact after toggles without a pause', async () => {
    const { advanceClock, setDemo, checkIntegrity } = await startSession()
    await advanceClock(3 * SECOND_MS)

    await Promise.all([setDemo(true, 0), setDemo(false, 0), setDemo(true, 0), setDemo(false, 0)])
    await advanceClock(3 * SECOND_MS)

    expect(await checkIntegrity()).toEqual([{ integrity_check: 'ok' }])
  })

  it('shows no demo aircraft after demo mode ends', async () => {
    const { setDemo, store } = await startSession()
    await setDemo(true, 2 * SECOND_MS)

    await setDemo(false, 0)

    expect(selectAllAircraft(store.getState())).toEqual([])
  })
})
