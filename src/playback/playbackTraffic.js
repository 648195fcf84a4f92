import { SECOND_MS } from '../tools/time'
import { STALE_TIMEOUT_MS, TRAIL_DURATION_MS } from '../tracking'
import { countPointsUntil, sampleTrack } from './sampleTrack'

const MAX_ACTIVE_AGE_MS = 15 * SECOND_MS
/** How long an aircraft stays at its last known position. */
export const MAX_POSITION_AGE_MS = STALE_TIMEOUT_MS

/** The emergency code of `flight` at `timeMs`, or null. The sighting's `detail` is in seconds. */
function findEmergencySquawk({ sightings }, timeMs) {
  const emergency = sightings.find(
    ({ kind, at, detail }) =>
      kind === 'emergency' && timeMs >= at && timeMs < at + (detail + 1) * SECOND_MS
  )
  return emergency ? String(emergency.value) : null
}

/** The aircraft of the `flights` of `getPlaybackWindow` at `timeMs`, as the map takes them. */
export function listPlaybackAircraft(flights, timeMs) {
  return flights.flatMap((flight) => {
    const sample = sampleTrack(flight.track, timeMs)
    if (!sample || timeMs - sample.positionAt > MAX_POSITION_AGE_MS) return []
    const state = timeMs - sample.positionAt > MAX_ACTIVE_AGE_MS ? 'stale' : 'active'
    const squawk = findEmergencySquawk(flight, timeMs)
    return {
      ...flight,
      ...sample,
      flightId: flight.id,
      state,
      squawk,
      isEmergency: squawk !== null
    }
  })
}

/** A Map from hex to the recent points of each of `aircraftList` at `timeMs`. */
export function getPlaybackTrails(aircraftList, timeMs) {
  return new Map(
    aircraftList.map(({ hex, track }) => [
      hex,
      track.slice(
        countPointsUntil(track, timeMs - TRAIL_DURATION_MS),
        countPointsUntil(track, timeMs)
      )
    ])
  )
}
