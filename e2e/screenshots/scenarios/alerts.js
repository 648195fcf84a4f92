import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildAlert, buildStoredRule, MILITARY_ROW } from '../../../dev/testing/alertFixtures'
import { buildState } from '../../../dev/testing/storedState'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/tools/time'
import { pressButton } from '../../support/pageActions'

const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click()

function buildRules(nowMs) {
  return [
    buildStoredRule('emergency', { lastFiredAt: nowMs - 2 * MINUTE_MS }),
    buildStoredRule('military', { lastFiredAt: nowMs - 6 * MINUTE_MS }),
    buildStoredRule('lowPass', { altFt: 1000, distanceNm: 2, lastFiredAt: nowMs - DAY_MS }),
    buildStoredRule('airframe', { value: '4840D6', registration: 'PH-KZD' }),
    buildStoredRule('type', { value: 'A388', cooldownMin: 120, lastFiredAt: nowMs - 9 * DAY_MS }),
    buildStoredRule('callsignPrefix', { value: 'QFA', enabled: false }),
    buildStoredRule('withinDistance', { distanceNm: 1, cooldownMin: 10, enabled: false }),
    buildStoredRule('overhead', { distanceNm: 3 })
  ]
}

export async function captureEmpty({ app, page, capture }) {
  await app.open({
    state: buildState({ home: null }),
    device: { notificationPromptAnswer: 'denied' }
  })
  await pressButton(page, 'Alerts')
  await capture('empty')
  await pressButton(page, 'Add Low pass')
  await capture('denied-without-home')
  await chooseOption(page, 'Recent')
  await capture('recent-empty')
}

export async function captureRules({ app, page, capture }) {
  const state = buildState({ rules: buildRules(app.clock.getNowMs()) })
  await app.open({ state, device: { notificationPermission: 'granted' } })
  await pressButton(page, 'Alerts')
  await capture('rules')
  await pressButton(page, /^Low pass/)
  await capture('edit-low-pass')
}

export async function captureEditor({ app, page, capture }) {
  const receiver = await app.startReceiver({ aircraft: THREE_AIRCRAFT })
  await app.open({ state: buildState({ receivers: [receiver], units: 'metric', home: null }) })
  await pressButton(page, 'Alerts')
  await pressButton(page, 'Add alert')
  await pressButton(page, 'Save')
  await capture('edit-invalid')
  await chooseOption(page, 'Callsign')
  await page.getByRole('textbox', { name: 'Callsign starts with' }).fill('KLM')
  await capture('edit-callsign')
  await chooseOption(page, 'Will pass overhead')
  await capture('edit-without-home')
}

export async function captureRecent({ app, page, capture }) {
  const at = app.clock.getNowMs() - 30 * MINUTE_MS
  const alerts = [
    buildAlert({
      at: at - DAY_MS,
      ruleKind: 'lowPass',
      hex: 'a3ef7e',
      callsign: 'UAL1974',
      typeCode: 'B738',
      altFt: 900
    }),
    buildAlert({
      at,
      ruleKind: 'overhead',
      hex: '485f82',
      callsign: 'KLM601',
      typeCode: 'B78X',
      approach: { at: at + MINUTE_MS }
    }),
    buildAlert({
      at,
      ruleKind: 'emergency',
      hex: 'abc123',
      callsign: null,
      typeCode: null,
      squawk: '7700',
      distanceNm: null
    })
  ]
  const receiver = await app.startReceiver({ aircraft: [MILITARY_ROW] })
  await app.open({
    state: buildState({
      receivers: [receiver],
      rules: [buildStoredRule('military')],
      mutedHexes: ['a3ef7e'],
      units: 'metric'
    }),
    device: { notificationPermission: 'denied' },
    writeLogbook: (logbook) => logbook.write({ alerts })
  })
  await app.advanceClock(SECOND_MS)
  await capture('toast')
  await pressButton(page, 'Alerts')
  await chooseOption(page, 'Recent')
  await capture('recent')
}
