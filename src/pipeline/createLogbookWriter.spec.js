import fc from 'fast-check'

import { setUpPipelineHarness } from '../../dev/testing/createPipelineHarness'
import { buildRow, getPosition, HOME } from '../../dev/testing/trafficFixtures'
import { createTrafficProcessor } from '.'

const createHarness = setUpPipelineHarness()

function failCommits(harness, message = 'database or disk is full') {
  harness.beforeCommit = () => Promise.reject(new Error(message))
}

async function receiveEverySecond(harness, seconds, overrides) {
  for (let second = 0; second < seconds; second++) {
    await harness.receive(buildRow(overrides))
    await harness.advanceSeconds(1)
  }
}

describe('writes', () => {
  it('commit a new flight and its sightings in the poll that finds them', async () => {
    const harness = await createHarness()
    await harness.receive(buildRow({ t: 'F70', squawk: '7700' }))
    expect(await harness.listSightingKinds()).toEqual([['emergency', 'newAirframe', 'rareType']])
  })

  it('commit a track point within 5 s', async () => {
    const harness = await createHarness()
    await receiveEverySecond(harness, 10)
    expect((await harness.listFlights())[0].track).toHaveLength(2)
  })

  it('commit the closest approach when the flight closes', async () => {
    const harness = await createHarness()
    await harness.receive(buildRow(getPosition(1)))
    await harness.advanceSeconds(600)
    expect(await harness.listSightingKinds()).toEqual([['closestApproach', 'newAirframe']])
  })

  it('find an airframe new once and a type rare three times', async () => {
    const harness = await createHarness()
    for (let flightCount = 0; flightCount < 4; flightCount++) {
      await harness.receive(buildRow({ t: 'F70' }))
      await harness.advanceSeconds(600)
    }
    expect(await harness.listSightingKinds()).toEqual([
      ['newAirframe', 'rareType'],
      ['rareType'],
      ['rareType'],
      []
    ])
  })

  it('withdraw the sightings of a transmitter whose category arrives late', async () => {
    const harness = await createHarness()
    await harness.receive(buildRow({ dbFlags: 1 }))
    await receiveEverySecond(harness, 5, { dbFlags: 1, category: 'C3' })
    expect(await harness.listSightingKinds()).toEqual([[]])
  })

  it('start a new coverage outline when Home moves far', async () => {
    const harness = await createHarness()
    await receiveEverySecond(harness, 5)
    harness.configure({ home: { ...HOME, ...getPosition(50) } })
    await receiveEverySecond(harness, 5)
    expect(await harness.querySql('SELECT originId, sectorIndex FROM coverage')).toEqual([
      { originId: 1, sectorIndex: 0 },
      { originId: 2, sectorIndex: 36 }
    ])
  })

  it('accept every row that the parser accepts', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '\ud800', '"*', "');", '__proto__')
    )
    const getNumber = (limit) => fc.double({ min: -limit, max: limit })
    const rowArbitrary = fc.record({
      hex: fc.constantFrom('000000', '4840d6', '~ffffff'),
      ...{ flight: text, r: text, t: text, category: text },
      ...{ lat: getNumber(90), lon: getNumber(180), track: getNumber(360), seen: getNumber(60) },
      ...{ alt_baro: getNumber(1e6), baro_rate: getNumber(1e6), gs: getNumber(2000) }
    })
    const harness = await createHarness()
    for (const rows of fc.sample(fc.array(rowArbitrary), { seed: 1, numRuns: 60 })) {
      await harness.receive(rows)
      await harness.advanceSeconds(5)
    }
    await harness.advanceSeconds(600)
    expect(harness.loggingChanges).toEqual([])
  })

  it('do not delay live traffic while one is slow', async () => {
    const harness = await createHarness()
    let finishCommit
    harness.beforeCommit = () => new Promise((resolve) => (finishCommit = resolve))
    await receiveEverySecond(harness, 10)
    await harness.receive(buildRow({ alt_baro: 10100 }))
    const [{ altFt }] = harness.listAircraft()
    harness.beforeCommit = null
    finishCommit()
    expect(altFt).toBe(10100)
  })
})

describe('a failed write', () => {
  it.each([
    ['database or disk is full', 'diskFull'],
    ['disk I/O error', 'writeFailed']
  ])('with %j pauses logging once, as %s', async (message, cause) => {
    const harness = await createHarness()
    failCommits(harness, message)
    await receiveEverySecond(harness, 20)
    expect(harness.loggingChanges).toEqual([{ isPaused: true, cause }])
  })

  it('is recognized as a full disk when SQLite runs out of pages', async () => {
    const harness = await createHarness()
    await harness.querySql('PRAGMA max_page_count = 1')
    const hexes = Array.from({ length: 400 }, (_, index) => (0x400000 + index).toString(16))
    await harness.receive(hexes.map((hex) => buildRow({ hex })))
    expect(harness.loggingChanges).toEqual([{ isPaused: true, cause: 'diskFull' }])
  })

  it('is followed by a write that resumes logging', async () => {
    const harness = await createHarness()
    failCommits(harness)
    await harness.receive(buildRow())
    harness.beforeCommit = null
    await harness.advanceSeconds(5)
    expect(harness.loggingChanges.at(-1)).toEqual({ isPaused: false, cause: null })
  })

  it('loses and repeats nothing of the flights that passed meanwhile', async () => {
    const harness = await createHarness()
    failCommits(harness)
    await receiveEverySecond(harness, 11, { dbFlags: 1 })
    await harness.advanceSeconds(600)
    await harness.receive(buildRow())
    harness.beforeCommit = null
    await harness.advanceSeconds(5)
    const flights = await harness.listFlights()
    expect(
      flights.map(({ state, track, sightings }) => [state, track.length, sightings.length])
    ).toEqual([
      ['closed', 3, 2],
      ['open', 1, 0]
    ])
  })

  it('closes the stored flight when it could not be read at launch', async () => {
    let isReadable = true
    const createSubject = ({ logbook, ...options }) => {
      const loadOpenFlights = () =>
        isReadable ? logbook.loadOpenFlights() : Promise.reject(new Error('disk I/O error'))
      return createTrafficProcessor({ ...options, logbook: { ...logbook, loadOpenFlights } })
    }
    const harness = await createHarness({ createSubject })
    await receiveEverySecond(harness, 1)
    await harness.quit()
    isReadable = false
    await harness.launch()
    await harness.receive(buildRow())
    isReadable = true
    await harness.advanceSeconds(5)
    expect(await harness.listFlights()).toMatchObject([{ state: 'closed' }, { state: 'open' }])
  })
})

describe('deleting an open flight', () => {
  async function deleteOpenFlight(harness) {
    const [{ flightId }] = harness.listAircraft()
    await harness.subject.deleteFlight(flightId)
    return flightId
  }

  it('is not undone by its pending writes or by its closing', async () => {
    const harness = await createHarness()
    await receiveEverySecond(harness, 6, getPosition(1))
    await deleteOpenFlight(harness)
    await harness.advanceSeconds(700)
    expect(await harness.listFlights()).toEqual([])
  })

  it('is not undone by a failed write that is repeated', async () => {
    const harness = await createHarness()
    await harness.receive(buildRow())
    failCommits(harness)
    await receiveEverySecond(harness, 10, { squawk: '7700' })
    harness.beforeCommit = null
    await deleteOpenFlight(harness)
    await harness.advanceSeconds(5)
    expect(await harness.listFlights()).toEqual([])
  })

  it('leaves the aircraft live, without a flight', async () => {
    const harness = await createHarness()
    await receiveEverySecond(harness, 1)
    await deleteOpenFlight(harness)
    expect(harness.listAircraft()).toMatchObject([{ flightId: null }])
  })

  it('starts a new flight at the next message', async () => {
    const harness = await createHarness()
    await receiveEverySecond(harness, 6)
    await deleteOpenFlight(harness)
    await harness.receive(buildRow())
    expect(await harness.listFlights()).toMatchObject([{ firstSeenAt: harness.clock.getNowMs() }])
  })
})
