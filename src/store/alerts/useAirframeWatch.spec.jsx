import { screen } from '@testing-library/react-native'

import { buildStoredRule } from '../../../dev/testing/alertFixtures'
import { tapMap } from '../../../dev/testing/mapMessages'
import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import { pressButtons, readStoredSlice } from '../../../dev/testing/screenActions'

const REGISTRATION_RULE = buildStoredRule('airframe', { value: 'PHKZD' })

async function openSheet(options) {
  const app = await renderAppWithTraffic({
    device: { notificationPermission: 'granted' },
    ...options
  })
  tapMap('4840d6')
  await app.advanceClock(1)
  return app
}

test('watching creates a rule for the address, labelled with the registration', async () => {
  const app = await openSheet()

  await pressButtons(app, 'Watch this airframe')

  expect((await readStoredSlice(app, 'alerts')).rules).toMatchObject([
    { kind: 'airframe', value: '4840D6', registration: 'PH-KZD', enabled: true }
  ])
})

test('undo removes the new rule', async () => {
  const app = await openSheet()

  await pressButtons(app, 'Watch this airframe', 'Undo')

  expect((await readStoredSlice(app, 'alerts')).rules).toEqual([])
})

test('a rule for the registration counts as watching', async () => {
  await openSheet({ rules: [REGISTRATION_RULE] })

  expect(screen.queryByRole('button', { name: 'Watch this airframe' })).toBeNull()
})

test('watching enables an existing rule and unmutes the airframe', async () => {
  const app = await openSheet({
    rules: [{ ...REGISTRATION_RULE, enabled: false }],
    mutedHexes: ['4840d6']
  })

  await pressButtons(app, 'Watch this airframe')

  expect(await readStoredSlice(app, 'alerts')).toMatchObject({
    rules: [{ value: 'PHKZD', enabled: true }],
    mutedHexes: []
  })
})
