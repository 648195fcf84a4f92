import { expect, test } from '../support/fixtures'
import { pressButton } from '../support/pageActions'

test('with location denied, Home is set by dragging the map under the pin', async ({
  app,
  page
}) => {
  await app.open({ device: { locationPermission: 'denied' } })
  await pressButton(page, 'Locate me')
  await expect(page.getByText('Location access is off')).toBeVisible()
  await pressButton(page, 'Drop pin')

  // The world view is centred at 40° N, 20° W, and 90 px to the east is central Spain.
  const map = page.frameLocator('iframe')
  await expect(map.getByText('OpenStreetMap')).toBeVisible()
  await page.mouse.move(240, 250)
  await page.mouse.down()
  await page.mouse.move(150, 250, { steps: 5 })
  // Leaflet adds no inertia to a drag that rests before it ends.
  await page.waitForTimeout(200)
  await page.mouse.up()
  await expect(page.getByText(/^From Getafe Air Base/)).toBeVisible()
  await pressButton(page, 'Save')

  await expect(page.getByText(/^(39\.9|40\.0)\d+° N, 4\.\d+° W$/)).toBeVisible()
})
