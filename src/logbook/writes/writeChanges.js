import { buildAlertStatements } from '../storage/alerts'
import { buildCoverageStatements } from '../storage/coverage'
import { buildMetadataStatements } from '../storage/metadata'
import { buildPollingPeriodStatements } from '../storage/pollingPeriods'
import { buildSightingStatements } from '../storage/sightings'
import { buildTrackStatements } from '../storage/tracks'
import { buildFlightStatements, loadStoredRows } from './flightStatements'

/**
 * Stores `changes` in one transaction. The caller runs one write at a time.
 *
 * Of several versions of a flight or sighting, the last one counts. Track points and sightings of
 * a flight that is neither stored nor in `flights` are dropped: the user has deleted that flight.
 * A surface object keeps no sightings.
 *
 * @param {object} changes Every member is optional.
 * @param {object[]} changes.flights Flights with ids from `createFlightId`. An open one may have a
 *   `resumeState`, any JSON value, which `loadOpenFlights` returns.
 * @param {object[]} changes.trackPoints TrackPoints with a `flightId`, appended in this order.
 * @param {object[]} changes.sightings `{ flightId, kind, at, value, detail }`
 * @param {object[]} changes.coverage `{ receiverId, at, sectorIndex, distanceNm }`
 * @param {object[]} changes.pollingPeriods `{ startAt, endAt }`
 * @param {object[]} changes.alerts
 * @param {object} changes.metadata JSON values by key.
 */
export async function writeChanges(connection, changes, demo) {
  const { flights = [], trackPoints = [], sightings = [], alerts = [] } = changes
  const flightsById = new Map(flights.map((flight) => [flight.id, flight]))
  const flightIds = new Set(flightsById.keys())
  for (const { flightId } of trackPoints) flightIds.add(flightId)
  for (const { flightId } of sightings) flightIds.add(flightId)

  const storedRows = await loadStoredRows(connection, [...flightIds])
  const findFlight = (flightId) => flightsById.get(flightId) ?? storedRows.get(flightId)
  const ownedPoints = trackPoints.filter(({ flightId }) => findFlight(flightId))
  const closedFlightIds = [...flightIds].filter(
    (flightId) => findFlight(flightId)?.state === 'closed'
  )
  const ownedSightings = sightings.filter(
    ({ flightId }) => findFlight(flightId) && !findFlight(flightId).isSurfaceObject
  )

  await connection.executeBatch([
    ...buildFlightStatements([...flightsById.values()], storedRows, demo),
    ...(await buildTrackStatements(connection, ownedPoints, closedFlightIds)),
    ...buildSightingStatements(ownedSightings),
    ...buildCoverageStatements(changes.coverage ?? []),
    ...buildPollingPeriodStatements(changes.pollingPeriods ?? []),
    ...buildAlertStatements(alerts),
    ...buildMetadataStatements(changes.metadata ?? {})
  ])
}
