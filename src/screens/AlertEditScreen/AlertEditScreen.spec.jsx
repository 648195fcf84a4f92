import { screen } from '@testing-library/react-native'

import { buildStoredRule } from '../../../dev/testing/alertFixtures'
import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import {
  enterText,
  pressButtons,
  pressByRole,
  readStoredSlice
} from '../../../dev/testing/screenActions'

const LOW_PASS_RULE = buildStoredRule('lowPass', { altFt: 2000, distanceNm: 2 })

async function openNewRule(kindName, options) {
  const app = await renderAppWithTraffic(options)
  await pressButtons(app, 'Alerts', 'Add alert')
  await pressByRole(app, 'radio', kindName)
  return app
}

async function openLowPassRule(options) {
  const app = await renderAppWithTraffic({ rules: [LOW_PASS_RULE], ...options })
  await pressButtons(app, 'Alerts', /^Low pass/)
  return app
}

const readRules = async (app) => (await readStoredSlice(app, 'alerts')).rules

test('the editor says what the rule will do and how many aircraft match', async () => {
  const app = await openNewRule('Within distance')

  await enterText(app, 'Distance from Home', '20,5')

  expect(
    screen.getByText('Alerts you when an aircraft comes within 20.5 nm of Home.')
  ).toBeOnTheScreen()
  expect(screen.getByText('2 aircraft match now')).toBeOnTheScreen()
})

test('a new rule is stored with its normalised value and cooldown', async () => {
  const app = await openNewRule('Aircraft type')

  await enterText(app, 'ICAO type code', ' a388 ')
  await enterText(app, 'Cooldown', '120')
  await pressButtons(app, 'Save')

  expect(await readRules(app)).toMatchObject([{ kind: 'type', value: 'A388', cooldownMin: 120 }])
})

test('an invalid value gets a message beside its field', async () => {
  const app = await openNewRule('Aircraft type')

  await enterText(app, 'ICAO type code', '737-800')
  await pressButtons(app, 'Save')

  expect(screen.getByRole('alert')).toHaveTextContent(/^A type code has 2 to 4 letters/)
})

test('an ambiguous number gets a message that names both interpretations', async () => {
  const app = await openNewRule('Military')

  await enterText(app, 'Cooldown', '1,000')
  await pressButtons(app, 'Save')

  expect(screen.getByRole('alert')).toHaveTextContent(/^This could mean 1 or 1000\./)
})

test('a second rule with the same condition is refused', async () => {
  const app = await openNewRule('Military', { rules: [buildStoredRule('military')] })

  await pressButtons(app, 'Save')

  expect(await readRules(app)).toHaveLength(1)
})

test('changing the kind and back keeps the typed value', async () => {
  const app = await openNewRule('Callsign')
  await enterText(app, 'Callsign starts with', 'KLM')

  await pressByRole(app, 'radio', 'Military')
  await pressByRole(app, 'radio', 'Callsign')

  expect(screen.getByLabelText('Callsign starts with')).toHaveDisplayValue('KLM')
})

test('saving in metric units leaves untouched limits as they were', async () => {
  const app = await openLowPassRule({ units: 'metric' })

  await enterText(app, 'Cooldown', '10')
  await pressButtons(app, 'Save')

  expect(await readRules(app)).toEqual([{ ...LOW_PASS_RULE, cooldownMin: 10 }])
})

test('going back with edits asks first', async () => {
  const app = await openLowPassRule()

  await enterText(app, 'Height above Home', '900')
  await pressButtons(app, 'Back')

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

test('a deleted rule can be restored from the toast', async () => {
  const app = await openLowPassRule()
  await pressButtons(app, 'Delete alert')
  expect(await readRules(app)).toEqual([])

  await pressButtons(app, 'Undo')

  expect(await readRules(app)).toEqual([LOW_PASS_RULE])
})
