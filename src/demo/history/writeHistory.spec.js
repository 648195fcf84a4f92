import { createSimulatedClock } from '../../../dev/testing/createSimulatedClock'
import { NOW_MS, setUpLogbook } from '../../../dev/testing/logbookFixtures'
import { setUpReference } from '../../../dev/testing/referenceFixtures'
import { HOUR_MS, MINUTE_MS } from '../../tools/time'
import { createDemo, DEMO_HOME } from '..'

const context = setUpReference()

async function startHistory({ logbook, clock }) {
  const demo = await createDemo({ reference: context.reference, home: DEMO_HOME, clock })
  return demo.writeHistory({ logbook, settings: {} })
}

/** Keeps the batches in memory, which is faster than SQLite for the whole history. */
function createRecordingLogbook() {
  const batches = []
  let lastFlightId = 0
  return {
    batches,
    createFlightId: () => ++lastFlightId,
    getMetadata: async (key) => batches.at(-1)?.metadata[key] ?? null,
    write: async (batch) => batches.push(batch)
  }
}

describe('the whole history', () => {
  const logbook = createRecordingLogbook()
  const clock = createSimulatedClock()
  const listRecords = (key) => logbook.batches.flatMap((batch) => batch[key])
  let result

  beforeAll(async () => {
    const history = await startHistory({ logbook, clock })
    await clock.advance(MINUTE_MS)
    result = await history.done
  })

  it('completes', () => {
    expect(result).toEqual({ kind: 'complete' })
  })

  it('is written newest first', () => {
    const times = logbook.batches.map(({ metadata }) => metadata.demoHistory.writtenFromAt)
    expect(times.filter((at, index) => at >= times[index - 1])).toEqual([])
  })

  it('claims no logged time before the oldest flight written so far', () => {
    const [{ pollingPeriods, metadata }] = logbook.batches
    expect(pollingPeriods[0].startAt - metadata.demoHistory.writtenFromAt).toBe(0)
  })

  it('has only closed demo flights that ended before the live traffic', () => {
    const isPast = ({ state, demo, lastSeenAt }) =>
      state === 'closed' && demo && lastSeenAt < NOW_MS
    expect(listRecords('flights').filter((flight) => !isPast(flight))).toEqual([])
  })

  it.each([
    ['emergency', 1, 5],
    ['military', 15, 70],
    ['lowPass', 15, 200],
    ['rareType', 50, 200],
    ['closestApproach', 50, 400],
    ['newAirframe', 500, 800]
  ])('has %s sightings: %d to %d', (kind, minimumCount, maximumCount) => {
    const count = listRecords('sightings').filter((sighting) => sighting.kind === kind).length
    expect(count).toBeGreaterThanOrEqual(minimumCount)
    expect(count).toBeLessThanOrEqual(maximumCount)
  })

  it('marks the oldest flight of each airframe as its only new airframe sighting', () => {
    const flights = listRecords('flights').sort((a, b) => b.firstSeenAt - a.firstSeenAt)
    const oldestIds = new Map(flights.map(({ hex, id }) => [hex, id])).values()
    const sightings = listRecords('sightings').filter(({ kind }) => kind === 'newAirframe')
    expect(sightings.map(({ flightId }) => flightId).sort()).toEqual([...oldestIds].sort())
  })

  it('covers every sector of both receivers', () => {
    const keys = listRecords('coverage').map((sample) => sample.receiverId + sample.sectorIndex)
    expect(new Set(keys).size).toBe(144)
  })

  it('is not repeated on the next launch', async () => {
    const write = jest.fn()
    await clock.advance(HOUR_MS)
    const history = await startHistory({ logbook: { ...logbook, write }, clock })
    await history.done
    expect(write).not.toHaveBeenCalled()
  })
})

describe('in a real logbook', () => {
  const installation = setUpLogbook()

  async function writeHistoryForMs(durationMs) {
    const history = await startHistory(installation)
    await installation.clock.advance(durationMs)
    await history.cancel()
    return history.done
  }

  function listFlights() {
    return installation.logbook.searchFlights({ limit: 100 })
  }

  it('writes nothing before the map has had time to appear', async () => {
    await writeHistoryForMs(400)
    expect(await listFlights()).toEqual([])
  })

  it('stops when cancelled', async () => {
    await writeHistoryForMs(500)
    await installation.clock.advance(MINUTE_MS)
    expect((await listFlights()).length).toBe(10)
  })

  it('continues after a restart without repeating a flight', async () => {
    await writeHistoryForMs(500)
    await installation.clock.advance(HOUR_MS)
    await writeHistoryForMs(500)
    const keys = (await listFlights()).map(({ hex, firstSeenAt }) => `${hex} ${firstSeenAt}`)
    expect(new Set(keys).size).toBe(20)
  })

  it('stores a track with each flight', async () => {
    await writeHistoryForMs(500)
    const [flight] = await listFlights()
    expect((await installation.logbook.getTrack(flight.id)).length).toBeGreaterThan(10)
  })

  it('reports a failed write as a value', async () => {
    const error = new Error('database or disk is full')
    jest.spyOn(installation.logbook, 'write').mockRejectedValue(error)
    expect(await writeHistoryForMs(500)).toEqual({ kind: 'writeFailed', error })
  })
})
