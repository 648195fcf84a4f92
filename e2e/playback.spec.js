import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { writeHistory } from '../dev/testing/historyFixtures'
import { buildState } from '../dev/testing/storedState'
import { createAlertRule } from '../src/store/alerts/createAlertRule'
import { expect, test } from './support/fixtures'
import { openTab } from './support/pageActions'
import { listMapAircraft, recordMapTraffic } from './support/recordMapTraffic'

async function openPlayback({ app, page }, rules) {
  const receiver = await app.startReceiver({ aircraft: [] })
  await recordMapTraffic(page)
  await app.open({
    state: buildState({ receivers: [receiver], rules }),
    device: { notificationPermission: 'granted' },
    writeLogbook: writeHistory(Date.now(), [
      { callsign: 'ASA118', ageMin: 120, hasTrack: true, sightings: { military: {} } },
      { callsign: 'DAL040', ageMin: 122, hasTrack: true }
    ])
  })
  await openTab(page, 'Sightings')
  await page.getByRole('button', { name: 'Play back ASA118' }).click()
  return receiver
}

test('playback shows all traffic of the moment and moves it', async ({ app, page }) => {
  await openPlayback({ app, page })
  await expect(page.getByText('Not live')).toBeVisible()
  await expect
    .poll(() => listMapAircraft(page))
    .toMatchObject([{ name: 'DAL040' }, { name: 'ASA118' }])

  await page.getByRole('radio', { name: '60 times speed' }).click()

  await expect.poll(async () => (await listMapAircraft(page)).at(-1)?.altFt).toBeLessThan(11000)
})

test('logging and alerts continue during playback', async ({ app, page }) => {
  const receiver = await openPlayback({ app, page }, [
    createAlertRule({ kind: 'callsignPrefix', value: 'KLM' })
  ])

  receiver.setBehavior({ aircraft: THREE_AIRCRAFT })

  await expect.poll(async () => (await app.getDevice()).notifications).toHaveLength(1)
  await expect
    .poll(() => app.queryDatabase('logbook.sqlite', 'SELECT COUNT(*) AS flightCount FROM flight'))
    .toEqual([{ flightCount: 5 }])
})
