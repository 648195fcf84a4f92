import { screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildStoredRule, MILITARY_ROW } from '../../../dev/testing/alertFixtures'
import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import { pressButtons, pressByRole, readStoredSlice } from '../../../dev/testing/screenActions'
import { MINUTE_MS } from '../../tools/time'

async function openAlerts(options) {
  const app = await renderAppWithTraffic(options)
  await pressButtons(app, 'Alerts')
  return app
}

async function openRecentAlerts(options) {
  const app = await openAlerts({
    aircraftLists: [[MILITARY_ROW]],
    rules: [buildStoredRule('military', { cooldownMin: 1 })],
    device: { notificationPermission: 'granted' },
    ...options
  })
  await pressByRole(app, 'radio', 'Recent')
  return app
}

test('a one-tap low pass rule takes the sighting thresholds', async () => {
  const app = await openAlerts({ lowPassFt: 1500, lowPassNm: 3 })

  await pressButtons(app, 'Add Low pass')

  expect((await readStoredSlice(app, 'alerts')).rules).toMatchObject([
    { kind: 'lowPass', altFt: 1500, distanceNm: 3, cooldownMin: 30, enabled: true }
  ])
})

test('the permission is requested by the first rule and no earlier', async () => {
  const app = await openAlerts()
  expect(app.getDevice().notificationPermission).toBe('undetermined')

  await pressButtons(app, 'Add Military')

  expect(app.getDevice().notificationPermission).toBe('granted')
})

test('rules without a requested permission offer to turn notifications on', async () => {
  const app = await openAlerts({ rules: [buildStoredRule('military')] })

  await pressButtons(app, 'Turn on')

  expect(screen.queryByText('Notifications are off')).toBeNull()
})

test('a switch turns its rule off', async () => {
  const app = await openAlerts({ rules: [buildStoredRule('military')] })

  await pressByRole(app, 'switch', 'Military')

  expect(screen.getByText('0 of 1 rule on')).toBeOnTheScreen()
})

test('a rule shows when it last fired', async () => {
  await openAlerts({ rules: [buildStoredRule('callsignPrefix', { value: 'KLM' })] })

  expect(screen.getByText(/^30 min cooldown · Last \d\d:\d\d$/)).toBeOnTheScreen()
})

test('a distance rule says that it needs Home', async () => {
  await openAlerts({ rules: [buildStoredRule('withinDistance', { distanceNm: 2 })], home: null })

  expect(screen.getByText('Needs a Home location')).toBeOnTheScreen()
})

test('a fired alert is listed', async () => {
  await openRecentAlerts()

  expect(screen.getByText('RCH418 · C-17 · 4.2 nm NW · 3,200 ft')).toBeOnTheScreen()
})

test('a muted airframe does not alert after its cooldown', async () => {
  const app = await openRecentAlerts()

  await pressButtons(app, 'Mute RCH418')
  await app.advanceClock(1.5 * MINUTE_MS)

  expect(app.getDevice().notifications).toHaveLength(1)
})

test('a muted airframe without a recent alert can be unmuted', async () => {
  const app = await openRecentAlerts({ aircraftLists: [THREE_AIRCRAFT], mutedHexes: ['4840d6'] })

  await pressButtons(app, 'Unmute PH-KZD')

  expect((await readStoredSlice(app, 'alerts')).mutedHexes).toEqual([])
})
