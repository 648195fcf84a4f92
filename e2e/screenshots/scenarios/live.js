import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildState } from '../../../dev/testing/storedState'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/time'
import { openTab, pressButton } from '../../support/pageActions'

const LONG_NAME = 'Loft antenna behind the chimney 1090 MHz'

const pressLastButton = (page, name) => page.getByRole('button', { name }).last().click()

async function openWithTraffic(app, { garageName = 'Garage', ...settings } = {}) {
  const roof = await app.startReceiver({ hasEmergency: true })
  const garage = await app.startReceiver({ name: garageName, hasEmergency: true })
  await app.open({ state: buildState({ receivers: [roof, garage], ...settings }) })
  await app.advanceClock(MINUTE_MS)
  return { roof, garage }
}

async function captureSheet({ page, capture }, prefix) {
  await page.getByRole('button', { name: /7700/ }).last().click()
  await capture(`${prefix}-over-list`)
  await pressLastButton(page, 'Show on map')
  await capture(`${prefix}-half`)
  const handle = page.getByRole('button', { name: 'Show more or fewer details' })
  if (!(await handle.isVisible())) return
  await handle.click()
  await capture(`${prefix}-full`)
}

export async function captureTraffic({ app, page, capture }) {
  await openWithTraffic(app)
  await capture('map')
  await pressLastButton(page, 'What was that?')
  await capture('what-was-that')
  await pressButton(page, 'Close')
  await openTab(page, 'Traffic')
  await capture('list')
  await captureSheet({ page, capture }, 'sheet')
}

export async function captureMetric({ app, page, capture }) {
  const { garage } = await openWithTraffic(app, { units: 'metric', garageName: LONG_NAME })
  garage.setBehavior({ isStopped: true })
  await app.advanceClock(10 * SECOND_MS)
  await capture('metric-map-one-offline')
  await pressLastButton(page, 'Receiver filter')
  await capture('filter')
  await pressLastButton(page, 'Cancel')
  await openTab(page, 'Traffic')
  await capture('metric-list')
  await captureSheet({ page, capture }, 'metric-sheet')
}

export async function captureDemo({ app, page, capture }) {
  await app.open({ state: buildState({ demo: true, home: null }) })
  await app.advanceClock(90 * SECOND_MS)
  await capture('demo-map')
  await pressLastButton(page, 'Full-screen display')
  await capture('demo-full-screen')
}

export async function captureUnreachable({ app, page, capture }) {
  const { roof, garage } = await openWithTraffic(app)
  roof.setBehavior({ isStopped: true })
  garage.setBehavior({ isStopped: true })
  await app.advanceClock(30 * SECOND_MS)
  await capture('unreachable')
  await app.setDevice({ hasWifi: false })
  await capture('no-wifi')
  await openTab(page, 'Traffic')
  await capture('unreachable-list')
}

export async function captureNoReceiver({ app, page, capture }) {
  await app.open({ state: buildState({ home: null }) })
  await capture('no-receiver')
  await openTab(page, 'Traffic')
  await capture('no-receiver-list')
}

export async function captureWithoutPositions({ app, capture }) {
  const roof = await app.startReceiver({ aircraft: [], delayMs: 3 * SECOND_MS })
  await app.open({ state: buildState({ receivers: [roof] }) })
  await capture('connecting')
  roof.setBehavior({ delayMs: 0 })
  await app.advanceClock(10 * SECOND_MS)
  await capture('no-aircraft')
  roof.setBehavior({ aircraft: [{ hex: '4840d6', alt_baro: 8500 }] })
  await app.advanceClock(2 * SECOND_MS)
  await capture('no-positions')
  roof.setBehavior({ isFrozen: true })
  await app.advanceClock(15 * SECOND_MS)
  await capture('stale')
}

export async function captureWithoutHome({ app, page, capture }) {
  const roof = await app.startReceiver({ aircraft: THREE_AIRCRAFT, hasEmergency: true })
  await app.open({ state: buildState({ receivers: [roof], home: null }) })
  await app.advanceClock(2 * SECOND_MS)
  await capture('no-home')
  await openTab(page, 'Traffic')
  await captureSheet({ page, capture }, 'no-home-sheet')
}

export async function captureStorageProblems({ app, page, capture }) {
  const roof = await app.startReceiver()
  await app.open({
    state: buildState({ receivers: [roof] }),
    files: { 'logbook.sqlite': Buffer.alloc(8192, 'x') }
  })
  await page.getByRole('dialog').waitFor()
  await capture('corrupt-logbook')
  await pressLastButton(page, 'Start a new logbook')
  await page.getByText('The old logbook is kept').waitFor()
  await app.setDevice({ isDiskFull: true })
  await app.advanceClock(10 * SECOND_MS)
  await capture('logging-paused')
}
