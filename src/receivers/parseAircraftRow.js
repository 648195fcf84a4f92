const MAX_AGE_SEC = 60
const MAX_TEXT_LENGTH = 64
const MAX_MAGNITUDE = 1_000_000
const MILITARY_FLAG = 1

const HEX_PATTERN = /^~?[0-9a-f]{6}$/
const SQUAWK_PATTERN = /^[0-7]{4}$/
// All zeros, a decoder's substitute for an invalid character, or a control character.
const PLACEHOLDER_CALLSIGN_PATTERN = /^0+$|[@?]|[^ -\uffff]/

export function isAircraftRow(row) {
  return typeof row?.hex === 'string'
}

/**
 * Converts one row of a receiver document to a report, with null for each missing or invalid
 * field. Returns null for a row without a valid `hex` and for one not heard in the last 60 s.
 */
export function parseAircraftRow(row) {
  if (!isAircraftRow(row)) return null
  const seenSec = readNumber(row.seen, 0, Infinity) ?? 0
  const hex = row.hex.trim().toLowerCase()
  if (seenSec > MAX_AGE_SEC || !HEX_PATTERN.test(hex)) return null

  // A position is itself a message, so it cannot be newer than the last one.
  const positionSeenSec = readNumber(row.seen_pos, seenSec, Infinity) ?? seenSec
  const lat = readNumber(row.lat, -90, 90)
  const lon = readNumber(row.lon, -180, 180)
  const hasPosition = lat !== null && lon !== null && positionSeenSec <= MAX_AGE_SEC
  const isOnGround = row.alt_baro === 'ground' || row.altitude === 'ground' || row.ground === true

  const report = {
    hex,
    callsign: readCallsign(row.flight),
    lat: hasPosition ? lat : null,
    lon: hasPosition ? lon : null,
    altFt: isOnGround ? null : (readInteger(row.alt_baro) ?? readInteger(row.altitude)),
    isOnGround,
    gsKt: readNumber(row.gs, 0, MAX_MAGNITUDE) ?? readNumber(row.speed, 0, MAX_MAGNITUDE),
    trackDeg: readAngle(row.track) ?? readAngle(row.true_heading) ?? readAngle(row.mag_heading),
    vertRateFpm:
      readInteger(row.baro_rate) ?? readInteger(row.geom_rate) ?? readInteger(row.vert_rate),
    squawk: readSquawk(row.squawk),
    rssi: readNumber(row.rssi, -MAX_MAGNITUDE, MAX_MAGNITUDE),
    category: readCode(row.category),
    registration: readCode(row.r),
    typeCode: readCode(row.t),
    military: typeof row.dbFlags === 'number' && (row.dbFlags & MILITARY_FLAG) !== 0,
    seenSec,
    positionSeenSec
  }
  if (row.validposition !== undefined || row.validtrack !== undefined) {
    clearLegacyPlaceholders(report, row)
  }
  return report
}

/** The `data.json` dialect writes every field, with zero for a value that it does not know. */
function clearLegacyPlaceholders(report, row) {
  if (row.validposition === 0 || row.validposition === false) {
    report.lat = null
    report.lon = null
  }
  if (row.validtrack === 0 || row.validtrack === false) report.trackDeg = null
  if (report.altFt === 0) report.altFt = null
  if (report.squawk === '0000') report.squawk = null
  if (report.gsKt === 0) {
    report.gsKt = null
    report.vertRateFpm = null
  }
}

function readNumber(value, minimum, maximum) {
  return typeof value === 'number' && value >= minimum && value <= maximum ? value : null
}

function readInteger(value) {
  const number = readNumber(value, -MAX_MAGNITUDE, MAX_MAGNITUDE)
  return number === null ? null : Math.round(number)
}

function readAngle(value) {
  const angleDeg = readNumber(value, 0, 360)
  return angleDeg === 360 ? 0 : angleDeg
}

function readText(value) {
  return (typeof value === 'string' && value.length <= MAX_TEXT_LENGTH && value.trim()) || null
}

function readCode(value) {
  return readText(value)?.toUpperCase() ?? null
}

function readCallsign(value) {
  const callsign = readText(value)
  return callsign === null || PLACEHOLDER_CALLSIGN_PATTERN.test(callsign) ? null : callsign
}

function readSquawk(value) {
  const squawk = typeof value === 'number' ? String(value).padStart(4, '0') : readText(value)
  return squawk !== null && SQUAWK_PATTERN.test(squawk) ? squawk : null
}
