import { SECOND_MS } from '../tools/time'
import { isTemporaryAddress } from './identity'
import { addSighting } from './pendingWrites'

export const SIGHTING_KINDS = [
  'military',
  'lowPass',
  'rareType',
  'newAirframe',
  'closestApproach',
  'emergency'
]
const EMERGENCY_SQUAWKS = ['7500', '7600', '7700']
export const DEFAULT_SIGHTING_THRESHOLDS = { lowPassFt: 2000, lowPassNm: 5, closeNm: 2 }
const RARE_TYPE_FLIGHT_COUNT = 3

export function isEmergencySquawk(squawk) {
  return squawk !== null && EMERGENCY_SQUAWKS.includes(squawk)
}

export function getHeightFt(altFt, home) {
  return altFt - (home?.elevationFt ?? 0)
}

/** Whether an airborne aircraft is at most `maxHeightFt` above `home`, within `maxDistanceNm`. */
export function isLowPass({ altFt, distanceNm }, home, maxHeightFt, maxDistanceNm) {
  return (
    distanceNm !== null &&
    distanceNm <= maxDistanceNm &&
    altFt !== null &&
    getHeightFt(altFt, home) <= maxHeightFt
  )
}

/** `at` is limited to the flight, since a second receiver can deliver an earlier message. */
export function createSighting({ id, hex, firstSeenAt }, kind, at, value = null, detail = null) {
  return { flightId: id, hex, kind, at: Math.max(at, firstSeenAt), value, detail }
}

/** Records the military, low pass and emergency sightings of an observation, or updates them. */
export function updateSightings(tracker, openFlight, observation) {
  const { flight, sightings } = openFlight
  if (flight.isSurfaceObject) return
  const { home, settings } = tracker.config
  const { seenAt } = observation

  if (flight.military && !sightings.military) {
    addSighting(tracker.pendingWrites, openFlight, createSighting(flight, 'military', seenAt))
  }
  if (isLowPass(observation, home, settings.lowPassFt, settings.lowPassNm)) {
    const heightFt = getHeightFt(observation.altFt, home)
    if (!sightings.lowPass || heightFt < sightings.lowPass.value) {
      const sighting = createSighting(flight, 'lowPass', seenAt, heightFt, observation.distanceNm)
      addSighting(tracker.pendingWrites, openFlight, sighting)
    }
  }
  if (isEmergencySquawk(observation.squawk)) {
    updateEmergency(tracker, openFlight, observation)
  } else if (observation.squawk !== null && seenAt >= flight.lastSeenAt) {
    openFlight.resumeState.emergency = null
  }
}

/** The closest approach sighting of a flight that has ended, or null. */
export function findClosestApproach(flight, closestAt, { closeNm }) {
  if (flight.isSurfaceObject || flight.minDistNm === null || flight.minDistNm > closeNm) return null
  return createSighting(flight, 'closestApproach', closestAt, flight.minDistNm)
}

/**
 * The new airframe and rare type sightings of `checks`, which are `{ flight, at, isNewFlight,
 * isNewType }` in order of occurrence. Each flight is added to `knownHexes` and `typeCounts`, so
 * that it counts as a previous flight for the checks after it.
 */
export function findHistorySightings(checks, { knownHexes, typeCounts }) {
  const sightings = []
  for (const { flight, at, isNewFlight, isNewType } of checks) {
    if (flight.isSurfaceObject) continue
    if (isNewFlight && !isTemporaryAddress(flight.hex) && !knownHexes.has(flight.hex)) {
      sightings.push(createSighting(flight, 'newAirframe', flight.firstSeenAt))
      knownHexes.add(flight.hex)
    }
    if (isNewType) {
      const previousCount = typeCounts.get(flight.typeCode) ?? 0
      if (previousCount < RARE_TYPE_FLIGHT_COUNT) {
        sightings.push(createSighting(flight, 'rareType', at, previousCount))
      }
      typeCounts.set(flight.typeCode, previousCount + 1)
    }
  }
  return sightings
}

// The sighting describes the longest uninterrupted code, so that brief errors do not add up.
function updateEmergency(tracker, openFlight, { squawk, seenAt }) {
  const { flight, resumeState, sightings } = openFlight
  if (resumeState.emergency?.squawk !== squawk) resumeState.emergency = { squawk, sinceAt: seenAt }

  const durationSec = Math.floor((seenAt - resumeState.emergency.sinceAt) / SECOND_MS)
  if (sightings.emergency && durationSec <= sightings.emergency.detail) return
  const at = sightings.emergency?.at ?? seenAt
  const sighting = createSighting(flight, 'emergency', at, Number(squawk), durationSec)
  addSighting(tracker.pendingWrites, openFlight, sighting)
}
