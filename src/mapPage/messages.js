// The protocol between the app and the map page. Every message is one JSON object with a `type`.

import { getAircraftName } from '../i18n/createFormatters'
import { SILHOUETTE_PATHS } from '../styles/silhouettes'

/** Messages from the app to the page. */
export const APP_MESSAGE = {
  // { home, units, languageTag, words, insets, selectedHex, showsCompass, initialCenter }
  options: 'options',
  // Stops drawing until the next `options` message.
  pause: 'pause',
  // See `encodeTrafficMessage`.
  traffic: 'traffic',
  // See `encodeTrackMessage`.
  track: 'track',
  // { marker: null | { lat, lon, altFt, isOnGround, trackDeg, silhouette } }
  trackMarker: 'trackMarker',
  // { outlines: [{ distancesNm, isDashed }] }
  coverage: 'coverage',
  recenter: 'recenter',
  // { lat, lon, zoom? }
  moveTo: 'moveTo'
}

/** Messages from the page to the app. */
export const PAGE_MESSAGE = {
  ready: 'ready',
  // { hex }, which is null when no aircraft is near the tap.
  tap: 'tap',
  // { lat, lon, zoom } at the end of a pan or zoom gesture.
  move: 'move'
}

/** The minimum time between two points of a trail. */
export const TRAIL_INTERVAL_MS = 5000

// Rows hold integers, which Hermes serializes several times faster than fractions.
const UNITS_PER_DEGREE = 1e5
const FLAGS = { ground: 1, stale: 2, military: 4, emergency: 8, segmentStart: 16 }
const SILHOUETTES = Object.keys(SILHOUETTE_PATHS)
const SILHOUETTE_INDEXES = Object.fromEntries(SILHOUETTES.map((name, index) => [name, index]))

export function encodeMessage(type, payload) {
  return JSON.stringify({ type, ...payload })
}

/** Returns the message in `text`, or null unless it is JSON with a `type` listed in `types`. */
export function decodeMessage(text, types) {
  try {
    const message = JSON.parse(text)
    return Object.values(types).includes(message.type) ? message : null
  } catch {
    return null
  }
}

/**
 * Encodes the LiveAircraft in `aircraft` that have a position. `timeScale` is the rate at which
 * `nowMs` advances. With `trails`, a Map from hex to TrailPoint[], the page discards its traffic
 * and starts from them; without, it extends the trails that it has.
 */
export function encodeTrafficMessage({ aircraft, nowMs, timeScale = 1, trails = null }) {
  const positioned = aircraft.filter((entry) => entry.lat !== null)
  return encodeMessage(APP_MESSAGE.traffic, {
    nowMs,
    timeScale,
    rows: positioned.map((entry) => encodeAircraft(entry, nowMs)),
    trailRows: trails && positioned.map((entry) => encodeTrail(trails.get(entry.hex) ?? [], nowMs))
  })
}

/** Returns `{ nowMs, timeScale, reports, trails }`, where `trails` is null or indexed as `reports`. */
export function decodeTraffic({ nowMs, timeScale, rows, trailRows }) {
  return {
    nowMs,
    timeScale,
    reports: rows.map((row) => decodeAircraft(row, nowMs)),
    trails: trailRows && trailRows.map((trail) => trail.map((row) => decodePoint(row, nowMs)))
  }
}

export function encodeTrackMessage(points) {
  const endAt = points.length > 0 ? points[points.length - 1].t : 0
  return encodeMessage(APP_MESSAGE.track, {
    endAt,
    rows: points.map((point) => encodePoint(point, endAt))
  })
}

export function decodeTrack({ endAt, rows }) {
  return rows.map((row) => decodePoint(row, endAt))
}

function encodeAircraft(aircraft, nowMs) {
  const { altFt, gsKt, trackDeg, isEmergency } = aircraft
  return [
    aircraft.hex,
    getAircraftName(aircraft),
    SILHOUETTE_INDEXES[aircraft.silhouette],
    Math.round(aircraft.lat * UNITS_PER_DEGREE),
    Math.round(aircraft.lon * UNITS_PER_DEGREE),
    Math.round(nowMs - aircraft.positionAt),
    altFt === null ? null : Math.round(altFt),
    gsKt === null ? null : Math.round(gsKt),
    trackDeg === null ? null : Math.round(trackDeg),
    isEmergency ? aircraft.squawk : null,
    (aircraft.isOnGround ? FLAGS.ground : 0) |
      (aircraft.state === 'stale' ? FLAGS.stale : 0) |
      (aircraft.military ? FLAGS.military : 0) |
      (isEmergency ? FLAGS.emergency : 0)
  ]
}

function decodeAircraft(row, nowMs) {
  const [hex, name, silhouette, lat, lon, ageMs, altFt, gsKt, trackDeg, squawk, flags] = row
  return {
    hex,
    name,
    silhouette: SILHOUETTES[silhouette],
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    t: nowMs - ageMs,
    altFt,
    gsKt,
    trackDeg,
    squawk,
    isOnGround: (flags & FLAGS.ground) !== 0,
    state: flags & FLAGS.stale ? 'stale' : 'active',
    military: (flags & FLAGS.military) !== 0,
    isEmergency: (flags & FLAGS.emergency) !== 0
  }
}

function encodeTrail(points, nowMs) {
  const rows = []
  let previousAt = -Infinity
  for (const point of points) {
    if (point.t - previousAt < TRAIL_INTERVAL_MS) continue
    rows.push(encodePoint(point, nowMs))
    previousAt = point.t
  }
  return rows
}

function encodePoint(point, referenceAt) {
  return [
    Math.round(point.lat * UNITS_PER_DEGREE),
    Math.round(point.lon * UNITS_PER_DEGREE),
    Math.round(referenceAt - point.t),
    point.altFt === null ? null : Math.round(point.altFt),
    (point.isOnGround ? FLAGS.ground : 0) | (point.startsSegment ? FLAGS.segmentStart : 0)
  ]
}

function decodePoint([lat, lon, ageMs, altFt, flags], referenceAt) {
  return {
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    t: referenceAt - ageMs,
    altFt,
    isOnGround: (flags & FLAGS.ground) !== 0,
    startsSegment: (flags & FLAGS.segmentStart) !== 0
  }
}
