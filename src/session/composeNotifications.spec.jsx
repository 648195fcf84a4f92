import { buildAlert } from '../../dev/testing/alertFixtures'
import { createFormatters, createI18n } from '../i18n'
import { composeNotifications } from './composeNotifications'

const { t } = createI18n('en-US')
const reference = { getTypeShortName: (typeCode) => (typeCode === 'C17' ? 'C-17' : null) }

function composeAlerts(alerts, { units = 'imperial', isDemo = false } = {}) {
  const formatters = createFormatters({ t, units, languageTag: 'en-US' })
  return composeNotifications(alerts, { t, formatters, reference, isDemo })
}

function buildAlerts(aircraftCount) {
  return Array.from({ length: aircraftCount }, (_, index) =>
    buildAlert({ hex: `ae000${index}`, callsign: `RCH${index}` })
  )
}

test('a notification says why, what, where and how high', () => {
  expect(composeAlerts([buildAlert({ flightId: 7 })])).toEqual([
    {
      title: 'Military',
      body: 'RCH418 · C-17 · 4.2 nm NW · 3,200 ft',
      data: { mode: 'real', hex: 'ae1460', flightId: '7' }
    }
  ])
})

test('measurements follow the selected units', () => {
  expect(composeAlerts([buildAlert()], { units: 'metric' })[0].body).toBe(
    'RCH418 · C-17 · 7.8 km NW · 975 m'
  )
})

test('unknown values are left out', () => {
  const alert = buildAlert({ callsign: null, typeCode: null, distanceNm: null, altFt: null })

  expect(composeAlerts([alert])[0].body).toBe('AE1460')
})

test('an overhead alert says when the aircraft passes', () => {
  const alert = buildAlert({ ruleKind: 'overhead', approach: { at: 58000 } })

  expect(composeAlerts([alert])[0].title).toBe('Overhead in 58 s')
})

test('one aircraft that matches two rules is one notification with both reasons', () => {
  const alerts = [buildAlert(), buildAlert({ ruleKind: 'lowPass' })]

  expect(composeAlerts(alerts).map(({ title }) => title)).toEqual(['Military · Low pass'])
})

test('three aircraft are three notifications', () => {
  expect(composeAlerts(buildAlerts(3))).toHaveLength(3)
})

test('four aircraft are one summary', () => {
  expect(composeAlerts(buildAlerts(4))).toEqual([
    {
      title: '4 aircraft match your alerts',
      body: 'RCH0, RCH1, RCH2, RCH3',
      data: { mode: 'real' }
    }
  ])
})

test('a summary names an emergency first', () => {
  const alerts = [...buildAlerts(6), buildAlert({ ruleKind: 'emergency', squawk: '7700' })]

  expect(composeAlerts(alerts)[0].body).toBe(
    'RCH418 (Emergency squawk 7700), RCH0, RCH1, RCH2, RCH3 and 2 more'
  )
})

test('a demo alert is marked', () => {
  expect(composeAlerts([buildAlert()], { isDemo: true })).toMatchObject([
    { title: 'DEMO · Military', data: { mode: 'demo' } }
  ])
})
