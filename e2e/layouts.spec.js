import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { buildState } from '../dev/testing/storedState'
import { openWithReceivers } from './support/appActions'
import { expect, test } from './support/fixtures'
import { openTab, pressButton } from './support/pageActions'

const openWithTraffic = (app, device) => openWithReceivers(app, [THREE_AIRCRAFT], { device })

const getSheet = (page) => page.getByRole('region', { name: 'Aircraft details' })
const getMapBody = (page) => page.frameLocator('iframe').locator('body')

test('a half-folded phone ends the map at the hinge and lists traffic below it', async ({
  app,
  page
}) => {
  await openWithTraffic(app, { size: 'foldable', posture: 'tabletop' })

  const rowBox = await page.getByRole('button', { name: /KLM1234 PH-KZD/ }).boundingBox()
  const mapBox = await page.locator('iframe').boundingBox()

  expect(mapBox.y + mapBox.height).toBe(440)
  expect(rowBox.y).toBeGreaterThan(440)
})

test('rotating and folding keep the selection and the map page', async ({ app, page }) => {
  await openWithTraffic(app, { size: 'foldable', posture: 'tabletop' })
  await pressButton(page, /KLM1234 PH-KZD/)
  await getMapBody(page).evaluate((body) => body.setAttribute('data-original', 'true'))

  for (const changes of [
    { posture: 'flat' },
    { size: 'landscape' },
    { size: 'tablet' },
    { size: 'phone' }
  ]) {
    await app.setDevice(changes)

    await expect(getSheet(page).getByRole('heading', { name: 'KLM1234' })).toBeInViewport()
    await expect(getMapBody(page)).toHaveAttribute('data-original', 'true')
  }
})

test('the sheet closes and opens again for another aircraft', async ({ app, page }) => {
  await openWithTraffic(app)
  await openTab(page, 'Traffic')
  await pressButton(page, /KLM1234 PH-KZD/)
  await pressButton(page, 'Close')
  await expect(getSheet(page)).toBeHidden()

  await pressButton(page, /UAL1974 N35260/)

  await expect(getSheet(page).getByRole('heading', { name: 'UAL1974' })).toBeInViewport()
})

test('the full-screen display hides the tabs and keeps the DEMO banner', async ({ app, page }) => {
  await app.open({ state: buildState({ demo: true }), device: { size: 'tablet' } })

  await pressButton(page, 'Full-screen display')

  await expect(page.getByRole('tablist')).toBeHidden()
  await expect(page.getByText('DEMO', { exact: true })).toBeVisible()
})
