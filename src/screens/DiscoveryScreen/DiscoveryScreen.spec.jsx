import { setMaxListeners } from 'node:events'

import { screen } from '@testing-library/react-native'

import { renderReceiversScreen } from '../../../dev/testing/renderReceiversScreen'
import { pressButtons } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const SCAN_DURATION_MS = 5 * SECOND_MS
const FEED_NAME = /^tar1090 at \.42/

// Each request in flight listens to the scan's signal, and Node warns above 10 listeners.
setMaxListeners(64)

async function renderDiscovery({
  roof,
  isStored = false,
  device,
  durationMs = SCAN_DURATION_MS
} = {}) {
  const options = { roof: { host: '127.0.0.42', port: 8080, ...roof }, isStored, device }
  const rendered = await renderReceiversScreen(options)
  await pressButtons(rendered.app, isStored ? 'Find' : 'Find receiver')
  await rendered.app.advanceClock(durationMs)
  return rendered
}

describe('results', () => {
  it('lists a feed with its name, address and aircraft count', async () => {
    await renderDiscovery()
    expect(screen.getByRole('button', { name: FEED_NAME })).toHaveTextContent(
      /127\.0\.0\.42:80803aircraft/
    )
  })

  it('opens a feed in the editor', async () => {
    const { app } = await renderDiscovery()
    await pressButtons(app, FEED_NAME)
    expect(screen.getByLabelText('Host or IP address')).toHaveDisplayValue('127.0.0.42')
  })

  it('leaves no Discovery screen below Receivers after Save', async () => {
    const { app } = await renderDiscovery()
    await pressButtons(app, FEED_NAME)
    await pressButtons(app, 'Save')
    expect(screen.queryByText('Scan complete', { includeHiddenElements: true })).toBeNull()
  })

  it('marks a feed that is already added', async () => {
    await renderDiscovery({ isStored: true })
    expect(screen.getByRole('button', { name: /^Rooftop/ })).toHaveTextContent(/Added/)
  })

  it('sends no more requests after Stop', async () => {
    const { app } = await renderDiscovery({ durationMs: 500 })
    await pressButtons(app, 'Stop')
    const requestCount = app.listRequestedUrls().length
    await app.advanceClock(SCAN_DURATION_MS)
    expect(app.listRequestedUrls().length - requestCount).toBe(0)
  })
})

describe('without results', () => {
  it.each([
    ['No receivers found', { roof: { isStopped: true } }],
    ['Connect to your home network', { device: { hasWifi: false } }],
    ['Allow Local Network access', { device: { isLocalNetworkAllowed: false } }]
  ])('shows "%s" with manual entry', async (title, options) => {
    await renderDiscovery(options)
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Enter address' })).toBeOnTheScreen()
  })

  it('scans again on return from system settings', async () => {
    const { app } = await renderDiscovery({ device: { isLocalNetworkAllowed: false } })
    await app.setDevice({ isActive: false })
    await app.setDevice({ isLocalNetworkAllowed: true, isActive: true })
    await app.advanceClock(SCAN_DURATION_MS)
    expect(screen.getByText('1 receiver found')).toBeOnTheScreen()
  })

  it('scans again when Wi-Fi connects', async () => {
    const { app } = await renderDiscovery({ device: { hasWifi: false } })
    await app.setDevice({ hasWifi: true })
    await app.advanceClock(SCAN_DURATION_MS)
    expect(screen.getByText('1 receiver found')).toBeOnTheScreen()
  })
})
