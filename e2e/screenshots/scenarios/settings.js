import { writeFlights } from '../../../dev/testing/logbookFixtures'
import { buildState } from '../../../dev/testing/storedState'
import { DAY_MS } from '../../../src/tools/time'
import { chooseFile, downloadFile, pressButton } from '../../support/pageActions'

async function openSettings({ app, page }, { device, ...settings } = {}) {
  const flights = Array.from({ length: 120 }, (_, index) => ({
    firstSeenAt: app.clock.getNowMs() - (index + 0.5) * DAY_MS
  }))
  await app.open({
    state: buildState(settings),
    device,
    writeLogbook: (logbook) => writeFlights(logbook, flights)
  })
  await pressButton(page, 'Settings')
}

export async function captureDemo({ app, page, capture }) {
  await openSettings({ app, page }, { demo: true, device: { notificationPermission: 'denied' } })
  await capture('demo')
  await pressButton(page, /^Backup and restore/)
  await capture('backup-demo')
  await pressButton(page, 'Back')
  await page.getByRole('button', { name: /^About/ }).scrollIntoViewIfNeeded()
  await capture('end')
  await page.getByRole('switch', { name: /^Demo mode/ }).click()
  await capture('leave-demo')
}

export async function captureDialogs({ app, page, capture }) {
  await openSettings({ app, page }, { units: 'metric', home: null })
  await capture('metric')
  await pressButton(page, /^Low pass/)
  await page.getByRole('textbox', { name: 'Height above Home' }).fill('2 km')
  await pressButton(page, 'Save')
  await capture('threshold')
  await pressButton(page, 'Cancel')
  await pressButton(page, /^Keep flights/)
  await capture('retention')
  await page.getByRole('radio', { name: '30 days' }).click()
  await capture('retention-question')
  await pressButton(page, 'Cancel')
  await pressButton(page, /^Disclaimer/)
  await capture('disclaimer')
  await pressButton(page, 'Close')
  await pressButton(page, /^About/)
  await capture('about')
}

export async function captureBackup({ app, page, capture }) {
  await openSettings({ app, page })
  await pressButton(page, /^Backup and restore/)
  await capture('backup')
  const bytes = await downloadFile(page, 'Create backup')
  await chooseFile(page, 'Choose backup file', bytes.subarray(0, bytes.length / 2))
  await capture('restore-damaged')
  await chooseFile(page, 'Choose backup file', bytes)
  await page.getByText('Restore this backup?').waitFor()
  await capture('restore-question')
  await pressButton(page, 'Replace')
  await page.getByText('Backup restored').scrollIntoViewIfNeeded()
  await capture('restore-done')
  // The file chooser stays open, which holds the progress dialog on screen.
  page.on('filechooser', () => {})
  await pressButton(page, 'Choose backup file')
  await capture('restore-progress')
}
