import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { buildStoredRule, MILITARY_ROW } from '../../dev/testing/alertFixtures'
import { buildState, TEST_HOME } from '../../dev/testing/storedState'
import { getDestination } from '../../src/tools/geo'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/time'
import { expect, test } from '../support/fixtures'
import { pressButton } from '../support/pageActions'

const listNotifications = async (app) => (await app.getDevice()).notifications

/**
 * Adds a rule through the editor, while a receiver without registrations or types hears nothing.
 */
async function openWithNewRule({ app, page }, kindName, textsByLabel = {}) {
  const receiver = await app.startReceiver({ dialect: 'specification', aircraft: [] })
  await app.open({ state: buildState({ receivers: [receiver] }) })
  await pressButton(page, 'Alerts')
  await pressButton(page, 'Add alert')
  await page.getByRole('radio', { name: kindName }).click()
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text)
  }
  await pressButton(page, 'Save')
  await expect(page.getByText('1 of 1 rule on')).toBeVisible()
  return receiver
}

async function fireRegistrationAlert({ app, page }) {
  const receiver = await openWithNewRule({ app, page }, 'Airframe', {
    'Registration or ICAO hex': 'ph-kzd'
  })
  receiver.setBehavior({ aircraft: THREE_AIRCRAFT })
  await expect
    .poll(() => listNotifications(app))
    .toMatchObject([
      {
        title: 'Airframe PH-KZD',
        body: expect.stringMatching(/^KLM1234 · .+ · 12\.8 nm ENE · 8,500 ft$/)
      }
    ])
  return receiver
}

test('Acceptance check 8: a registration rule notifies once in 30 minutes', async ({
  app,
  page
}) => {
  await fireRegistrationAlert({ app, page })

  await app.advanceClock(29 * MINUTE_MS)
  expect(await listNotifications(app)).toHaveLength(1)

  await app.advanceClock(MINUTE_MS, 30 * SECOND_MS)
  await expect.poll(() => listNotifications(app)).toHaveLength(2)
})

test('Acceptance check 8: the cooldown survives a restart', async ({ app, page }) => {
  await fireRegistrationAlert({ app, page })
  await app.advanceClock(SECOND_MS)

  await app.restart()
  await app.advanceClock(29 * MINUTE_MS)

  await expect(page.getByLabel('3 aircraft')).toBeVisible()
  expect(await listNotifications(app)).toHaveLength(1)
})

test('a pressed notification opens the aircraft on the map', async ({ app, page }) => {
  await fireRegistrationAlert({ app, page })

  await app.pressNotification(1)

  await expect(page.getByRole('region', { name: 'Aircraft details' })).toContainText('KLM1234')
})

test('"Will pass overhead" fires about a minute before the pass', async ({ app, page }) => {
  const receiver = await openWithNewRule({ app, page }, 'Will pass overhead')
  const speedKt = 240
  const passAt = app.clock.getNowMs() + 100 * SECOND_MS

  async function flyUntil(leadMs) {
    while (app.clock.getNowMs() < passAt - leadMs) {
      const distanceNm = ((passAt - app.clock.getNowMs()) / (60 * MINUTE_MS)) * speedKt
      const position = getDestination(TEST_HOME, 180, distanceNm)
      receiver.setBehavior({
        aircraft: [{ ...THREE_AIRCRAFT[0], ...position, gs: speedKt, track: 0 }]
      })
      await app.advanceClock(2 * SECOND_MS, 2 * SECOND_MS)
    }
  }

  await flyUntil(75 * SECOND_MS)
  expect(await listNotifications(app)).toEqual([])

  await flyUntil(45 * SECOND_MS)
  expect(await listNotifications(app)).toMatchObject([
    { title: expect.stringMatching(/^Overhead in (5\d|60) s$/) }
  ])
})

test.describe('with notification permission denied', () => {
  test.beforeEach(async ({ app }) => {
    const receiver = await app.startReceiver({ aircraft: [MILITARY_ROW] })
    await app.open({
      state: buildState({ receivers: [receiver], rules: [buildStoredRule('military')] }),
      device: { notificationPermission: 'denied' }
    })
  })

  test('an alert appears in the app', async ({ page }) => {
    await expect(page.getByText('RCH418 · C-17 · 4.2 nm NW · 3,200 ft')).toBeVisible()
  })

  test('Settings shows a banner until the user returns with permission', async ({ app, page }) => {
    await pressButton(page, 'Settings')
    await expect(page.getByText('Notifications are off')).toBeVisible()
    await pressButton(page, 'Open settings')
    expect((await app.getDevice()).settingsOpenCount).toBe(1)

    await app.setDevice({ isActive: false, notificationPermission: 'granted' })
    await app.setDevice({ isActive: true })

    await expect(page.getByText('Notifications are off')).toBeHidden()
  })
})
