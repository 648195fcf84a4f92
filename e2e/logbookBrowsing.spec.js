import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { writeHistory } from '../dev/testing/historyFixtures'
import { buildState } from '../dev/testing/storedState'
import { expect, test } from './support/fixtures'
import { openTab, pressButton } from './support/pageActions'

const FLIGHTS = Array.from({ length: 110 }, (_, index) => ({
  callsign: `TST${index}`,
  ageMin: 20 + index * 30,
  hasTrack: index === 0
}))

const getRow = (page, callsign) => page.getByRole('button', { name: new RegExp(`^${callsign},`) })

async function openLogbook({ app, page }) {
  const receiver = await app.startReceiver({ aircraft: [] })
  await app.open({
    state: buildState({ receivers: [receiver] }),
    writeLogbook: writeHistory(Date.now(), FLIGHTS)
  })
  await openTab(page, 'Logbook')
  await getRow(page, 'TST3').hover()
  return receiver
}

async function scrollToRow(page, callsign) {
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(getRow(page, callsign)).toBeAttached({ timeout: 150 })
  }).toPass({ intervals: [0] })
  await getRow(page, callsign).hover()
}

test('scrolling loads every page', async ({ app, page }) => {
  await openLogbook({ app, page })
  await scrollToRow(page, 'TST109')
  await expect(getRow(page, 'TST109')).toBeInViewport()
})

test('new flights do not move a scrolled list', async ({ app, page }) => {
  const receiver = await openLogbook({ app, page })
  await scrollToRow(page, 'TST30')
  const boxBefore = await getRow(page, 'TST30').boundingBox()

  receiver.setBehavior({ aircraft: THREE_AIRCRAFT })

  await expect(page.getByRole('button', { name: 'New flights' })).toBeVisible()
  expect(await getRow(page, 'TST30').boundingBox()).toEqual(boxBefore)
})

test('a flight deleted from a later page leaves the list', async ({ app, page }) => {
  await openLogbook({ app, page })
  await scrollToRow(page, 'TST60')

  await getRow(page, 'TST60').click()
  await page.getByRole('button', { name: 'Delete flight' }).click()
  await pressButton(page, 'Delete')

  await expect(getRow(page, 'TST61')).toBeVisible()
  await expect(getRow(page, 'TST60')).toBeHidden()
})

test('dragging over the altitude chart moves the scrubber', async ({ app, page }) => {
  await openLogbook({ app, page })
  await getRow(page, 'TST0').click()
  const chart = page.getByRole('slider')
  await chart.hover()
  const { x, y, width } = await chart.boundingBox()

  await page.mouse.down()
  await page.mouse.move(x + width + 10, y + 70, { steps: 10 })
  await page.mouse.up()

  await expect(chart).toHaveAttribute('aria-valuetext', /3,000 ft/)
})
