import { getDistanceNm } from '../tools/geo'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'

const CEILING_FT = 60_000
const CATEGORIES_WITHOUT_CEILING = ['A6', 'B2']
const ALTITUDE_TOLERANCE_FT = 500
const MAX_CLIMB_FPM = 10_000
const MAX_REPEAT_MS = 70 * SECOND_MS

const MAX_SPEED_KT = 1500
const POSITION_TOLERANCE_NM = 1
const POSITION_TOLERANCE_DEG = POSITION_TOLERANCE_NM / 61
const MAX_REJECTED_POSITION_COUNT = 2

/** The last plausible values of one flight. Serializable, so that a restart can restore it. */
export function createPlausibilityState() {
  return {
    altFt: null,
    altAt: null,
    altSinceAt: null,
    lat: null,
    lon: null,
    positionAt: null,
    rejectedPositions: null,
    segmentIndex: 0
  }
}

/**
 * Returns the altitude to use for a message at `at`, or null if `altFt` is implausible. A message
 * older than the last plausible one, from a slower receiver, yields that newer altitude.
 */
export function filterAltitude(state, altFt, at, category) {
  if (altFt === null) return null
  if (altFt > CEILING_FT && !CATEGORIES_WITHOUT_CEILING.includes(category)) return null
  if (state.altFt !== null && at < state.altAt) return state.altFt

  if (altFt !== state.altFt) {
    if (state.altFt !== null && !isAltitudeReachable(state, altFt, at)) return null
    state.altFt = altFt
    state.altSinceAt = at
  }
  state.altAt = at
  return altFt
}

/**
 * Returns whether `position` at `at` is plausible, and records it if it is also the newest. The
 * third distinct rejected position in a row is accepted and increments `state.segmentIndex`.
 */
export function acceptPosition(state, position, at) {
  const isReachable = state.positionAt === null || isPositionReachable(state, position, at)
  if (state.positionAt !== null && at < state.positionAt) return isReachable

  if (!isReachable) {
    const rejectedPositions = state.rejectedPositions ?? []
    const { lat, lon } = position
    if (rejectedPositions.some((other) => other.lat === lat && other.lon === lon)) return false
    if (rejectedPositions.length < MAX_REJECTED_POSITION_COUNT) {
      state.rejectedPositions = [...rejectedPositions, { lat, lon }]
      return false
    }
    state.segmentIndex++
  }
  state.lat = position.lat
  state.lon = position.lon
  state.positionAt = at
  state.rejectedPositions = null
  return true
}

export function filterGroundSpeed(gsKt) {
  return gsKt !== null && gsKt <= MAX_SPEED_KT ? gsKt : null
}

// Decoders repeat an old altitude, so the aircraft may have been climbing while it was repeated.
function isAltitudeReachable(state, altFt, at) {
  const repeatedMs = Math.min(state.altAt - state.altSinceAt, MAX_REPEAT_MS)
  const elapsedMinutes = (at - state.altAt + repeatedMs) / MINUTE_MS
  return Math.abs(altFt - state.altFt) <= ALTITUDE_TOLERANCE_FT + MAX_CLIMB_FPM * elapsedMinutes
}

function isPositionReachable(state, position, at) {
  // This upper bound on the distance decides nearly every position without trigonometry.
  const offsetDeg = Math.abs(position.lat - state.lat) + Math.abs(position.lon - state.lon)
  if (offsetDeg <= POSITION_TOLERANCE_DEG) return true

  const elapsedHours = Math.abs(at - state.positionAt) / HOUR_MS
  return getDistanceNm(state, position) <= POSITION_TOLERANCE_NM + MAX_SPEED_KT * elapsedHours
}
