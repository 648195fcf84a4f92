import { getDestination } from '../../src/tools/geo'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/time'
import { buildFlight, buildSighting, buildTrackPoint } from './logbookFixtures'
import { TEST_HOME } from './storedState'

/** Ten minutes of points, 10 s apart, that descend eastwards from 12,000 ft and pass north of Home. */
function buildDescentTrack(startAt) {
  const closestPosition = getDestination(TEST_HOME, 0, 1.5)
  return Array.from({ length: 61 }, (_, index) =>
    buildTrackPoint({
      ...getDestination(closestPosition, 90, (index - 30) / 2),
      t: startAt + index * 10 * SECOND_MS,
      altFt: 12000 - index * 150,
      gsKt: 180
    })
  )
}

/**
 * A `writeLogbook` function. Each of `entries` overrides a Flight that began `ageMin` minutes before
 * `nowMs`, and may have `sightings` (overrides by kind) and `hasTrack`, which also logs its period.
 */
export function writeHistory(nowMs, entries) {
  return async (logbook) => {
    const changes = { flights: [], sightings: [], trackPoints: [], pollingPeriods: [] }
    entries.forEach(({ ageMin = 20, sightings = {}, hasTrack = false, ...overrides }, index) => {
      const firstSeenAt = nowMs - ageMin * MINUTE_MS
      const hex = (0xa00000 + index).toString(16)
      const flight = buildFlight(logbook, {
        hex,
        firstSeenAt,
        receiverIds: ['receiver-1'],
        ...overrides
      })
      changes.flights.push(flight)
      for (const [kind, fields] of Object.entries(sightings)) {
        changes.sightings.push(buildSighting(flight, kind, fields))
      }
      if (!hasTrack) return
      changes.trackPoints.push(
        ...buildDescentTrack(firstSeenAt).map((point) => ({ ...point, flightId: flight.id }))
      )
      changes.pollingPeriods.push({ startAt: firstSeenAt, endAt: flight.lastSeenAt })
    })
    await logbook.write(changes)
  }
}
