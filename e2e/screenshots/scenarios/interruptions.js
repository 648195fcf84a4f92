import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildState } from '../../../dev/testing/storedState'
import { SECOND_MS } from '../../../src/tools/time'
import { openTab, pressButton } from '../../support/pageActions'

async function openWithFlights(app) {
  const roof = await app.startReceiver({ aircraft: THREE_AIRCRAFT })
  await app.open({ state: buildState({ receivers: [roof] }) })
  await app.page.getByLabel('3 aircraft').waitFor()
  await app.advanceClock(5 * SECOND_MS)
}

/** Leaves every later database call pending, by dropping comlink's calls to the SQLite worker. */
function suspendDatabase(page) {
  return page.evaluate(() => {
    const { postMessage } = MessagePort.prototype
    MessagePort.prototype.postMessage = function (message, ...parameters) {
      if (message?.type !== 'APPLY') postMessage.call(this, message, ...parameters)
    }
  })
}

async function captureHistoryTabs({ page, capture }, stateName) {
  for (const tabName of ['Sightings', 'Logbook', 'Reports']) {
    await openTab(page, tabName)
    await capture(`${tabName.toLowerCase()}-${stateName}`)
  }
}

export async function captureLoading({ app, page, capture }) {
  await openWithFlights(app)
  await suspendDatabase(page)
  await captureHistoryTabs({ page, capture }, 'loading')
}

export async function captureReadErrors({ app, page, capture }) {
  await openWithFlights(app)
  await app.queryDatabase('logbook.sqlite', 'ALTER TABLE flight RENAME TO missingFlight')
  await captureHistoryTabs({ page, capture }, 'error')
}

export async function captureExportProgress({ app, page, capture }) {
  await openWithFlights(app)
  await pressButton(page, 'Settings')
  await page.getByText(/^3 flights · /).waitFor()
  await page.evaluate(async () => {
    const { platform } = await window.previewPromise
    platform.files.createTextFile = () => new Promise(() => {})
  })
  await page.getByRole('button', { name: 'Export as CSV' }).click()
  await page.getByRole('dialog').waitFor()
  await capture('export-progress')
}

export async function captureStoppedScan({ app, page, capture }) {
  await app.open({ state: buildState() })
  await pressButton(page, 'Find receiver')
  await pressButton(page, 'Stop')
  await capture('scan-stopped')
}

export async function captureRecovery({ app, page, capture }) {
  await openWithFlights(app)
  await page.evaluate(async () => {
    const { platform } = await window.previewPromise
    platform.display.isTablet = () => {
      throw new Error('Simulated render error for the recovery screenshot')
    }
  })
  await pressButton(page, 'Full-screen display')
  await capture('recovery')
}
