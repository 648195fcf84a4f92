import { getBearingDeg, getDistanceNm } from '../tools/geo'
import { SECOND_MS } from '../tools/time'
import { acceptPosition, filterAltitude, filterGroundSpeed } from './plausibility'

/** Adds device times and the distance and bearing from `home` to a parsed report. */
export function createMessage(report, receiverId, home, nowMs) {
  const hasPosition = report.lat !== null
  const hasRange = hasPosition && home !== null
  return {
    report,
    receiverId,
    seenAt: nowMs - Math.round(report.seenSec * SECOND_MS),
    positionAt: hasPosition ? nowMs - Math.round(report.positionSeenSec * SECOND_MS) : null,
    distanceNm: hasRange ? getDistanceNm(home, report) : null,
    bearingDeg: hasRange ? getBearingDeg(home, report) : null
  }
}

/**
 * Reduces a message to its plausible values, with null for the others. The logbook, sightings and
 * alerts read only observations. `seenAt` and `positionAt` are on the flight's clock.
 */
export function createObservation(openFlight, message) {
  const { report } = message
  const { plausibility, clockOffsetMs, category } = openFlight.resumeState
  const seenAt = message.seenAt + clockOffsetMs
  const hasPosition =
    message.positionAt !== null &&
    acceptPosition(plausibility, report, message.positionAt + clockOffsetMs)

  return {
    seenAt,
    positionAt: hasPosition ? message.positionAt + clockOffsetMs : null,
    lat: hasPosition ? report.lat : null,
    lon: hasPosition ? report.lon : null,
    distanceNm: hasPosition ? message.distanceNm : null,
    bearingDeg: hasPosition ? message.bearingDeg : null,
    altFt: filterAltitude(plausibility, report.altFt, seenAt, category),
    isOnGround: report.isOnGround,
    gsKt: filterGroundSpeed(report.gsKt),
    trackDeg: report.trackDeg,
    vertRateFpm: report.vertRateFpm,
    squawk: report.squawk,
    approach: null
  }
}
