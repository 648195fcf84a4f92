import { buildFlight, buildSighting, setUpLogbook } from '../../../dev/testing/logbookFixtures.js'

const context = setUpLogbook()

const getLocalMs = (day, hour) => new Date(2027, 0, day, hour).getTime()

async function writeSighted(callsign, at, kinds) {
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
  await writeSighted('NEW1', getLocalMs(8, 9), ['newAirframe'])
  await writeSighted('LOW1', getLocalMs(9, 7), ['lowPass'])
  await writeSighted('NEW2', getLocalMs(9, 8), ['newAirframe'])
  await writeSighted('NEW3', getLocalMs(10, 0), ['newAirframe'])
  await writeSighted('RCH1', getLocalMs(10, 9), ['newAirframe', 'military', 'lowPass'])
  await writeSighted('RCH2', getLocalMs(10, 9), ['military'])
  await writeSighted('NEW4', getLocalMs(10, 10), ['newAirframe'])
  await writeSighted('NEW5', getLocalMs(10, 11), ['newAirframe'])
  await writeSighted('LOW2', getLocalMs(10, 12), ['lowPass'])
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

test('a second kind takes a flight out of its group', async () => {
  const flight = await writeSighted('NEW6', getLocalMs(10, 13), ['newAirframe'])
  await context.logbook.write({ sightings: [buildSighting(flight, 'emergency')] })
  const { cards } = await context.logbook.listSightingCards({ limit: 3 })
  expect(cards.map(describeCard)).toEqual(['NEW6', 'LOW2', '3 new: NEW5,NEW4'])
})
