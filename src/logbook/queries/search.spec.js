import fc from 'fast-check'

import {
  buildSighting,
  NOW_MS,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures'

const context = setUpLogbook()

const FLIGHTS = [
  { hex: '485f82', callsign: 'KLM601', registration: 'PH-BKO', typeCode: 'B78X', operator: 'KLM' },
  { hex: 'a320f1', callsign: 'N301XY', registration: 'N301XY', typeCode: 'C172' },
  { hex: 'ae1460', callsign: 'RCH418', typeCode: 'C17', receiverIds: ['rooftop', 'garage'] },
  { hex: '0d0001', callsign: 'AMX646', typeCode: 'A320', operator: 'Aeroméxico' },
  { hex: '0d0002', callsign: '=1+1', operator: 'Aeroméxico Connect', receiverIds: ['garage'] },
  { hex: '~2a0001', registration: 'PH-EXA', typeCode: 'B738', operator: 'Aeromedical Flights' }
]

async function listHexes(filter) {
  return (await context.logbook.searchFlights(filter)).map((flight) => flight.hex).sort()
}

describe('text and filters', () => {
  beforeEach(() => writeFlights(context.logbook, FLIGHTS))

  test.each([
    ['phbko', ['485f82']],
    [' ph-BKO ', ['485f82']],
    ['ph bko', ['485f82']],
    ['bko', ['485f82']],
    ['PH-B', ['485f82']],
    ['KLM 601', ['485f82']],
    ['485F', ['485f82']],
    ['2a00', ['~2a0001']],
    ['~2a', ['~2a0001']],
    ['conn aero', ['0d0002']],
    ['aeromexico', ['0d0001', '0d0002']],
    ['=1+1', ['0d0002']],
    ['601', []]
  ])('"%s" matches word prefixes of %j', async (text, expectedHexes) => {
    expect(await listHexes({ text })).toEqual(expectedHexes)
  })

  test.each([
    ['A320', ['0d0001']],
    ['c17', ['ae1460']],
    ['C-17', ['ae1460']]
  ])('the logged type code "%s" matches that type only', async (text, expectedHexes) => {
    expect(await listHexes({ text })).toEqual(expectedHexes)
  })

  test('a long word must match to its last character', async () => {
    expect(await listHexes({ text: 'aeromedicos' })).toEqual([])
  })

  test.each(['%', '*', 'KLM*', '"', "'", '"KLM"', 'KLM OR RCH', 'NOT', '_', 'Rrooftop', '\0'])(
    '%j is plain text',
    async (text) => {
      expect(await listHexes({ text })).toEqual([])
    }
  )

  test('blank text matches every flight', async () => {
    expect(await listHexes({ text: '  ' })).toHaveLength(6)
  })

  test('no text makes a search fail', async () => {
    const arbitraryText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }))
    const property = fc.asyncProperty(arbitraryText, async (text) => {
      await context.logbook.searchFlights({ text, operator: text })
    })
    await fc.assert(property, { seed: 1, numRuns: 300 })
  })

  test.each([
    [{ operator: 'Aeroméxico' }, ['0d0001']],
    [{ typeCode: 'C17' }, ['ae1460']],
    [{ hex: 'a320f1' }, ['a320f1']],
    [{ receiverId: 'garage' }, ['0d0002', 'ae1460']],
    [{ receiverId: 'garage', text: 'aero' }, ['0d0002']]
  ])('the filter %j is exact', async (filter, expectedHexes) => {
    expect(await listHexes(filter)).toEqual(expectedHexes)
  })

  test('lists every receiver that heard a flight', async () => {
    await writeFlights(context.logbook, [{ state: 'open', receiverIds: ['attic'] }])
    expect(await context.logbook.listReceiverIds()).toEqual(['attic', 'garage', 'rooftop'])
  })
})

test('a changed callsign replaces the earlier one', async () => {
  const [flight] = await writeFlights(context.logbook, [{ state: 'open', callsign: 'KLM601' }])
  await context.logbook.write({ flights: [{ ...flight, callsign: 'TRA55' }] })
  expect(await listHexes({ text: 'tra' })).toEqual(['485f82'])
  expect(await listHexes({ text: 'klm' })).toEqual([])
})

describe.each([null, '485f'])('with text %j', (text) => {
  const listTimes = async (options) =>
    (await context.logbook.searchFlights({ text, ...options })).map((flight) => flight.firstSeenAt)
  const writeFlightsAt = (timesMs) =>
    writeFlights(
      context.logbook,
      timesMs.map((firstSeenAt) => ({ firstSeenAt }))
    )

  test('pages are newest first, in any write order', async () => {
    const flights = await writeFlightsAt([2000, 4000, 1000, 3000])
    expect(await listTimes({ limit: 2 })).toEqual([4000, 3000])
    expect(await listTimes({ limit: 2, beforeId: flights[3].id })).toEqual([2000, 1000])
  })

  test('a date range includes fromMs and excludes toMs', async () => {
    await writeFlightsAt([NOW_MS - 1, NOW_MS, NOW_MS + 4999, NOW_MS + 5000])
    expect(await listTimes({ fromMs: NOW_MS, toMs: NOW_MS + 5000 })).toEqual([
      NOW_MS + 4999,
      NOW_MS
    ])
  })

  test('a day header counts the matches from local midnight to midnight', async () => {
    const dayStartMs = new Date(2027, 0, 5).getTime()
    const dayEndMs = new Date(2027, 0, 6).getTime()
    await writeFlightsAt([dayStartMs - 1, dayStartMs, dayEndMs - 1, dayEndMs])
    const countsByDay = await context.logbook.countFlightsByDay({ text }, [dayEndMs - 1])
    expect(countsByDay).toEqual(new Map([[dayStartMs, 2]]))
  })
})

test('a row names its sighting kinds', async () => {
  const [flight] = await writeFlights(context.logbook, [{}])
  const sightings = ['military', 'lowPass'].map((kind) => buildSighting(flight, kind))
  await context.logbook.write({ sightings })
  expect(await context.logbook.searchFlights()).toMatchObject([
    { sightingKinds: ['lowPass', 'military'] }
  ])
})

test.each([
  [{ text: '485f' }, { count: 1000, isCapped: true }],
  [
    { receiverId: 'rooftop', toMs: NOW_MS },
    { count: 1001, isCapped: false }
  ],
  [{ fromMs: NOW_MS }, { count: 1, isCapped: false }]
])('the count for %j is %j', async (filter, expected) => {
  await writeFlights(context.logbook, [...new Array(1001).fill({}), { firstSeenAt: NOW_MS }])
  expect(await context.logbook.countFlights(filter)).toEqual(expected)
})
