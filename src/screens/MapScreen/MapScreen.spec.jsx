import { screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { listMapAircraft, tapMap } from '../../../dev/testing/mapMessages'
import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import { pressButtons, pressByRole } from '../../../dev/testing/screenActions'
import { TEST_HOME } from '../../../dev/testing/storedState'
import { getDestination } from '../../tools/geo'
import { MINUTE_MS, SECOND_MS } from '../../tools/time'

const [KLM, UNITED] = THREE_AIRCRAFT

async function stopReceiver(app, durationMs = 30 * SECOND_MS) {
  app.receivers[0].setBehavior({ isStopped: true })
  await app.advanceClock(durationMs)
}

const listStates = (app) =>
  listMapAircraft(app)
    .map(({ hex, state }) => `${hex} ${state}`)
    .sort()

describe('map states', () => {
  it('offers to add a receiver when there is none', async () => {
    await renderAppWithTraffic({ aircraftLists: [] })

    expect(screen.getByRole('button', { name: 'Find receiver' })).toBeOnTheScreen()
  })

  it('says that a connected receiver hears nothing', async () => {
    await renderAppWithTraffic({ aircraftLists: [[]] })

    expect(screen.getByText('Quiet sky')).toBeOnTheScreen()
  })

  it('says that no aircraft has a position', async () => {
    await renderAppWithTraffic({ aircraftLists: [[{ hex: '4840d6', alt_baro: 8500 }]] })

    expect(screen.getByText('No positions yet')).toBeOnTheScreen()
  })

  it('keeps the last known aircraft, greyed, for as long as the receiver is unreachable', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[KLM]] })

    await stopReceiver(app, 5 * MINUTE_MS)

    expect(listStates(app)).toEqual(['4840d6 stale'])
  })

  it('is unreachable after one failed poll without Wi-Fi', async () => {
    const app = await renderAppWithTraffic()

    await app.setDevice({ hasWifi: false })
    await app.advanceClock(SECOND_MS)

    expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen()
  })

  it('links to the local network permission on iOS', async () => {
    const app = await renderAppWithTraffic({ device: { os: 'ios' } })
    await stopReceiver(app)

    await pressByRole(app, 'button', 'Open settings')

    expect(app.getDevice().settingsOpenCount).toBe(1)
  })

  it('reconnects at once on Retry now', async () => {
    const app = await renderAppWithTraffic()
    await stopReceiver(app)
    app.receivers[0].setBehavior({ isStopped: false })

    await pressByRole(app, 'button', 'Retry now')

    expect(screen.queryByText('Receiver unreachable')).toBeNull()
  })

  it('names the one receiver that is offline', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[KLM], [UNITED]] })

    await stopReceiver(app)

    expect(screen.getByText('Offline: Rooftop')).toBeOnTheScreen()
  })

  it('greys only the aircraft that no other receiver hears', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[KLM, UNITED], [UNITED]] })

    await stopReceiver(app)

    expect(listStates(app)).toEqual(['4840d6 stale', 'a3ef7e active'])
  })
})

describe('map traffic', () => {
  it('sends no traffic to the map while another tab is open', async () => {
    const app = await renderAppWithTraffic()
    await pressByRole(app, 'tab', 'Traffic')
    app.mapMessages.length = 0

    await app.advanceClock(5 * SECOND_MS)

    expect(app.mapMessages).toEqual([])
  })

  it('counts down to the next overhead pass', async () => {
    const inbound = {
      ...KLM,
      ...getDestination(TEST_HOME, 180, 6),
      track: 0,
      gs: 180,
      baro_rate: 0
    }

    await renderAppWithTraffic({ aircraftLists: [[inbound]] })

    expect(screen.getByRole('button', { name: /Next overhead/ })).toHaveTextContent(
      /KLM1234.*(1:5\d|2:00)/
    )
  })

  it('lists an aircraft that has gone under "What was that?"', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[KLM]] })
    app.receivers[0].setBehavior({ aircraft: [] })
    await app.advanceClock(5 * MINUTE_MS)

    await pressByRole(app, 'button', 'What was that?')

    expect(screen.getByText('F70 · 8,500 ft · 5 min ago')).toBeOnTheScreen()
  })

  it('starts the playback of a recent pass no earlier than its flight', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[KLM]] })
    await app.advanceClock(10 * SECOND_MS, 2 * SECOND_MS)
    await pressButtons(app, 'What was that?', 'KLM1234')
    expect(screen.getByRole('button', { name: 'Open the flight of KLM1234' })).toBeOnTheScreen()
  })
})

describe('full-screen display', () => {
  async function renderFullScreen() {
    const app = await renderAppWithTraffic({ device: { size: 'tablet' } })
    await pressByRole(app, 'button', 'Full-screen display')
    return app
  }

  it('hides the system bars and keeps the screen awake', async () => {
    const app = await renderFullScreen()

    expect(app.getDevice()).toMatchObject({ areSystemBarsHidden: true, isKeptAwake: true })
  })

  it('hides the exit button after five seconds', async () => {
    const app = await renderFullScreen()

    await app.advanceClock(5 * SECOND_MS)

    expect(screen.queryByRole('button', { name: 'Exit full screen' })).toBeNull()
  })

  it('restores the display through the exit button that a tap shows', async () => {
    const app = await renderFullScreen()
    await app.advanceClock(5 * SECOND_MS)

    tapMap(null)
    await pressByRole(app, 'button', 'Exit full screen')

    expect(app.getDevice()).toMatchObject({ areSystemBarsHidden: false, isKeptAwake: false })
  })
})
