import AIRFRAMES from '../../assets/reference/airframes.json'
import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { TEST_HOME } from '../../dev/testing/storedState'
import { APP_MESSAGE, decodeTrack } from '../../src/mapPage/messages'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/time'
import { countRecords, openWithReceivers } from '../support/appActions'
import { expect, test } from '../support/fixtures'
import { acceptDisclaimer, openTab, pressButton } from '../support/pageActions'
import { findLastMapMessage, recordMapTraffic } from '../support/recordMapTraffic'

const [KLM] = THREE_AIRCRAFT

async function openWithAircraft(app, aircraft) {
  const [receiver] = await openWithReceivers(app, [aircraft], { dialect: 'specification' })
  return receiver
}

test('Acceptance check 1: a fresh install has an empty Logbook and no records', async ({
  app,
  page
}) => {
  await app.open()
  await acceptDisclaimer(page)
  await page.getByRole('button', { name: 'Enter address' }).click()
  await pressButton(page, 'Back')

  await openTab(page, 'Logbook')

  await expect(page.getByText('No flights yet')).toBeVisible()
  expect(await countRecords(app, 'logbook.sqlite')).toBe(0)
})

test('Acceptance check 4: an aircraft at 1500 ft over Home gives one Low pass sighting', async ({
  app,
  page
}) => {
  await openWithAircraft(app, [{ ...KLM, lat: TEST_HOME.lat, lon: TEST_HOME.lon, alt_baro: 1500 }])
  const lowPassCards = page.getByRole('button', { name: /Low pass.*KLM1234/ })

  await openTab(page, 'Sightings')
  await expect(lowPassCards).toContainText('at 0.0 nm')
  await app.advanceClock(30 * SECOND_MS, 3 * SECOND_MS)

  await expect(lowPassCards).toHaveCount(1)
  expect(
    await app.queryDatabase('logbook.sqlite', "SELECT kind FROM sighting WHERE kind = 'lowPass'")
  ).toEqual([{ kind: 'lowPass' }])
})

test('Acceptance check 7: a flight closes after 10 min of silence and shows its track', async ({
  app,
  page
}) => {
  await recordMapTraffic(page)
  const receiver = await openWithAircraft(app, [KLM])
  await openTab(page, 'Logbook')
  await pressButton(page, /^KLM1234,/)
  for (const lon of [-118.11, -118.1]) {
    receiver.setBehavior({ aircraft: [{ ...KLM, lon }] })
    await app.advanceClock(10 * SECOND_MS, 5 * SECOND_MS)
  }
  await expect(page.getByText('Still being logged')).toBeVisible()

  receiver.setBehavior({ aircraft: [] })
  await app.advanceClock(10 * MINUTE_MS + 10 * SECOND_MS, MINUTE_MS)

  await expect(page.getByText('Still being logged')).toBeHidden()
  await expect(page.getByRole('img', { name: 'Ground track of KLM1234' })).toBeVisible()
  const track = decodeTrack(await findLastMapMessage(page, APP_MESSAGE.track))
  expect([...new Set(track.map(({ lon }) => lon))]).toEqual([-118.12, -118.11, -118.1])
})

test('Acceptance check 12: of 50 flights, a type code lists only its own and is a top type', async ({
  app,
  page
}) => {
  const airframes = [
    ...AIRFRAMES.filter(([, , typeCode]) => typeCode === 'B738').slice(0, 8),
    ...AIRFRAMES.filter(([, , typeCode]) => typeCode !== 'B738').slice(0, 42)
  ]
  await openWithAircraft(
    app,
    airframes.map(([hex], index) => ({ ...KLM, hex, flight: `TST${index}` }))
  )
  await openTab(page, 'Logbook')
  await expect(page.getByText('50 flights').first()).toBeVisible()

  await page.getByRole('searchbox').fill('b738')

  await expect(page.getByRole('button', { name: /^TST\d+,/ })).toHaveText(Array(8).fill(/· B738/))
  await openTab(page, 'Reports')
  await expect(page.getByRole('button', { name: /^B738.*8 flights/ })).toBeVisible()
})
