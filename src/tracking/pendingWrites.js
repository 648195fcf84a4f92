import { copyFlightRecord } from './flights'

// These limits bound the memory while the logbook cannot be written. Newer records are dropped.
export const MAX_PENDING_POINT_COUNT = 100_000
export const MAX_PENDING_RECORD_COUNT = 20_000

const MAX_BATCH_FLIGHT_COUNT = 500
// Closing a flight re-encodes its whole track on the JavaScript thread, and after a long stop every
// open flight closes at once.
const MAX_BATCH_CLOSED_COUNT = 15

/** The changes that the logbook does not have yet. `flights` is in order of first change. */
export function createPendingWrites() {
  return {
    flights: new Map(),
    urgentFlights: new Set(),
    pointCount: 0,
    coverage: new Set(),
    pollingPeriods: new Set(),
    alerts: new Set()
  }
}

/** Marks a flight as changed and returns its pending changes. */
export function addFlight(pendingWrites, openFlight) {
  let changes = pendingWrites.flights.get(openFlight)
  if (changes === undefined) {
    changes = { trackPoints: [], hasSightings: false, isNewFlight: false, newTypeAt: null }
    pendingWrites.flights.set(openFlight, changes)
  }
  return changes
}

/** Like `addFlight`, for a change that must be committed in the current poll. */
export function addUrgentFlight(pendingWrites, openFlight) {
  pendingWrites.urgentFlights.add(openFlight)
  return addFlight(pendingWrites, openFlight)
}

/** Marks a flight as closed. Past the limit it is dropped, since nothing else refers to it. */
export function addClosedFlight(pendingWrites, openFlight, openFlightCount) {
  addUrgentFlight(pendingWrites, openFlight)
  if (pendingWrites.flights.size > MAX_PENDING_RECORD_COUNT + openFlightCount) {
    removeFlight(pendingWrites, openFlight)
  }
}

export function addTrackPoint(pendingWrites, openFlight, trackPoint) {
  if (pendingWrites.pointCount >= MAX_PENDING_POINT_COUNT) return
  addFlight(pendingWrites, openFlight).trackPoints.push(trackPoint)
  pendingWrites.pointCount++
}

/** Sets the flight's sighting of that kind. Only the first of each kind is urgent. */
export function addSighting(pendingWrites, openFlight, sighting) {
  const add = openFlight.sightings[sighting.kind] ? addFlight : addUrgentFlight
  add(pendingWrites, openFlight).hasSightings = true
  openFlight.sightings[sighting.kind] = sighting
}

/** Adds to `coverage`, `pollingPeriods` or `alerts`. A record may change until it is taken. */
export function addRecord(records, record) {
  if (records.size < MAX_PENDING_RECORD_COUNT) records.add(record)
}

export function removeFlight(pendingWrites, openFlight) {
  pendingWrites.pointCount -= pendingWrites.flights.get(openFlight)?.trackPoints.length ?? 0
  pendingWrites.flights.delete(openFlight)
  pendingWrites.urgentFlights.delete(openFlight)
}

/**
 * Removes the pending changes, or only the urgent ones, and returns them as batches of one
 * transaction each. Urgent flights come first and in order, because rarity depends on that order.
 */
export function takeBatches(pendingWrites, { isUrgentOnly }) {
  const { urgentFlights, flights } = pendingWrites
  const openFlights = isUrgentOnly ? urgentFlights : new Set([...urgentFlights, ...flights.keys()])
  const batches = []
  let batch = createBatch()
  let closedCount = 0
  for (const openFlight of openFlights) {
    if (batch.flights.length === MAX_BATCH_FLIGHT_COUNT || closedCount === MAX_BATCH_CLOSED_COUNT) {
      batches.push(batch)
      batch = createBatch()
      closedCount = 0
    }
    if (openFlight.flight.state === 'closed') closedCount++
    appendFlight(batch, openFlight, flights.get(openFlight))
    removeFlight(pendingWrites, openFlight)
  }

  batch.alerts = takeRecords(pendingWrites.alerts)
  if (!isUrgentOnly) {
    batch.coverage = takeRecords(pendingWrites.coverage)
    batch.pollingPeriods = takeRecords(pendingWrites.pollingPeriods)
  }
  if (Object.values(batch).some((records) => records.length > 0)) batches.push(batch)
  return batches
}

/** A copy of `batch` without the records of one flight. */
export function omitFlight(batch, flightId) {
  const isOtherFlight = (record) => record.flightId !== flightId
  return {
    ...batch,
    flights: batch.flights.filter((flight) => flight.id !== flightId),
    historyChecks: batch.historyChecks.filter((check) => check.flight.id !== flightId),
    trackPoints: batch.trackPoints.filter(isOtherFlight),
    sightings: batch.sightings.filter(isOtherFlight)
  }
}

function createBatch() {
  return {
    flights: [],
    historyChecks: [],
    trackPoints: [],
    sightings: [],
    coverage: [],
    pollingPeriods: [],
    alerts: []
  }
}

function appendFlight(batch, openFlight, { trackPoints, hasSightings, isNewFlight, newTypeAt }) {
  const flight = copyFlightRecord(openFlight)
  batch.flights.push(flight)
  trackPoints.forEach((trackPoint) => batch.trackPoints.push(trackPoint))
  if (hasSightings) batch.sightings.push(...Object.values(openFlight.sightings))
  if (isNewFlight || newTypeAt !== null) {
    batch.historyChecks.push({ flight, at: newTypeAt, isNewFlight, isNewType: newTypeAt !== null })
  }
}

function takeRecords(records) {
  const copies = Array.from(records, (record) => ({ ...record }))
  records.clear()
  return copies
}
