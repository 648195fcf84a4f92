import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { SECOND_MS } from '../../src/tools/time'
import { openWithReceivers } from '../support/appActions'
import { expect, test } from '../support/fixtures'
import { openTab, pressButton } from '../support/pageActions'
import { listMapAircraft, recordMapTraffic } from '../support/recordMapTraffic'

const [KLM, UNITED, SOUTHWEST] = THREE_AIRCRAFT

test.beforeEach(({ page }) => recordMapTraffic(page))

test('Acceptance check 5: a hex from two receivers is one aircraft heard by both', async ({
  app,
  page
}) => {
  await openWithReceivers(app, [[KLM], [KLM]])

  await openTab(page, 'Traffic')
  await pressButton(page, /KLM1234/)

  await expect(page.getByText('1 aircraft · 1 on map')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Aircraft details' })).toContainText(
    /Heard by2 receivers(Rooftop.*Garage|Garage.*Rooftop)/
  )
})

test('Acceptance check 6: the map shows only the aircraft of the filtered receiver', async ({
  app,
  page
}) => {
  await openWithReceivers(app, [
    [KLM, UNITED],
    [UNITED, SOUTHWEST]
  ])
  await expect(page.getByLabel('3 aircraft')).toBeVisible()

  await page.getByRole('button', { name: 'Receiver filter' }).click()
  await page.getByRole('radio', { name: 'Garage' }).click()

  await expect
    .poll(async () => (await listMapAircraft(page)).map(({ name }) => name).sort())
    .toEqual(['SWA2432', 'UAL1974'])
})

test('Acceptance check 9: squawk 7700 is highlighted and gives an emergency sighting', async ({
  app,
  page
}) => {
  await openWithReceivers(app, [[{ ...SOUTHWEST, squawk: '7700' }]])

  await expect
    .poll(() => listMapAircraft(page))
    .toMatchObject([{ isEmergency: true, squawk: '7700' }])
  await openTab(page, 'Traffic')
  await expect(page.getByRole('button', { name: /SWA2432 7700/ })).toBeVisible()
  await openTab(page, 'Sightings')
  await expect(
    page.getByRole('button', { name: /Emergency.*SWA2432|SWA2432.*Emergency/ })
  ).toBeVisible()
})

test('Acceptance check 10: a stopped receiver is offline and unreachable, and reports open', async ({
  app,
  page
}) => {
  const [roof] = await openWithReceivers(app, [THREE_AIRCRAFT])
  await expect(page.getByLabel('3 aircraft')).toBeVisible()

  roof.setBehavior({ isStopped: true })
  await app.advanceClock(30 * SECOND_MS)

  await expect(page.getByText('Receiver unreachable')).toBeVisible()
  await pressButton(page, 'Receivers')
  await expect(page.getByRole('group', { name: 'Rooftop' })).toContainText('Offline')
  await page.getByRole('button', { name: 'Back' }).click()
  await openTab(page, 'Reports')
  await expect(page.getByText('Busiest hour')).toBeVisible()
})
