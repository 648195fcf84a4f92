import { buildStoredRule } from '../../dev/testing/alertFixtures'
import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition, HOME } from '../../dev/testing/trafficFixtures'
import { configureTracker, matchesAlertRule } from '.'

const MILITARY_RULE = buildStoredRule('military')
const MILITARY_ROW = buildRow({ dbFlags: 1 })
const LOW_PASS_LIMITS = { altFt: 2000, distanceNm: 5 }
const INBOUND = { gs: 360, track: 180 }

const createHarness = (...alertRules) => createTrackerHarness({ alertRules })

describe.each([
  ['airframe', { value: '4840D6' }, {}, { hex: '4840d7' }],
  ['airframe', { value: 'ph kzd' }, { r: 'PH-KZD' }, { r: 'PH-KZDA' }],
  ['callsignPrefix', { value: 'rch' }, { flight: 'RCH418' }, { flight: 'ARCH1' }],
  ['type', { value: 'c17' }, { t: 'C17' }, { t: 'C172' }],
  ['military', {}, { dbFlags: 1 }, { dbFlags: 8 }],
  [
    'lowPass',
    LOW_PASS_LIMITS,
    { ...getPosition(4), alt_baro: 2000 },
    { ...getPosition(4), alt_baro: 'ground' }
  ],
  ['emergency', {}, { squawk: '7500' }, { squawk: '7000' }],
  ['withinDistance', { distanceNm: 10 }, getPosition(9.9), { lat: null }],
  [
    'overhead',
    { distanceNm: 1 },
    { ...getPosition(5.9), ...INBOUND },
    { ...getPosition(6.1), ...INBOUND }
  ]
])('a rule of kind %s with %j', (kind, limits, matchingFields, otherFields) => {
  const rule = buildStoredRule(kind, limits)
  const receiveFields = (fields) => createHarness(rule).receive(buildRow(fields))

  it('fires for a matching aircraft', () => {
    expect(receiveFields(matchingFields).alerts).toHaveLength(1)
  })

  it('does not fire for another aircraft', () => {
    expect(receiveFields(otherFields).alerts).toEqual([])
  })

  it('gives the same results for live aircraft', () => {
    const matchesFields = (fields) =>
      matchesAlertRule(rule, receiveFields(fields).getAircraft(), { home: HOME, nowMs: 0 })
    expect([matchingFields, otherFields].map(matchesFields)).toEqual([true, false])
  })

  it('fires for a ground vehicle only if it is an airframe rule', () => {
    const { alerts } = receiveFields({ ...matchingFields, category: 'C1' })
    expect(alerts).toHaveLength(kind === 'airframe' ? 1 : 0)
  })
})

describe('an alert', () => {
  it('holds the identity, position and altitude', () => {
    const row = buildRow({ dbFlags: 1, flight: 'RCH418', t: 'C17', ...getPosition(4.2, 315) })
    expect(createHarness(MILITARY_RULE).receive(row).alerts).toMatchObject([
      {
        ruleId: 'military',
        hex: '4840d6',
        flightId: 1,
        callsign: 'RCH418',
        typeCode: 'C17',
        altFt: 10000,
        distanceNm: expect.closeTo(4.2),
        bearingDeg: expect.closeTo(315),
        cooldownUntil: 1_800_000
      }
    ])
  })

  it('fires when the callsign arrives after the first message', () => {
    const harness = createHarness(buildStoredRule('callsignPrefix', { value: 'RCH' }))
    expect(harness.receiveSequence([buildRow(), buildRow({ flight: 'RCH1' })]).alerts).toHaveLength(
      1
    )
  })

  it('fires for a live aircraft when its rule is added', () => {
    const harness = createHarness().receive(MILITARY_ROW)
    configureTracker(harness.tracker, { home: HOME, alertRules: [MILITARY_RULE] })
    expect(harness.receive(MILITARY_ROW).alerts).toHaveLength(1)
  })

  it('does not fire for a disabled rule', () => {
    const harness = createHarness({ ...MILITARY_RULE, enabled: false })
    expect(harness.receive(MILITARY_ROW).alerts).toEqual([])
  })

  it('does not fire for a muted airframe', () => {
    const harness = createTrackerHarness({ alertRules: [MILITARY_RULE], mutedHexes: ['4840d6'] })
    expect(harness.receive(MILITARY_ROW).alerts).toEqual([])
  })

  it('does not fire for an implausible position', () => {
    const harness = createHarness(buildStoredRule('withinDistance', { distanceNm: 2 }))
    expect(harness.receiveSequence([buildRow(), buildRow(getPosition(1))]).alerts).toEqual([])
  })
})

describe('the cooldown', () => {
  const receiveTwice = (intervalSec) =>
    createHarness(MILITARY_RULE).receiveSequence([MILITARY_ROW, MILITARY_ROW], intervalSec)

  it('suppresses a repeat, also in a new flight', () => {
    expect(receiveTwice(1799).alerts).toHaveLength(1)
  })

  it('ends after its minutes', () => {
    expect(receiveTwice(1800).alerts).toHaveLength(2)
  })

  it('is separate for each hex', () => {
    const rows = [MILITARY_ROW, { ...MILITARY_ROW, hex: 'ae1460' }]
    expect(createHarness(MILITARY_RULE).receiveSequence(rows).alerts).toHaveLength(2)
  })

  it('is separate for each rule', () => {
    const harness = createHarness(MILITARY_RULE, { ...MILITARY_RULE, id: 'second' })
    expect(harness.receive(MILITARY_ROW).alerts).toHaveLength(2)
  })
})
