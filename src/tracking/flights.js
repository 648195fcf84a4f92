import { MINUTE_MS } from '../tools/time'
import { createPlausibilityState } from './plausibility'

export const FLIGHT_TIMEOUT_MS = 10 * MINUTE_MS

/**
 * A flight's times stay continuous when the device clock steps: they are device time plus
 * `clockOffsetMs`. Everything that decides later records is in this state, which the logbook keeps.
 */
function createResumeState() {
  return {
    clockOffsetMs: 0,
    category: null,
    callsignAt: null,
    closestAt: null,
    emergency: null,
    lastPoint: null,
    routeCheckedAt: null,
    turn: null,
    plausibility: createPlausibilityState()
  }
}

// The other members are caches, which are rebuilt after a restart.
function buildOpenFlight(flight, resumeState, sightings) {
  return {
    flight,
    resumeState,
    sightings,
    airframe: null,
    routeCallsign: null,
    routeStops: null,
    currentRoute: null,
    candidateRules: null,
    passes: []
  }
}

/** The tracking state of a flight whose first message arrived at `seenAt`. */
export function createOpenFlight({ id, hex, seenAt, demo }) {
  const flight = {
    id,
    hex,
    callsign: null,
    registration: null,
    typeCode: null,
    operator: null,
    military: false,
    silhouette: null,
    isSurfaceObject: false,
    receiverIds: [],
    firstSeenAt: seenAt,
    lastSeenAt: seenAt,
    maxAltFt: null,
    minAltFt: null,
    minDistNm: null,
    maxDistNm: null,
    maxGsKt: null,
    route: null,
    state: 'open',
    demo
  }
  return buildOpenFlight(flight, createResumeState(), {})
}

/** The tracking state of a flight that the logbook holds as open. */
export function restoreOpenFlight({ resumeState, sightings, ...flight }, nowMs) {
  const state = { ...createResumeState(), ...resumeState }
  // A last message in the future means that the clock was set back while the app was closed.
  state.clockOffsetMs = Math.max(state.clockOffsetMs, flight.lastSeenAt - nowMs)
  const sightingsByKind = Object.fromEntries(sightings.map((sighting) => [sighting.kind, sighting]))
  return buildOpenFlight(flight, state, sightingsByKind)
}

/** A copy for the logbook. Later messages replace nested values, except `plausibility`. */
export function copyFlightRecord({ flight, resumeState }) {
  const stateCopy = { ...resumeState, plausibility: { ...resumeState.plausibility } }
  return { ...flight, resumeState: flight.state === 'open' ? stateCopy : null }
}

export function isFlightExpired({ flight, resumeState }, nowMs) {
  return nowMs + resumeState.clockOffsetMs - flight.lastSeenAt >= FLIGHT_TIMEOUT_MS
}

/** Extends the times, receivers and extremes of a flight. Taxiing is not a closest approach. */
export function updateFlightSummary({ flight, resumeState }, observation, receiverId) {
  const { seenAt, altFt, gsKt, distanceNm } = observation
  if (seenAt > flight.lastSeenAt) flight.lastSeenAt = seenAt
  if (!flight.receiverIds.includes(receiverId)) {
    flight.receiverIds = [...flight.receiverIds, receiverId]
  }
  if (gsKt !== null && (flight.maxGsKt === null || gsKt > flight.maxGsKt)) flight.maxGsKt = gsKt

  if (altFt !== null) {
    if (flight.maxAltFt === null || altFt > flight.maxAltFt) flight.maxAltFt = altFt
    if (flight.minAltFt === null || altFt < flight.minAltFt) flight.minAltFt = altFt
  }
  if (distanceNm !== null) {
    if (flight.maxDistNm === null || distanceNm > flight.maxDistNm) flight.maxDistNm = distanceNm
    if (!observation.isOnGround && (flight.minDistNm === null || distanceNm < flight.minDistNm)) {
      flight.minDistNm = distanceNm
      resumeState.closestAt = observation.positionAt
    }
  }
}
