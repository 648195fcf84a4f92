import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { COLORS } from '../src/styles/tokens'
import { SECOND_MS } from '../src/tools/time'
import { openWithReceivers } from './support/appActions'
import { expect, test } from './support/fixtures'
import { openTab, pressButton } from './support/pageActions'

const [KLM, , SOUTHWEST] = THREE_AIRCRAFT

async function recordTraffic(app, aircraftLists) {
  await openWithReceivers(app, aircraftLists)
  await app.advanceClock(10 * SECOND_MS, 2 * SECOND_MS)
}

/** Runs in the map page. Counts the translucent pixels of the `#RRGGBB` value `color`. */
function countOutlinePixels(canvas, color) {
  const expectedRgb = color.match(/\w\w/g).map((channel) => parseInt(channel, 16))
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  let pixelCount = 0
  for (let index = 0; index < data.length; index += 4) {
    const hasColor = expectedRgb.every(
      (value, offset) => Math.abs(data[index + offset] - value) < 4
    )
    if (hasColor && data[index + 3] > 64) pixelCount++
  }
  return pixelCount
}

test('Reports counts the flights of a receiver and opens those of a top type', async ({
  app,
  page
}) => {
  await recordTraffic(app, [THREE_AIRCRAFT])
  await openTab(page, 'Reports')
  await expect(page.getByText('Busiest hour')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Highest/ })).toContainText('37,000 ft')

  await pressButton(page, /^F70.*, 1 flight$/)

  await expect(page.getByRole('tab', { name: 'Logbook' })).toHaveAttribute('aria-selected', 'true')
  await expect(page.getByRole('button', { name: /KLM1234/ })).toBeInViewport()
  await expect(page.getByRole('button', { name: /UAL1974/ })).toHaveCount(0)
})

test('coverage of two receivers is recorded, plotted and drawn on the map', async ({
  app,
  page
}) => {
  const background = page.frameLocator('iframe').locator('#background')
  const countMapPixels = () => background.evaluate(countOutlinePixels, COLORS.primary)
  await recordTraffic(app, [[KLM, SOUTHWEST], [KLM]])
  expect(await countMapPixels()).toBe(0)

  await openTab(page, 'Reports')
  await pressButton(page, /Open coverage$/)
  await expect(page.getByRole('img', { name: /^Polar plot/ })).toHaveAccessibleName(
    /Rooftop reaches 23\.1 nm to the NNW\. Garage reaches 12\.8 nm to the ENE\.$/
  )
  await expect(page.getByTestId('coverage-outline')).toHaveCount(2)
  await expect(page.getByTestId('coverage-receiver-1')).toContainText(
    'Flights heard2Only this one1'
  )

  await page.getByRole('switch', { name: /^Show outline on the map/ }).click()
  await pressButton(page, 'Back')
  await openTab(page, 'Map')

  await expect.poll(countMapPixels).toBeGreaterThan(100)
})
