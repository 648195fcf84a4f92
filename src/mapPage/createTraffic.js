import { getAircraftColor, getAltitudeColor } from '../styles/tokens'
import { RADIANS_PER_DEGREE } from '../tools/geo'
import { clampValue } from '../tools/math'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'
import { TRAIL_INTERVAL_MS } from './messages'
import { getWorldUnitsPerNm, projectToWorld, wrapWorldOffset } from './viewport'

const MAX_EXTRAPOLATION_MS = 10 * SECOND_MS
// In fast playback, 10 s pass between two messages, so the limit is at least this much real time.
const MIN_EXTRAPOLATION_FRAME_MS = 500
const TRAIL_DURATION_MS = 5 * MINUTE_MS
// A report that contradicts the drawn position by less than the limit is blended in.
const CORRECTION_DURATION_MS = SECOND_MS
const MAX_CORRECTION_NM = 1
// A faster displacement is a decoding error, and restarts the trail.
const MAX_TRAIL_SPEED_KT = 1500
const LOWEST_DRAW_ORDER = -1e6

/**
 * The aircraft on the page, their trails and their motion between reports. A `frameMs` parameter is
 * the page's monotonic time; `getNowMs` converts it to the time of the traffic source.
 */
export function createTraffic() {
  const aircraftByHex = new Map()
  let aircraftByAltitude = []
  let updateCount = 0
  let hasReceivedAircraft = false
  let lastUpdate = { nowMs: 0, frameMs: 0, timeScale: 0 }

  function getNowMs(frameMs) {
    return lastUpdate.nowMs + (frameMs - lastUpdate.frameMs) * lastUpdate.timeScale
  }

  function addAircraft(hex) {
    const aircraft = { trail: [] }
    aircraftByHex.set(hex, aircraft)
    aircraftByAltitude.push(aircraft)
    return aircraft
  }

  function removeUnreportedAircraft() {
    aircraftByAltitude = aircraftByAltitude.filter((aircraft) => {
      const isReported = aircraft.updateIndex === updateCount
      if (!isReported) aircraftByHex.delete(aircraft.report.hex)
      return isReported
    })
  }

  /** Applies the result of `decodeTraffic`. Without `isAnimated`, aircraft move only here. */
  function update({ nowMs, timeScale, reports, trails }, frameMs, isAnimated) {
    if (trails) {
      aircraftByHex.clear()
      aircraftByAltitude = []
    }
    updateCount++
    reports.forEach((report, index) => {
      const known = aircraftByHex.get(report.hex)
      const drawnPosition = known && isAnimated && getMotion(known, frameMs)
      const aircraft = known ?? addAircraft(report.hex)
      applyReport(aircraft, report)
      aircraft.updateIndex = updateCount
      if (drawnPosition) {
        setCorrection(aircraft, drawnPosition, getExtrapolationMs(nowMs - report.t, timeScale))
      }
      if (trails) trails[index].forEach((point) => extendTrail(aircraft.trail, point, nowMs))
      extendTrail(aircraft.trail, report, nowMs)
    })
    removeUnreportedAircraft()
    // The previous order is nearly right, so this takes linear time.
    aircraftByAltitude.sort((first, second) => first.drawOrder - second.drawOrder)
    lastUpdate = { nowMs, frameMs, timeScale: isAnimated ? timeScale : 0 }
    hasReceivedAircraft ||= reports.length > 0
  }

  /** The world position to draw, and its `speed` in world units per millisecond of `frameMs`. */
  function getMotion(aircraft, frameMs) {
    const ageMs = getNowMs(frameMs) - aircraft.report.t
    const elapsedMs = getExtrapolationMs(ageMs, lastUpdate.timeScale)
    const weight = Math.max(0, 1 - (frameMs - lastUpdate.frameMs) / CORRECTION_DURATION_MS)
    const rate = ageMs <= elapsedMs ? lastUpdate.timeScale : 0
    const correctionRate = weight > 0 ? 1 / CORRECTION_DURATION_MS : 0
    const velocityX = aircraft.velocityX * rate - aircraft.correctionX * correctionRate
    const velocityY = aircraft.velocityY * rate - aircraft.correctionY * correctionRate
    return {
      x: aircraft.x + aircraft.velocityX * elapsedMs + aircraft.correctionX * weight,
      y: aircraft.y + aircraft.velocityY * elapsedMs + aircraft.correctionY * weight,
      speed: Math.sqrt(velocityX * velocityX + velocityY * velocityY)
    }
  }

  return {
    update,
    getNowMs,
    getMotion,
    hasReceivedAircraft: () => hasReceivedAircraft,
    getAircraft: (hex) => aircraftByHex.get(hex) ?? null,
    listAircraft: () => aircraftByAltitude
  }
}

/** Adds world coordinates and the altitude colour to a decoded point. */
export function createPathPoint(point) {
  const { x, y } = projectToWorld(point)
  return { x, y, t: point.t, color: getAltitudeColor(point.altFt, point.isOnGround) }
}

/** Updates `aircraft` in place. Its position and velocity are in world units and milliseconds. */
function applyReport(aircraft, report) {
  const { x, y } = projectToWorld(report)
  const isMoving = report.state === 'active' && report.trackDeg !== null && report.gsKt !== null
  const unitsPerNm = getWorldUnitsPerNm(report.lat)
  const speed = isMoving ? (report.gsKt * unitsPerNm) / HOUR_MS : 0
  const trackRadians = (report.trackDeg ?? 0) * RADIANS_PER_DEGREE
  const isInactive = report.state === 'stale' || report.isOnGround
  aircraft.report = report
  aircraft.color = getAircraftColor(report)
  aircraft.drawOrder = isInactive ? LOWEST_DRAW_ORDER : (report.altFt ?? 0)
  aircraft.x = x
  aircraft.y = y
  aircraft.unitsPerNm = unitsPerNm
  aircraft.velocityX = speed * Math.sin(trackRadians)
  aircraft.velocityY = -speed * Math.cos(trackRadians)
  aircraft.correctionX = 0
  aircraft.correctionY = 0
}

function getExtrapolationMs(ageMs, timeScale) {
  const limitMs = Math.max(MAX_EXTRAPOLATION_MS, MIN_EXTRAPOLATION_FRAME_MS * timeScale)
  return clampValue(ageMs, 0, limitMs)
}

function setCorrection(aircraft, drawnPosition, elapsedMs) {
  const offsetX = wrapWorldOffset(drawnPosition.x - aircraft.x - aircraft.velocityX * elapsedMs)
  const offsetY = drawnPosition.y - aircraft.y - aircraft.velocityY * elapsedMs
  if (offsetX ** 2 + offsetY ** 2 > (MAX_CORRECTION_NM * aircraft.unitsPerNm) ** 2) return
  aircraft.correctionX = offsetX
  aircraft.correctionY = offsetY
}

function extendTrail(trail, source, nowMs) {
  const last = trail[trail.length - 1]
  if (last && source.t - last.t < TRAIL_INTERVAL_MS) return
  const point = createPathPoint(source)
  if (last) {
    const distance = Math.hypot(wrapWorldOffset(point.x - last.x), point.y - last.y)
    const speedKt = (distance / getWorldUnitsPerNm(source.lat) / (point.t - last.t)) * HOUR_MS
    if (speedKt > MAX_TRAIL_SPEED_KT) trail.length = 0
  }
  trail.push(point)
  while (trail.length > 1 && nowMs - trail[0].t > TRAIL_DURATION_MS) trail.shift()
}
