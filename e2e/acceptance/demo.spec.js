import { SECOND_MS } from '../../src/tools/time'
import { countRecords } from '../support/appActions'
import { expect, test } from '../support/fixtures'
import { acceptDisclaimer, pressButton } from '../support/pageActions'
import { listMapAircraft, recordMapTraffic } from '../support/recordMapTraffic'

const BANNER_TEXT = 'Sample traffic, not from a receiver'

async function countMovedAircraft(page, earlierAircraft) {
  const laterAircraft = await listMapAircraft(page)
  return earlierAircraft.filter(({ hex, lat }) =>
    laterAircraft.some((aircraft) => aircraft.hex === hex && aircraft.lat !== lat)
  ).length
}

test('Acceptance check 11: the demo shows moving traffic, and deleting it leaves no records', async ({
  app,
  page
}) => {
  await recordMapTraffic(page)
  await app.open()
  await acceptDisclaimer(page)
  await pressButton(page, 'Try demo')

  await expect(page.getByText(BANNER_TEXT)).toBeVisible()
  await expect.poll(async () => (await listMapAircraft(page)).length).toBeGreaterThan(30)
  const earlierAircraft = await listMapAircraft(page)
  await app.advanceClock(5 * SECOND_MS)
  await expect.poll(() => countMovedAircraft(page, earlierAircraft)).toBeGreaterThan(20)

  await pressButton(page, 'Settings')
  await expect(page.getByText(/^[1-9][\d,]* flights · /)).toBeVisible()
  await page.getByRole('switch', { name: 'Demo mode' }).click()
  await pressButton(page, 'Delete')

  await expect(page.getByText('Demo records deleted')).toBeVisible()
  await expect(page.getByText(BANNER_TEXT)).toBeHidden()
  await expect(page.getByText(/^0 flights · /)).toBeVisible()
  expect(await countRecords(app, 'demo-logbook.sqlite')).toBeNull()
  expect(await countRecords(app, 'logbook.sqlite')).toBe(0)
})
