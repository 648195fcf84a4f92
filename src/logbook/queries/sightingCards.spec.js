import { buildFlight, buildSighting, setUpLogbook } from '../../../dev/testing/logbookFixtures'

const context = setUpLogbook()

const getLocalMs = (day, hour) => new Date(2027, 0, day, hour).getTime()

async function writeFlightWithSightings(callsign, at, kinds) {
  const flight = buildFlight(context.logbook, { callsign, firstSeenAt: at })
  const sightings = kinds.map((kind) => buildSighting(flight, kind))
  await context.logbook.write({ flights: [flight], sightings })
  return flight
}

function describeCard(card) {
  if (card.type === 'flight') return card.flight.callsign
  return `${card.flightCount} new: ${card.sampleFlights.map((flight) => flight.callsign)}`
}

async function listAllPages(listPage, options) {
  const descriptions = []
  let cursor = null
  do {
    const page = await listPage({ ...options, cursor })
    descriptions.push(...page.cards.map(describeCard))
    cursor = page.nextCursor
  } while (cursor)
  return descriptions
}

beforeEach(async () => {
  await writeFlightWithSightings('NEW1', getLocalMs(8, 9), ['newAirframe'])
  await writeFlightWithSightings('LOW1', getLocalMs(9, 7), ['lowPass'])
  await writeFlightWithSightings('NEW2', getLocalMs(9, 8), ['newAirframe'])
  await writeFlightWithSightings('NEW3', getLocalMs(10, 0), ['newAirframe'])
  await writeFlightWithSightings('RCH1', getLocalMs(10, 9), ['newAirframe', 'military', 'lowPass'])
  await writeFlightWithSightings('RCH2', getLocalMs(10, 9), ['military'])
  await writeFlightWithSightings('NEW4', getLocalMs(10, 10), ['newAirframe'])
  await writeFlightWithSightings('NEW5', getLocalMs(10, 11), ['newAirframe'])
  await writeFlightWithSightings('LOW2', getLocalMs(10, 12), ['lowPass'])
})

test.each([1, 2, 3, 30])(
  'the feed groups new airframes per local day in pages of %i',
  async (limit) => {
    expect(await listAllPages(context.logbook.listSightingCards, { limit })).toEqual([
      'LOW2',
      '3 new: NEW5,NEW4',
      'RCH2',
      'RCH1',
      '1 new: NEW2',
      'LOW1',
      '1 new: NEW1'
    ])
  }
)

test('the new airframe filter lists each flight', async () => {
  const options = { kind: 'newAirframe', limit: 2 }
  expect(await listAllPages(context.logbook.listSightingCards, options)).toEqual([
    'NEW5',
    'NEW4',
    'RCH1',
    'NEW3',
    'NEW2',
    'NEW1'
  ])
})

test('a filtered card has all sightings of its flight', async () => {
  const { cards } = await context.logbook.listSightingCards({ kind: 'lowPass' })
  expect(cards[1].sightings.map(({ kind }) => kind)).toEqual(['lowPass', 'military', 'newAirframe'])
})

test('a group lists the flights of its day', async () => {
  const options = { dayStartMs: getLocalMs(10, 0), limit: 2 }
  expect(await listAllPages(context.logbook.listNewAirframeCards, options)).toEqual([
    'NEW5',
    'NEW4',
    'NEW3'
  ])
})

test('a second kind removes a flight from its group', async () => {
  const flight = await writeFlightWithSightings('NEW6', getLocalMs(10, 13), ['newAirframe'])
  await context.logbook.write({ sightings: [buildSighting(flight, 'emergency')] })
  const { cards } = await context.logbook.listSightingCards({ limit: 3 })
  expect(cards.map(describeCard)).toEqual(['NEW6', 'LOW2', '3 new: NEW5,NEW4'])
})
