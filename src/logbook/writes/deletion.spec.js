import {
  buildFlight,
  buildSighting,
  buildTrackPoint,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures'

const context = setUpLogbook()

describe('deleteFlight', () => {
  test.each(['open', 'closed'])('deletes the track and sightings in state %s', async (state) => {
    const { logbook } = context
    const flight = buildFlight(logbook, { state })
    await logbook.write({
      flights: [flight],
      trackPoints: [buildTrackPoint({ flightId: flight.id })],
      sightings: [buildSighting(flight, 'lowPass')]
    })
    await logbook.deleteFlight(flight.id)
    expect(await logbook.getFlight(flight.id)).toBeNull()
    expect(await logbook.getTrack(flight.id)).toEqual([])
    expect((await logbook.listSightingCards({ kind: 'lowPass' })).cards).toEqual([])
  })

  test('removes the flight from the count and first time of its airframe', async () => {
    const [first] = await writeFlights(context.logbook, [
      { firstSeenAt: 1000 },
      { firstSeenAt: 9000 }
    ])
    await context.logbook.deleteFlight(first.id)
    expect(await context.logbook.getAirframe('485f82')).toMatchObject({
      firstSeenAt: 9000,
      flightCount: 1
    })
  })

  test('deletes the airframe and type count with their last flight', async () => {
    const [flight] = await writeFlights(context.logbook, [{ typeCode: 'B78X' }])
    await context.logbook.deleteFlight(flight.id)
    expect(await context.logbook.getAirframe('485f82')).toBeNull()
    expect(await context.logbook.loadTypeCounts()).toEqual(new Map())
  })

  test('a second deletion of a flight changes no count', async () => {
    const [flight] = await writeFlights(context.logbook, [{}, {}])
    await Promise.all([
      context.logbook.deleteFlight(flight.id),
      context.logbook.deleteFlight(flight.id)
    ])
    expect((await context.logbook.getAirframe('485f82')).flightCount).toBe(1)
  })
})
