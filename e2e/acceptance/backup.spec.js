import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { buildStoredRule, MILITARY_ROW } from '../../dev/testing/alertFixtures'
import { buildState } from '../../dev/testing/storedState'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/time'
import { createAppDriver } from '../support/createAppDriver'
import { expect, test } from '../support/fixtures'
import { acceptDisclaimer, chooseFile, downloadFile, pressButton } from '../support/pageActions'

const exportCsv = async (page) => String(await downloadFile(page, /^Export as CSV/))

test('a backup restored into a fresh install gives the same CSV export', async ({
  app,
  page,
  browser
}) => {
  const receiver = await app.startReceiver({ aircraft: [...THREE_AIRCRAFT, MILITARY_ROW] })
  const rules = [buildStoredRule('type', { value: 'A388' })]
  await app.open({ state: buildState({ receivers: [receiver], rules, units: 'metric' }) })
  await expect(page.getByLabel('4 aircraft')).toBeVisible()
  await app.advanceClock(10 * SECOND_MS)
  receiver.setBehavior({ aircraft: [] })
  await app.advanceClock(11 * MINUTE_MS, MINUTE_MS)
  await pressButton(page, 'Settings')
  const originalCsv = await exportCsv(page)
  expect(originalCsv).toMatch(/Max altitude \(m\).*RCH418.*Rooftop/s)
  await pressButton(page, /^Backup and restore/)
  const backupBytes = await downloadFile(page, 'Create backup')

  // A page of its own has its own storage.
  const freshPage = await browser.newPage()
  await createAppDriver(freshPage).open()
  await acceptDisclaimer(freshPage)
  await pressButton(freshPage, 'Set up later')
  await pressButton(freshPage, 'Settings')
  await expect(freshPage.getByText(/^0 flights · /)).toBeVisible()
  await pressButton(freshPage, /^Backup and restore/)
  await chooseFile(freshPage, 'Choose backup file', backupBytes)
  await expect(freshPage.getByRole('dialog')).toContainText(/Flights4.*Receivers1Alert rules1/)
  await pressButton(freshPage, 'Replace')
  await expect(freshPage.getByText('Backup restored')).toBeVisible()
  await pressButton(freshPage, 'Back')

  expect(await exportCsv(freshPage)).toBe(originalCsv)
  await freshPage.close()
})
