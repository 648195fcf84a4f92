import { screen } from '@testing-library/react-native'

import {
  openReceiversScreen,
  renderReceiversScreen
} from '../../../dev/testing/renderReceiversScreen'
import { pressButtons, pressByRole, readStoredSlice } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const DENVER = { lat: 39.85, lon: -104.68 }
const HOME_OFFER_TITLE = "Use this receiver's location as Home?"

async function selectMenuItem(app, name) {
  await pressButtons(app, 'Options for Rooftop')
  await pressByRole(app, 'menuitem', name)
}

async function renderOfflineReceiver(device) {
  const rendered = await renderReceiversScreen({ roof: { isStopped: true }, device })
  await rendered.app.advanceClock(2 * SECOND_MS)
  return rendered
}

describe('status', () => {
  it('offers both ways to add the first receiver', async () => {
    await renderReceiversScreen({ isStored: false })
    expect(screen.getAllByRole('button', { name: /Find receiver|Enter address/ })).toHaveLength(2)
  })

  it('shows a connected receiver with its aircraft count and last message', async () => {
    await renderReceiversScreen()
    expect(screen.getByLabelText('Rooftop')).toHaveTextContent(
      /Connected127\.0\.0\.1:8080.*Aircraft3Last messageJust now/
    )
  })

  it('explains a stale receiver whose web server still answers', async () => {
    const { app } = await renderReceiversScreen({ roof: { isFrozen: true } })
    await app.advanceClock(13 * SECOND_MS)
    expect(screen.getByLabelText('Rooftop')).toHaveTextContent(/Stale.*14 s ago.*has nothing new/)
  })

  it('shows why a receiver is offline and when it is retried', async () => {
    await renderOfflineReceiver()
    expect(screen.getByText('Could not connect. Trying again in 4 s.')).toBeOnTheScreen()
  })

  it('shows the last message time of an earlier launch', async () => {
    const { app, roof } = await renderReceiversScreen()
    roof.setBehavior({ isStopped: true })
    await app.advanceClock(20 * SECOND_MS)
    await app.restart()
    await openReceiversScreen(app)
    expect(screen.getByText('20 s ago')).toBeOnTheScreen()
  })

  it('marks a real receiver as paused in demo mode', async () => {
    await renderReceiversScreen({ settings: { demo: true } })
    expect(screen.getByText('Paused')).toBeOnTheScreen()
  })
})

describe('actions', () => {
  it('reconnects on Retry without waiting for the backoff', async () => {
    const { app, roof } = await renderOfflineReceiver()
    roof.setBehavior({ isStopped: false })
    await pressButtons(app, 'Retry')
    await app.advanceClock(SECOND_MS)
    expect(screen.getByText('Connected')).toBeOnTheScreen()
  })

  it('stops polling a disabled receiver', async () => {
    const { app, roof } = await renderReceiversScreen()
    await selectMenuItem(app, 'Disable')
    const requestCount = roof.getRequestCount()
    await app.advanceClock(5 * SECOND_MS)
    expect(roof.getRequestCount() - requestCount).toBe(0)
  })

  it('resumes polling on Enable', async () => {
    const { app } = await renderReceiversScreen()
    await selectMenuItem(app, 'Disable')
    await pressButtons(app, 'Enable')
    await app.advanceClock(SECOND_MS)
    expect(screen.getByText('Connected')).toBeOnTheScreen()
  })

  it.each([
    ['Delete', 'No receivers yet'],
    ['Cancel', '127.0.0.1:8080']
  ])('after %s in the deletion dialog shows "%s"', async (buttonName, expectedText) => {
    const { app } = await renderReceiversScreen()
    await selectMenuItem(app, 'Delete')
    await pressButtons(app, buttonName)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('causes on the device', () => {
  it('links to system settings on iOS when no receiver accepts a connection', async () => {
    const { app } = await renderOfflineReceiver({ os: 'ios' })
    await pressButtons(app, 'Open settings')
    expect(app.getDevice().settingsOpenCount).toBe(1)
  })

  it('does not name the local network permission on Android', async () => {
    await renderOfflineReceiver({ os: 'android' })
    expect(screen.queryByText('Is Local Network allowed?')).toBeNull()
  })

  it('asks for the home network without Wi-Fi', async () => {
    await renderReceiversScreen({ device: { hasWifi: false } })
    expect(screen.getByText('Connect to your home network')).toBeOnTheScreen()
  })
})

describe('Home from receiver.json', () => {
  it("stores the position with the nearest airport's elevation", async () => {
    const { app } = await renderReceiversScreen({
      roof: { position: DENVER },
      settings: { home: null }
    })
    await app.advanceClock(SECOND_MS)
    await pressButtons(app, 'Set as Home')
    expect((await readStoredSlice(app, 'settings')).home).toEqual({ ...DENVER, elevationFt: 5431 })
  })

  it.each([
    ['Home is set', { roof: { position: DENVER } }],
    ['the receiver has no position', { roof: { position: null }, settings: { home: null } }]
  ])('is not offered when %s', async (_condition, options) => {
    const { app } = await renderReceiversScreen(options)
    await app.advanceClock(SECOND_MS)
    expect(screen.queryByText(HOME_OFFER_TITLE)).toBeNull()
  })
})
