import { buildState } from '../dev/testing/storedState'
import { expect, test } from './support/fixtures'
import { openTab } from './support/pageActions'

// The demo traffic depends on the time of day. Its highest aircraft include airliners in cruise.
const CRUISING_AIRLINER_NAME = /^(AAL|ASA|DAL|SWA|UAL)\d+ /

test('the route of a demo airliner shows in its sheet and is stored on its flight', async ({
  app,
  page
}) => {
  await app.open({
    state: buildState({ demo: true, trafficSort: { column: 'altitude', isDescending: true } })
  })
  const routeLine = page.getByLabel(/^From .+ to /).filter({ visible: true })

  await openTab(page, 'Traffic')
  await page
    .getByRole('button', { name: CRUISING_AIRLINER_NAME })
    .filter({ hasNotText: 'No position' })
    .first()
    .click()
  const liveRouteText = await routeLine.textContent()

  await page.getByRole('button', { name: 'Open in logbook' }).click()
  await expect(page.getByRole('button', { name: 'Delete flight' })).toBeVisible()
  await expect(routeLine).toHaveText(liveRouteText)
})
