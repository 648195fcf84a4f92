import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { expect, test } from '../support/fixtures'
import { acceptDisclaimer } from '../support/pageActions'

async function startFirstRun({ app, page, buttonName }) {
  await app.open()
  await acceptDisclaimer(page)
  await page.getByRole('button', { name: buttonName }).click()
}

test('Acceptance check 2: a receiver added by address tests with 3 aircraft and connects', async ({
  app,
  page
}) => {
  const { host, port } = await app.startReceiver({ aircraft: THREE_AIRCRAFT })
  await startFirstRun({ app, page, buttonName: 'Enter address' })

  await page.getByRole('textbox', { name: 'Name' }).fill('Shed')
  await page.getByRole('textbox', { name: 'Host or IP address' }).fill(host)
  await page.getByRole('textbox', { name: 'Port' }).fill(String(port))
  await page.getByRole('button', { name: 'Test' }).click()
  await expect(page.getByText('3 aircraft', { exact: true })).toBeVisible()

  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('group', { name: 'Shed' })).toContainText('Connected')
})

test('Acceptance check 3: Find receiver lists a receiver on port 8080 with its aircraft count', async ({
  app,
  page
}) => {
  await app.startReceiver({ host: '127.0.0.42', port: 8080, aircraft: THREE_AIRCRAFT })
  await startFirstRun({ app, page, buttonName: 'Find receiver' })

  await expect(
    page.getByRole('button', { name: 'tar1090 at .42 127.0.0.42:8080 3 aircraft' })
  ).toBeVisible()
})
