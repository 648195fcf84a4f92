import { MINUTE_MS } from '../tools/time'
import { addRecord } from './pendingWrites'

export const COVERAGE_SECTOR_COUNT = 72
export const COVERAGE_SECTOR_WIDTH_DEG = 360 / COVERAGE_SECTOR_COUNT

// Local midnight is a multiple of 15 minutes in every time zone, so an interval lies in one day.
const INTERVAL_MS = 15 * MINUTE_MS

function getCoverageSectorIndex(bearingDeg) {
  return Math.floor(bearingDeg / COVERAGE_SECTOR_WIDTH_DEG) % COVERAGE_SECTOR_COUNT
}

/** The farthest positions of one receiver in the current interval. */
export function getCoverageInterval(tracker, receiverId, nowMs) {
  const index = Math.floor(nowMs / INTERVAL_MS)
  if (tracker.coverageIntervals.get(receiverId)?.index !== index) {
    const sectors = Array.from({ length: COVERAGE_SECTOR_COUNT }, (_, sectorIndex) => ({
      receiverId,
      at: nowMs,
      sectorIndex,
      distanceNm: 0
    }))
    tracker.coverageIntervals.set(receiverId, { index, sectors })
  }
  return tracker.coverageIntervals.get(receiverId)
}

export function updateCoverage(pendingWrites, interval, { distanceNm, bearingDeg }, nowMs) {
  if (distanceNm === null) return
  const sector = interval.sectors[getCoverageSectorIndex(bearingDeg)]
  if (distanceNm <= sector.distanceNm) return
  sector.distanceNm = distanceNm
  sector.at = nowMs
  addRecord(pendingWrites.coverage, sector)
}
