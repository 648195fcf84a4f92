import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow } from '../../dev/testing/trafficFixtures'
import { normalizeIdentifier } from '.'

const AIRFRAME = { registration: 'PH-KZD', typeCode: 'F70', operator: 'KLM Cityhopper' }

function getFlightAfter(overridesList, airframe = AIRFRAME) {
  const harness = createTrackerHarness({ airframes: { '4840d6': airframe } })
  return harness.receiveSequence(overridesList.map(buildRow)).getFlight()
}

describe('identity', () => {
  it('comes from the lookup when the receiver sends none', () => {
    expect(getFlightAfter([{}])).toMatchObject(AIRFRAME)
  })

  it("prefers the receiver's registration and type, also when they arrive later", () => {
    expect(getFlightAfter([{}, { r: 'PH-NEW', t: 'E190' }])).toMatchObject({
      registration: 'PH-NEW',
      typeCode: 'E190'
    })
  })

  it("prefers the callsign's airline to the lookup's operator", () => {
    expect(getFlightAfter([{ flight: 'KLM1234' }]).operator).toBe('KLM')
  })

  it('keeps the last known values when a document omits them', () => {
    expect(getFlightAfter([{ flight: 'KLM1', r: 'PH-NEW', t: 'E190' }, {}])).toMatchObject({
      callsign: 'KLM1',
      registration: 'PH-NEW',
      typeCode: 'E190',
      operator: 'KLM'
    })
  })

  it('follows a change of callsign', () => {
    expect(getFlightAfter([{ flight: 'KLM1' }, { flight: 'KLM2' }]).callsign).toBe('KLM2')
  })

  it('ignores an older callsign from a slower receiver', () => {
    const harness = createTrackerHarness().receive(buildRow({ flight: 'KLM2' }))
    harness.receive(buildRow({ flight: 'KLM1', seen: 30 }), 'shed')
    expect(harness.getFlight().callsign).toBe('KLM2')
  })

  it('is military when the lookup flags it', () => {
    expect(getFlightAfter([{}], { military: true }).military).toBe(true)
  })

  it('stays military after one receiver has flagged it', () => {
    expect(getFlightAfter([{ dbFlags: 1 }, { flight: 'RCH1' }]).military).toBe(true)
  })

  it.each([{ category: 'C0' }, { category: 'C5' }, { t: 'GND' }, { t: 'TWR' }])(
    'is a surface object with %j',
    (overrides) => {
      expect(getFlightAfter([overrides]).isSurfaceObject).toBe(true)
    }
  )
})

describe('normalizeIdentifier', () => {
  it('ignores case, spaces and hyphens', () => {
    expect(normalizeIdentifier(' ph-b ko ')).toBe('PHBKO')
  })
})
