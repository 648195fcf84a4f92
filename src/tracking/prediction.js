import { RADIANS_PER_DEGREE, wrapDegrees } from '../tools/geo'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'
import { FEET_PER_NM } from '../tools/units'
import { getHeightFt } from './sightings'

export const OVERHEAD_DISTANCE_NM = 3
const HORIZON_MS = 5 * MINUTE_MS
const MIN_SPEED_KT = 30
const MAX_POSITION_AGE_MS = 15 * SECOND_MS

const TURN_WINDOW_MS = 6 * SECOND_MS
const TURN_THRESHOLD_DEG = 2

/**
 * Returns whether the aircraft is turning: from a change of track by more than 2° within 6 s until
 * 6 s have passed without one.
 */
export function updateTurn({ resumeState }, { trackDeg, seenAt }) {
  const { turn } = resumeState
  if (trackDeg === null || (turn !== null && seenAt < turn.at)) return turn?.isTurning ?? false

  const isTurning =
    turn !== null &&
    trackDeg !== turn.trackDeg &&
    Math.abs(wrapDegrees(trackDeg - turn.trackDeg)) > TURN_THRESHOLD_DEG
  if (turn === null || isTurning || seenAt - turn.at >= TURN_WINDOW_MS) {
    resumeState.turn = { trackDeg, at: seenAt, isTurning }
  }
  return resumeState.turn.isTurning
}

/**
 * The closest approach to `home` of an aircraft that holds its track, speed and vertical rate from
 * `positionAt` on. Returns null unless that approach is within five minutes after `nowMs`.
 */
export function predictApproach(motion, positionAt, home, nowMs) {
  const { distanceNm, gsKt, trackDeg } = motion
  if (distanceNm === null || trackDeg === null || gsKt === null) return null
  if (motion.isOnGround || gsKt < MIN_SPEED_KT || nowMs - positionAt > MAX_POSITION_AGE_MS) {
    return null
  }

  // Meridians converge, so the track is converted to the north direction at `home`.
  const convergenceDeg =
    wrapDegrees(motion.lon - home.lon) * Math.sin(home.lat * RADIANS_PER_DEGREE)
  const courseDeg = trackDeg - convergenceDeg
  const offsetRadians = (motion.bearingDeg - courseDeg) * RADIANS_PER_DEGREE
  const durationMs = ((-distanceNm * Math.cos(offsetRadians)) / gsKt) * HOUR_MS
  const at = positionAt + durationMs
  if (at <= nowMs || at - nowMs > HORIZON_MS) return null

  const crossTrackNm = distanceNm * Math.sin(offsetRadians)
  const passDistanceNm = Math.abs(crossTrackNm)
  const altFt = predictAltitude(motion, durationMs, home)
  return {
    at: Math.round(at),
    distanceNm: passDistanceNm,
    bearingDeg: wrapDegrees(courseDeg + (crossTrackNm < 0 ? 90 : -90)) + 180,
    elevationDeg: altFt === null ? null : getElevationDeg(altFt, passDistanceNm, home),
    altFt
  }
}

/** The live aircraft whose predicted pass within 3 nm comes first, or null. */
export function findNextOverhead(aircraftList) {
  let next = null
  aircraftList.forEach((aircraft) => {
    const { approach } = aircraft
    if (approach === null || approach.distanceNm > OVERHEAD_DISTANCE_NM) return
    if (next === null || approach.at < next.approach.at) next = aircraft
  })
  return next
}

function predictAltitude({ altFt, vertRateFpm }, durationMs, home) {
  if (altFt === null) return null
  const predictedFt = altFt + ((vertRateFpm ?? 0) * durationMs) / MINUTE_MS
  return Math.round(Math.max(predictedFt, Math.min(altFt, home.elevationFt ?? 0)))
}

function getElevationDeg(altFt, distanceNm, home) {
  const heightFt = Math.max(0, getHeightFt(altFt, home))
  return Math.atan2(heightFt, distanceNm * FEET_PER_NM) / RADIANS_PER_DEGREE
}
