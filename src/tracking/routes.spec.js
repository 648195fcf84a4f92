import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'

const SOUTH = { code: 'STH', city: 'South', ...getPosition(400, 180) }
const NORTH = { code: 'NTH', city: 'North', ...getPosition(400, 0) }
const ROUTE = { origin: SOUTH, destination: NORTH }

function receiveRows(overridesList) {
  const rows = overridesList.map((overrides) =>
    buildRow({ flight: 'KLM1', alt_baro: 35000, ...overrides })
  )
  return createTrackerHarness({ routes: { KLM1: [SOUTH, NORTH] } }).receiveSequence(rows, 20)
}

describe('the route', () => {
  it('is shown from the first position', () => {
    expect(receiveRows([{}]).getAircraft().route).toEqual(ROUTE)
  })

  it('is found when the callsign arrives late', () => {
    expect(receiveRows([{ flight: null }, {}]).getFlight().route).toEqual(ROUTE)
  })

  it('is not stored for an aircraft that flies the other way', () => {
    expect(receiveRows([{ track: 180 }]).getFlight().route).toBeNull()
  })

  it('is hidden when the aircraft leaves it', () => {
    expect(receiveRows([{}, { track: 180 }]).getAircraft().route).toBeNull()
  })

  it('stays on the flight when the aircraft leaves it', () => {
    expect(receiveRows([{}, { track: 180 }]).getFlight().route).toEqual(ROUTE)
  })

  it('is dropped when the callsign changes', () => {
    expect(receiveRows([{}, { flight: 'KLM2' }]).getFlight().route).toBeNull()
  })
})
