import { buildState } from '../dev/testing/storedState'
import { expect, test } from './support/fixtures'

test('the route of a demo airliner shows in its sheet and is stored on its flight', async ({
  app,
  page
}) => {
  await app.open({ state: buildState({ demo: true }) })
  const loadRoutedFlights = () =>
    app.queryDatabase(
      'demo-logbook.sqlite',
      "SELECT callsign, route FROM flight WHERE state = 'open' AND route <> 'null' ORDER BY minDistNm LIMIT 1"
    )
  await expect.poll(loadRoutedFlights).toHaveLength(1)
  const [{ callsign, route }] = await loadRoutedFlights()
  const { origin, destination } = JSON.parse(route)
  const routeLine = page
    .getByLabel(`From ${origin.city} to ${destination.city}`)
    .filter({ visible: true })

  await page.getByRole('tab', { name: 'Traffic' }).click()
  await page.getByRole('button', { name: callsign }).click()
  await expect(routeLine).toContainText(origin.code)

  await page.getByRole('button', { name: 'Open in logbook' }).click()
  await expect(page.getByRole('button', { name: 'Delete flight' })).toBeVisible()
  await expect(routeLine).toContainText(destination.code)
})
