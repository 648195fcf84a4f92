import { screen } from '@testing-library/react-native'

import { buildStoredRule, MILITARY_ROW } from '../../dev/testing/alertFixtures'
import { renderAppWithTraffic } from '../../dev/testing/renderAppWithTraffic'
import { readStoredSlice } from '../../dev/testing/screenActions'
import { SECOND_MS } from '../tools/time'

const ANY_AIRCRAFT_RULE = buildStoredRule('withinDistance', { distanceNm: 500 })

test('without permission, several aircraft are one toast', async () => {
  await renderAppWithTraffic({
    rules: [ANY_AIRCRAFT_RULE],
    device: { notificationPermission: 'denied' }
  })

  expect(
    screen.getByText('3 aircraft match your alerts KLM1234, UAL1974, SWA2432')
  ).toBeOnTheScreen()
})

test('a notification that cannot be posted becomes a toast', async () => {
  const app = await renderAppWithTraffic({
    rules: [buildStoredRule('military')],
    device: { notificationPermission: 'granted' }
  })
  jest.spyOn(app.platform.notifications, 'show').mockRejectedValue(new Error('No channel'))

  app.receivers[0].setBehavior({ aircraft: [MILITARY_ROW] })
  await app.advanceClock(2 * SECOND_MS)

  expect(screen.getByText('Military RCH418 · C-17 · 4.2 nm NW · 3,200 ft')).toBeOnTheScreen()
})

test('a demo alert leaves lastFiredAt of its rule unchanged', async () => {
  const app = await renderAppWithTraffic({
    rules: [ANY_AIRCRAFT_RULE],
    demo: true,
    device: { notificationPermission: 'granted' }
  })

  expect(app.getDevice().notifications[0].title).toMatch(/^DEMO · /)
  expect((await readStoredSlice(app, 'alerts')).rules[0].lastFiredAt).toBeNull()
})
