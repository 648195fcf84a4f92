import { fireEventAsync, screen } from '@testing-library/react-native'

import { renderReceiversScreen } from '../../../dev/testing/renderReceiversScreen'
import { enterText, pressButtons } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const HOST = 'Host or IP address'

async function renderNewReceiver(options) {
  const rendered = await renderReceiversScreen({ isStored: false, ...options })
  await pressButtons(rendered.app, 'Enter address')
  return rendered
}

async function renderStoredReceiver() {
  const rendered = await renderReceiversScreen()
  await fireEventAsync.press(screen.getByText('127.0.0.1:8080'))
  return rendered
}

async function testAddress(app, address, durationMs = SECOND_MS) {
  await enterText(app, HOST, address)
  await pressButtons(app, 'Test')
  await app.advanceClock(durationMs)
}

describe('fields', () => {
  it('fills host, port and path from a pasted address', async () => {
    const { app } = await renderNewReceiver()
    await enterText(app, HOST, ' HTTP://Pi.local/tar1090/ ')
    const values = [HOST, 'Port', 'Path'].map((label) => screen.getByLabelText(label).props.value)
    expect(values).toEqual(['pi.local', '80', '/tar1090/data/aircraft.json'])
  })

  it('shows no error while an address is being typed', async () => {
    const { app } = await renderNewReceiver()
    await enterText(app, HOST, '19')
    expect(screen.queryByText(/^Enter an address like/)).toBeNull()
  })

  it('shows every error on Save', async () => {
    const { app } = await renderNewReceiver()
    await enterText(app, 'Name', '')
    await enterText(app, 'Port', '70000')
    await pressButtons(app, 'Save')
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Give it a name.',
      "Enter the receiver's address.",
      '1 to 65535'
    ])
  })

  it('rejects the host and port of another receiver', async () => {
    const { app } = await renderReceiversScreen()
    await pressButtons(app, 'Add receiver')
    await enterText(app, HOST, '127.0.0.1')
    await pressButtons(app, 'Save')
    expect(screen.getByText('Rooftop already uses this host and port.')).toBeOnTheScreen()
  })

  it('polls at the saved interval', async () => {
    const { app, roof } = await renderStoredReceiver()
    await pressButtons(app, 'Longer interval')
    await pressButtons(app, 'Save')
    await app.advanceClock(SECOND_MS)
    const requestCount = roof.getRequestCount()
    await app.advanceClock(6 * SECOND_MS)
    expect(roof.getRequestCount() - requestCount).toBe(3)
  })
})

describe('Test', () => {
  it('shows the aircraft count', async () => {
    const { app } = await renderNewReceiver()
    await testAddress(app, '127.0.0.1')
    expect(screen.getByText('3 aircraft')).toBeOnTheScreen()
  })

  it('removes the result when the address changes', async () => {
    const { app } = await renderNewReceiver()
    await testAddress(app, '127.0.0.1')
    await enterText(app, 'Port', '8081')
    expect(screen.queryByText('3 aircraft')).toBeNull()
  })

  it('names a timeout', async () => {
    const { app } = await renderNewReceiver({ roof: { delayMs: 9000 } })
    await testAddress(app, '127.0.0.1', 5 * SECOND_MS)
    expect(screen.getByText('No answer within 5 s')).toBeOnTheScreen()
  })

  it('applies the known endpoint that answers instead', async () => {
    const { app } = await renderNewReceiver()
    await testAddress(app, '127.0.0.1:9999', 8 * SECOND_MS)
    await pressButtons(app, 'Use this address')
    await app.advanceClock(SECOND_MS)
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8080')
    expect(screen.getByText('3 aircraft')).toBeOnTheScreen()
  })

  it('links to system settings when iOS denies the local network', async () => {
    const { app } = await renderNewReceiver({ device: { isLocalNetworkAllowed: false } })
    await testAddress(app, '127.0.0.1')
    await pressButtons(app, 'Open settings')
    expect(app.getDevice().settingsOpenCount).toBe(1)
  })
})

describe('leaving', () => {
  it('returns to the list with the saved name', async () => {
    const { app } = await renderStoredReceiver()
    await enterText(app, 'Name', 'Attic')
    await pressButtons(app, 'Save')
    expect(screen.getByRole('button', { name: 'Options for Attic' })).toBeOnTheScreen()
  })

  it('asks before discarding edits', async () => {
    const { app } = await renderStoredReceiver()
    await enterText(app, 'Name', 'Attic')
    await pressButtons(app, 'Back')
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })

  it('does not ask without edits', async () => {
    const { app } = await renderStoredReceiver()
    await pressButtons(app, 'Back')
    expect(screen.queryByText('Edit receiver')).toBeNull()
  })

  it('returns to the list after deleting an edited receiver', async () => {
    const { app } = await renderStoredReceiver()
    await enterText(app, 'Name', 'Attic')
    await pressButtons(app, 'Delete receiver')
    await pressButtons(app, 'Delete')
    expect(screen.getByText('No receivers yet')).toBeOnTheScreen()
  })
})
