import {
  buildFlight,
  buildSighting,
  buildTrackPoint,
  NOW_MS,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures'

const context = setUpLogbook()

async function reopenLogbook() {
  await context.logbook.close()
  return (await context.open()).logbook
}

function writePoint(flight, t) {
  return context.logbook.write({ trackPoints: [buildTrackPoint({ flightId: flight.id, t })] })
}

const listTrackTimes = async (flight) =>
  (await context.logbook.getTrack(flight.id)).map(({ t }) => t)

describe('flights', () => {
  test('a flight reads back as it was written', async () => {
    const airport = { code: 'AMS', city: 'Amsterdam', lat: 52.3, lon: 4.76 }
    const [flight] = await writeFlights(context.logbook, [
      {
        callsign: "');--",
        military: true,
        minDistNm: 1 / 3,
        route: { origin: airport, destination: airport }
      }
    ])
    expect(await context.logbook.getFlight(flight.id)).toEqual({ ...flight, sightings: [] })
  })

  test('an open flight resumes with its state and sightings after a restart', async () => {
    const flight = buildFlight(context.logbook, { state: 'open', resumeState: { altFt: 900 } })
    await context.logbook.write({
      flights: [flight],
      sightings: [buildSighting(flight, 'lowPass')]
    })
    const logbook = await reopenLogbook()
    expect(await logbook.loadOpenFlights()).toMatchObject([
      {
        id: flight.id,
        resumeState: { altFt: 900 },
        sightings: [{ kind: 'lowPass', hex: '485f82' }]
      }
    ])
  })

  test('a closed flight does not resume', async () => {
    const [flight] = await writeFlights(context.logbook, [{ state: 'open' }])
    await context.logbook.write({ flights: [{ ...flight, state: 'closed' }] })
    expect(await context.logbook.loadOpenFlights()).toEqual([])
  })

  test('an id is not reused for the same time after a restart', async () => {
    const [flight] = await writeFlights(context.logbook, [{ firstSeenAt: NOW_MS }])
    expect((await reopenLogbook()).createFlightId(NOW_MS)).toBe(flight.id + 1)
  })

  test('one write stores 2,000 flights of the same instant', async () => {
    await writeFlights(
      context.logbook,
      Array.from({ length: 2000 }, () => ({ state: 'open' }))
    )
    expect(await context.logbook.countFlights()).toEqual({ count: 2000, isCapped: false })
  })

  test('a rejected write changes nothing', async () => {
    const flight = buildFlight(context.logbook)
    const changes = { flights: [flight], sightings: [buildSighting(flight, null)] }
    await expect(context.logbook.write(changes)).rejects.toThrow('NOT NULL')
    expect(await context.logbook.searchFlights()).toEqual([])
  })

  test('close waits for the writes that have started', async () => {
    context.logbook.write({ flights: [buildFlight(context.logbook)] })
    context.logbook.write({ flights: [buildFlight(context.logbook)] })
    expect((await (await reopenLogbook()).countFlights()).count).toBe(2)
  })

  test('a write after close rejects', async () => {
    await context.logbook.close()
    await expect(context.logbook.write({})).rejects.toThrow('The logbook is closed')
  })
})

describe('tracks', () => {
  test('an open flight has the points of all its writes', async () => {
    const [flight] = await writeFlights(context.logbook, [{ state: 'open' }])
    await Promise.all([writePoint(flight, 1000), writePoint(flight, 6000)])
    expect(await listTrackTimes(flight)).toEqual([1000, 6000])
  })

  test('closing keeps the earlier points and those of the closing write', async () => {
    const [flight] = await writeFlights(context.logbook, [{ state: 'open' }])
    await writePoint(flight, 1000)
    await context.logbook.write({
      flights: [{ ...flight, state: 'closed' }],
      trackPoints: [buildTrackPoint({ flightId: flight.id, t: 6000 })]
    })
    expect(await listTrackTimes(flight)).toEqual([1000, 6000])
  })

  test('points that arrive after the close are appended', async () => {
    const [flight] = await writeFlights(context.logbook, [{}])
    await writePoint(flight, 1000)
    await writePoint(flight, 6000)
    expect(await listTrackTimes(flight)).toEqual([1000, 6000])
  })

  test('points of a deleted flight are dropped', async () => {
    const [flight] = await writeFlights(context.logbook, [{ state: 'open' }])
    await context.logbook.deleteFlight(flight.id)
    await writePoint(flight, 1000)
    expect(await listTrackTimes(flight)).toEqual([])
  })
})

describe('sightings', () => {
  test('a second write of a kind updates the one sighting', async () => {
    const [flight] = await writeFlights(context.logbook, [{}])
    await context.logbook.write({ sightings: [buildSighting(flight, 'lowPass', { value: 1500 })] })
    await context.logbook.write({ sightings: [buildSighting(flight, 'lowPass', { value: 900 })] })
    expect((await context.logbook.getFlight(flight.id)).sightings).toMatchObject([{ value: 900 }])
  })

  test('a flight that becomes a surface object has its sightings deleted', async () => {
    const flight = buildFlight(context.logbook, { state: 'open' })
    const sightings = [buildSighting(flight, 'newAirframe')]
    await context.logbook.write({ flights: [flight], sightings })
    await context.logbook.write({ flights: [{ ...flight, isSurfaceObject: true }], sightings })
    expect((await context.logbook.listSightingCards()).cards).toEqual([])
  })
})

describe('a subscriber', () => {
  function subscribeListener() {
    const listener = jest.fn()
    return { listener, unsubscribe: context.logbook.subscribe(listener) }
  }

  test('is called after a write and after a deletion', async () => {
    const { listener } = subscribeListener()
    const [flight] = await writeFlights(context.logbook, [{}])
    await context.logbook.deleteFlight(flight.id)
    expect(listener).toHaveBeenCalledTimes(2)
  })

  test('is not called after it has unsubscribed', async () => {
    const { listener, unsubscribe } = subscribeListener()
    unsubscribe()
    await writeFlights(context.logbook, [{}])
    expect(listener).not.toHaveBeenCalled()
  })
})

describe('airframes and types', () => {
  test('an airframe counts its flights and starts at the earliest, in any write order', async () => {
    await writeFlights(context.logbook, [{ firstSeenAt: 9000, registration: 'PH-BKO' }])
    await writeFlights(context.logbook, [{ firstSeenAt: 2000 }])
    expect(await context.logbook.getAirframe('485f82')).toMatchObject({
      registration: 'PH-BKO',
      firstSeenAt: 2000,
      flightCount: 2
    })
  })

  test('a temporary address is no airframe', async () => {
    await writeFlights(context.logbook, [{ hex: '~123456' }, { hex: 'a3ef7e', state: 'open' }])
    const knownHexes = await context.logbook.findKnownHexes(['~123456', 'a3ef7e', 'ae1460'])
    expect(knownHexes).toEqual(new Set(['a3ef7e']))
  })

  test('a corrected type moves the flight to the other count', async () => {
    const [flight] = await writeFlights(context.logbook, [{ state: 'open', typeCode: 'B738' }])
    await context.logbook.write({ flights: [{ ...flight, typeCode: 'B38M' }] })
    expect(await context.logbook.loadTypeCounts()).toEqual(new Map([['B38M', 1]]))
  })
})
