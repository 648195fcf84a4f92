import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildState } from '../../../dev/testing/storedState'
import { SECOND_MS } from '../../../src/tools/time'
import { pressButton } from '../../support/pageActions'

const LONG_NAME = 'Grandfather’s loft antenna, north gable'
const LONG_HOST = 'adsb-feeder-north-gable.home.example.lan'

async function openReceivers({ app, page }, stateOptions, device) {
  await app.open({ state: buildState(stateOptions), device })
  await pressButton(page, 'Settings')
  await pressButton(page, /^Receivers/)
}

async function testAddress(page, address, expectedText) {
  await page.getByRole('textbox', { name: 'Host or IP address' }).fill('')
  await page.getByRole('textbox', { name: 'Host or IP address' }).fill(address)
  await pressButton(page, 'Test')
  await page.getByText(expectedText).waitFor()
}

export async function captureStatuses({ app, page, capture }) {
  const roof = await app.startReceiver({ host: 'piaware.local', port: 8080 })
  const garage = await app.startReceiver({ host: 'garage.local', port: 8080 })
  const attic = await app.startReceiver({ name: 'Attic Pi', host: 'attic.local', port: 8080 })
  const travel = await app.startReceiver({ name: 'Travel kit', host: 'travel.local', port: 8080 })
  const receivers = [roof, garage, attic, { ...travel.record, enabled: false }]
  await openReceivers({ app, page }, { receivers })
  await app.advanceClock(12 * SECOND_MS)
  garage.setBehavior({ isFrozen: true })
  attic.setBehavior({ isStopped: true })
  await app.advanceClock(12 * SECOND_MS)
  await capture('statuses')

  await pressButton(page, 'Options for Rooftop')
  await capture('menu')
  await page.getByRole('menuitem', { name: 'Delete' }).click()
  await capture('delete')
}

export async function captureUnreachable({ app, page, capture }) {
  const loft = await app.startReceiver({ name: LONG_NAME, host: LONG_HOST, port: 8080 })
  await openReceivers({ app, page }, { receivers: [loft] }, { isLocalNetworkAllowed: false })
  await app.advanceClock(4 * SECOND_MS)
  await capture('denied')
  await app.setDevice({ hasWifi: false })
  await capture('no-wifi')
}

export async function captureHomeOffer({ app, page, capture }) {
  const roof = await app.startReceiver()
  const garage = await app.startReceiver({ delayMs: 60 * SECOND_MS })
  await openReceivers({ app, page }, { receivers: [roof, garage], home: null })
  await page.getByRole('button', { name: 'Set as Home' }).waitFor()
  await capture('home-offer')
}

export async function captureDemo({ app, page, capture }) {
  await openReceivers({ app, page }, { receivers: [await app.startReceiver()], demo: true })
  await capture('demo')
}

export async function captureEditor({ app, page, capture }) {
  await app.startReceiver({ host: 'shed.local', port: 8080, aircraft: THREE_AIRCRAFT })
  await openReceivers({ app, page })
  await capture('empty')
  await pressButton(page, 'Enter address')
  await capture('new')

  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME} (spare)`)
  await page.getByRole('textbox', { name: 'Host or IP address' }).fill('192.168.1')
  await page.getByRole('textbox', { name: 'Port' }).fill('80800')
  await pressButton(page, 'Save')
  await capture('invalid')

  await page.getByRole('textbox', { name: 'Name' }).fill('Shed')
  await testAddress(page, 'attic.local:8080', /^Check the address/)
  await capture('test-failed')
  await testAddress(page, 'shed.local:8080/skyaware/', 'Use this address')
  await capture('test-alternative')
  await pressButton(page, 'Use this address')
  await capture('test-passed')
  await pressButton(page, 'Back')
  await capture('discard')
}

export async function captureDiscovery({ app, page, capture }) {
  const roof = await app.startReceiver({ host: '127.0.0.12', port: 8080 })
  const shed = await app.startReceiver({ host: '127.0.0.27', port: 8080, aircraft: THREE_AIRCRAFT })
  await openReceivers({ app, page }, { receivers: [roof] })
  await pressButton(page, 'Find')
  await capture('scanning')
  await page.getByText('Scan complete').waitFor()
  await capture('found')

  roof.setBehavior({ isStopped: true })
  shed.setBehavior({ isStopped: true })
  await pressButton(page, 'Scan again')
  await page.getByText('No receivers found').waitFor()
  await capture('nothing-found')
  await app.setDevice({ isLocalNetworkAllowed: false })
  await pressButton(page, 'Scan again')
  await capture('scan-denied')
  await app.setDevice({ hasWifi: false })
  await capture('scan-no-wifi')
}
