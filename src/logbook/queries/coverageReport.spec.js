import { NOW_MS, setUpLogbook, writeFlights } from '../../../dev/testing/logbookFixtures'
import { DAY_MS, HOUR_MS } from '../../tools/time'

const context = setUpLogbook()

const HOME = { lat: 52.3, lon: 4.8 }

function writeSamples(overridesList) {
  const sample = { receiverId: 'rooftop', at: NOW_MS, sectorIndex: 0, distanceNm: 100 }
  return context.logbook.write({
    coverage: overridesList.map((overrides) => ({ ...sample, ...overrides }))
  })
}

const listReceivers = async (range = 'all') =>
  (await context.logbook.getCoverage({ range })).receivers

test('a receiver has its farthest sector and the average of the sectors with a position', async () => {
  await writeSamples([
    { sectorIndex: 40, distanceNm: 142 },
    { sectorIndex: 71, distanceNm: 58 }
  ])
  const [receiver] = await listReceivers()
  expect(receiver).toMatchObject({
    farthest: { distanceNm: 142, bearingDeg: 202.5 },
    averageNm: 100
  })
  expect(receiver.distancesNm.slice(70)).toEqual([0, 58])
})

test.each([
  ['24h', 60],
  ['7d', 90],
  ['30d', 90],
  ['all', 150]
])('the range %s has a maximum of %i nm, in any write order', async (range, expectedNm) => {
  await writeSamples([{ at: NOW_MS - 25 * HOUR_MS, distanceNm: 90 }])
  await writeSamples([{ at: NOW_MS - 23 * HOUR_MS, distanceNm: 60 }, { distanceNm: 20 }])
  await writeSamples([{ at: NOW_MS - 40 * DAY_MS, distanceNm: 150 }])
  await writeSamples([{ at: NOW_MS - 20 * DAY_MS, distanceNm: 70 }])
  expect((await listReceivers(range))[0].distancesNm[0]).toBe(expectedNm)
})

test('counts the flights that a receiver heard and those that only it heard', async () => {
  await writeFlights(context.logbook, [
    { receiverIds: ['rooftop'] },
    { receiverIds: ['rooftop'], state: 'open' },
    { receiverIds: ['rooftop', 'garage'] }
  ])
  expect(await listReceivers()).toMatchObject([
    { receiverId: 'garage', flightCount: 1, exclusiveFlightCount: 0, farthest: null },
    { receiverId: 'rooftop', flightCount: 3, exclusiveFlightCount: 2 }
  ])
})

describe('moving Home', () => {
  beforeEach(async () => {
    await writeSamples([{}])
    await context.logbook.setCoverageOrigin(HOME)
  })

  test('by 1 nm keeps the outline', async () => {
    await context.logbook.setCoverageOrigin({ ...HOME, lat: 52.317 })
    expect((await listReceivers())[0].distancesNm[0]).toBe(100)
  })

  test('by 6 nm starts a new outline', async () => {
    await context.logbook.setCoverageOrigin({ ...HOME, lat: 52.4 })
    await writeSamples([{ distanceNm: 30 }])
    expect((await listReceivers())[0].distancesNm[0]).toBe(30)
  })

  test('away and back restores the outline', async () => {
    await context.logbook.setCoverageOrigin({ ...HOME, lat: 40 })
    await writeSamples([{ at: NOW_MS + 1000, distanceNm: 200 }])
    await context.logbook.setCoverageOrigin(HOME)
    expect((await listReceivers())[0].distancesNm[0]).toBe(100)
  })
})
