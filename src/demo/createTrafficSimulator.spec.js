import { START_MS } from '../../dev/testing/createSimulatedClock'
import { setUpReference } from '../../dev/testing/referenceFixtures'
import { parseAircraftRow } from '../receivers/parseAircraftRow'
import { openReference, selectRouteLeg } from '../reference'
import { getDistanceNm } from '../tools/geo'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'
import { FLIGHT_TIMEOUT_MS } from '../tracking'
import { DEMO_HOME } from './createDemo'
import { createTrafficSimulator } from './createTrafficSimulator'
import { AIRLINES, MAJOR_AIRPORT_CODES } from './fleet/airlines'
import { unprojectPoint } from './plane'

const AMSTERDAM = { lat: 52.35, lon: 4.9, elevationFt: 0 }

const context = setUpReference()

function createSimulator(options) {
  const { reference } = context
  return createTrafficSimulator({ reference, home: DEMO_HOME, hasRegionalFleet: true, ...options })
}

function getMergedRows(simulator, nowMs) {
  const rows = [...simulator.getRows(nowMs, 1), ...simulator.getRows(nowMs, 0)]
  return [...new Map(rows.map((row) => [row.hex, row])).values()]
}

/** Every 20 s for two hours, the rows that have a position, each with its flight. */
function sampleTraffic(simulator) {
  return Array.from({ length: 360 }, (_, index) => START_MS + index * 20 * SECOND_MS).map((at) => {
    const flights = simulator.listFlights(at)
    const findFlight = (row) => flights.find(({ airframe }) => airframe.hex === row.hex)
    const rows = getMergedRows(simulator, at)
    const samples = rows
      .filter((row) => 'lat' in row)
      .map((row) => ({ at, row, ...findFlight(row) }))
    return { aircraftCount: rows.length, flights, samples }
  })
}

function listConsecutiveSamples(samples) {
  const lastSamples = new Map()
  return samples.flatMap((sample) => {
    const previous = lastSamples.get(sample.row.hex)
    lastSamples.set(sample.row.hex, sample)
    return previous && sample.at - previous.at <= FLIGHT_TIMEOUT_MS ? [[previous, sample]] : []
  })
}

describe.each([
  ['the sample Home', {}],
  ['the bundled fleet', { hasRegionalFleet: false }],
  ['Amsterdam', { home: AMSTERDAM }],
  ['La Paz, at 11,900 ft', { home: { lat: -16.5, lon: -68.13, elevationFt: 11900 } }],
  ['the antimeridian', { home: { lat: -16.8, lon: 179.99, elevationFt: null } }],
  ['the Sahara', { home: { lat: 23, lon: 12, elevationFt: 2000 } }],
  ['the South Pole', { home: { lat: -90, lon: 0, elevationFt: 9300 } }]
])('with %s', (_, options) => {
  let polls
  let samples
  beforeAll(async () => {
    polls = sampleTraffic(await createSimulator({ ...options, eventsStartAt: START_MS }))
    samples = polls.flatMap((poll) => poll.samples)
  })

  it('always hears 40 to 70 aircraft', () => {
    const counts = polls.map((poll) => poll.aircraftCount)
    expect(counts.filter((count) => count < 40 || count > 70)).toEqual([])
  })

  it('never flies an airframe twice at once', () => {
    const hasDuplicate = ({ flights }) =>
      new Set(flights.map(({ airframe }) => airframe.hex)).size < flights.length
    expect(polls.filter(hasDuplicate).length).toBe(0)
  })

  it('never moves an airframe faster than its ground speed', () => {
    const samplePairs = listConsecutiveSamples(samples)
    const jumps = samplePairs.filter(([from, to]) => {
      const maxDistanceNm = (Math.max(from.row.gs, to.row.gs) * (to.at - from.at)) / HOUR_MS
      return getDistanceNm(from.row, to.row) > 1.05 * maxDistanceNm
    })
    expect(samplePairs).not.toHaveLength(0)
    expect(jumps.map(([from]) => from.row)).toEqual([])
  })

  it('keeps speeds and vertical rates plausible', () => {
    const isPlausible = ({ gs, baro_rate, alt_baro }) =>
      gs <= 550 && (gs >= 50 || alt_baro === 'ground') && Math.abs(baro_rate) <= 3000
    expect(samples.map(({ row }) => row).filter((row) => !isPlausible(row))).toEqual([])
  })

  it('gives every airliner a route that is plausible all the way', () => {
    const implausibleSamples = samples
      .filter(({ airframe }) => airframe.performance.role === 'airliner')
      .filter(({ stops, row }) => !selectRouteLeg(stops, parseAircraftRow(row)))
    expect(implausibleSamples.map(({ row }) => row)).toEqual([])
  })

  it('always has a helicopter or light aircraft in range', () => {
    const isSmall = ({ row }) => row.category === 'A1' || row.category === 'A7'
    expect(polls.filter((poll) => !poll.samples.some(isSmall)).length).toBe(0)
  })
})

it('gives the same rows at a time, whatever was requested before', async () => {
  const [first, second] = [await createSimulator(), await createSimulator()]
  first.getRows(START_MS + 5 * MINUTE_MS, 0)
  expect(first.getRows(START_MS, 0)).toEqual(second.getRows(START_MS, 0))
})

it('has aircraft that only one receiver hears, and aircraft that both hear', async () => {
  const simulator = await createSimulator()
  const heardBy = [0, 10, 20].flatMap((minutes) => {
    const nowMs = START_MS + minutes * MINUTE_MS
    const hexes = [0, 1].map((index) => simulator.getRows(nowMs, index).map(({ hex }) => hex))
    return hexes.flat().map((hex) => [0, 1].filter((index) => hexes[index].includes(hex)).join())
  })
  expect(new Set(heardBy)).toEqual(new Set(['0', '1', '0,1']))
})

it('uses the real runways of the nearest large airports', async () => {
  const { airspace } = await createSimulator()
  const [losAngeles] = airspace.airports
  const threshold = unprojectPoint(DEMO_HOME, losAngeles.arrivalRunways[0].threshold)
  expect(getDistanceNm(threshold, { lat: 33.9502, lon: -118.402 })).toBeCloseTo(0)
})

it('rolls along the runway on its heading', async () => {
  const tracks = sampleTraffic(await createSimulator())
    .flatMap((poll) => poll.samples)
    .filter(
      ({ row, stops }) => row.alt_baro === 'ground' && stops.some(({ code }) => code === 'LAX')
    )
    .map(({ row }) => Math.round(row.track))
  expect(new Set(tracks)).toEqual(new Set([263]))
})

it('gives light aircraft the registrations of the region', async () => {
  const { fleet } = await createSimulator({ home: AMSTERDAM })
  expect(new Set(fleet.light.map(({ registration }) => registration.slice(0, 3)))).toEqual(
    new Set(['PH-'])
  )
})

it('flies only airframes of the offline lookup without hasRegionalFleet', async () => {
  const simulator = await createSimulator({ hasRegionalFleet: false, eventsStartAt: START_MS })
  const rows = simulator.getRows(START_MS + 2 * MINUTE_MS, 0)
  const airframes = await context.reference.lookUpAirframes(rows.map(({ hex }) => hex))
  expect(rows.filter(({ hex, t }) => airframes.get(hex).typeCode !== t)).toEqual([])
})

it('has no emergency without eventsStartAt', async () => {
  const samples = sampleTraffic(await createSimulator()).flatMap((poll) => poll.samples)
  expect(samples.filter(({ row }) => row.squawk === '7700').length).toBe(0)
})

it('still has traffic when the lookup is unreadable', async () => {
  const simulator = await createSimulator({ reference: await openReference(null) })
  expect(getMergedRows(simulator, START_MS).length).toBeGreaterThan(40)
})

it('uses only airlines and airports that the offline lookup knows', async () => {
  const { getAirlineName, listAirportsByCode } = context.reference
  const knownCodes = (await listAirportsByCode([...MAJOR_AIRPORT_CODES])).map(({ code }) => code)
  expect([
    ...AIRLINES.filter(({ code }) => !getAirlineName(`${code}1`)),
    ...[...MAJOR_AIRPORT_CODES].filter((code) => !knownCodes.includes(code))
  ]).toEqual([])
})
