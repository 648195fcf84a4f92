import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native'

import { pressButton, renderReceiversScreen } from '../../../dev/testing/renderReceiversScreen'
import { SECOND_MS } from '../../tools/time'

const HOST = 'Host or IP address'

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

async function renderNewReceiver(options) {
  const rendered = await renderReceiversScreen({ isStored: false, ...options })
  await pressButton('Enter address')
  return rendered
}

async function renderStoredReceiver() {
  const rendered = await renderReceiversScreen()
  await fireEventAsync.press(screen.getByText('127.0.0.1:8080'))
  return rendered
}

async function testAddress(app, address, durationMs = SECOND_MS) {
  fillField(HOST, address)
  await pressButton('Test')
  await app.advanceClock(durationMs)
}

describe('fields', () => {
  it('fills host, port and path from a pasted address', async () => {
    await renderNewReceiver()
    fillField(HOST, ' HTTP://Pi.local/tar1090/ ')
    const values = [HOST, 'Port', 'Path'].map((label) => screen.getByLabelText(label).props.value)
    expect(values).toEqual(['pi.local', '80', '/tar1090/data/aircraft.json'])
  })

  it('shows no error while an address is being typed', async () => {
    await renderNewReceiver()
    fillField(HOST, '19')
    expect(screen.queryByText(/^Enter an address like/)).toBeNull()
  })

  it('shows every error on Save', async () => {
    await renderNewReceiver()
    fillField('Name', '')
    fillField('Port', '70000')
    await pressButton('Save')
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Give it a name.',
      "Enter the receiver's address.",
      '1 to 65535'
    ])
  })

  it('rejects the host and port of another receiver', async () => {
    await renderReceiversScreen()
    await pressButton('Add receiver')
    fillField(HOST, '127.0.0.1')
    await pressButton('Save')
    expect(screen.getByText('Rooftop already uses this host and port.')).toBeOnTheScreen()
  })

  it('polls at the saved interval', async () => {
    const { app, roof } = await renderStoredReceiver()
    await pressButton('Longer interval')
    await pressButton('Save')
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
    fillField('Port', '8081')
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
    await pressButton('Use this address')
    await app.advanceClock(SECOND_MS)
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8080')
    expect(screen.getByText('3 aircraft')).toBeOnTheScreen()
  })

  it('links to system settings when iOS denies the local network', async () => {
    const { app } = await renderNewReceiver({ device: { isLocalNetworkAllowed: false } })
    await testAddress(app, '127.0.0.1')
    await pressButton('Open settings')
    expect(app.getDevice().settingsOpenCount).toBe(1)
  })
})

describe('leaving', () => {
  it('returns to the list with the saved name', async () => {
    await renderStoredReceiver()
    fillField('Name', 'Attic')
    await pressButton('Save')
    expect(screen.getByRole('button', { name: 'Options for Attic' })).toBeOnTheScreen()
  })

  it('asks before discarding edits', async () => {
    await renderStoredReceiver()
    fillField('Name', 'Attic')
    await pressButton('Back')
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })

  it('does not ask without edits', async () => {
    await renderStoredReceiver()
    await pressButton('Back')
    expect(screen.queryByText('Edit receiver')).toBeNull()
  })

  it('returns to the list after deleting an edited receiver', async () => {
    await renderStoredReceiver()
    fillField('Name', 'Attic')
    await pressButton('Delete receiver')
    await pressButton('Delete')
    expect(screen.getByText('No receivers yet')).toBeOnTheScreen()
  })
})
