import { SECOND_MS } from '../../src/tools/time'
import { expect, test } from '../support/fixtures'
import { pressButton } from '../support/pageActions'
import { listMapAircraft, recordMapTraffic } from '../support/recordMapTraffic'

const BANNER_TEXT = 'Sample traffic, not from a receiver'
const RECORD_COUNT_SQL = `
  SELECT (SELECT COUNT(*) FROM flight) + (SELECT COUNT(*) FROM sighting)
    + (SELECT COUNT(*) FROM airframe) AS recordCount`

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
  await page.getByRole('checkbox', { name: 'I understand' }).click()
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
  expect(await app.queryDatabase('demo-logbook.sqlite', RECORD_COUNT_SQL)).toBeNull()
  expect(await app.queryDatabase('logbook.sqlite', RECORD_COUNT_SQL)).toEqual([{ recordCount: 0 }])
})
