import { buildState } from '../dev/testing/storedState'
import { expect, test } from './support/fixtures'

test('the controls beside the frame drive the app and the mock receivers', async ({
  app,
  page
}) => {
  const receiver = await app.startReceiver()
  await app.open({ state: buildState({ receivers: [receiver] }) })
  await page.setViewportSize({ width: 1400, height: 900 })
  await page.goto('/')
  const appFrame = page.frameLocator('iframe[title="App"]')
  await expect(appFrame.getByRole('tab', { name: 'Traffic' })).toBeVisible()

  await page.getByLabel('Size').selectOption('Tablet')
  await expect(appFrame.locator('#app')).toHaveCSS('width', '1194px')

  await page.getByLabel('Wi-Fi').uncheck()
  await expect(appFrame.getByText('Receiver unreachable')).toBeVisible()

  const receiverControls = page.getByRole('region', { name: 'Receiver B' })
  await receiverControls.locator('input[type=file]').setInputFiles({
    name: 'sample.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{ "now": 1, "aircraft": [] }')
  })
  await expect(receiverControls.getByLabel('Traffic')).toHaveValue('recording')
  await receiverControls.getByLabel('Traffic').selectOption('Los Angeles')
  await expect(receiverControls.getByLabel('Traffic')).toHaveValue('simulated')
})

test('a second tab says that the database is in use', async ({ app, context }) => {
  await app.open()
  const secondPage = await context.newPage()
  await secondPage.goto('/app.html')
  await expect(secondPage.getByText('already open in another tab')).toBeVisible()
})
