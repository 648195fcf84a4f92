import { HOUR_MS } from '../../src/tools/time'

/** A polling period from `startHoursAgo` to `endHoursAgo` before `nowMs`. */
export function buildPollingPeriod(nowMs, startHoursAgo, endHoursAgo) {
  return { startAt: nowMs - startHoursAgo * HOUR_MS, endAt: nowMs - endHoursAgo * HOUR_MS }
}

/** The distances of an outline of `distanceNm`, which falls to a third around `weakBearingDeg`. */
export function buildOutline(distanceNm, weakBearingDeg = null) {
  return Array.from({ length: 72 }, (_, sectorIndex) => {
    const offsetDeg = Math.abs(((sectorIndex * 5 + 2.5 - weakBearingDeg + 540) % 360) - 180)
    return weakBearingDeg !== null && offsetDeg < 25 ? distanceNm / 3 : distanceNm
  })
}

/** The coverage samples that `logbook.write` takes for the outline `distancesNm`. */
export function buildCoverageSamples(receiverId, at, distancesNm) {
  return distancesNm.map((distanceNm, sectorIndex) => ({ receiverId, at, sectorIndex, distanceNm }))
}
