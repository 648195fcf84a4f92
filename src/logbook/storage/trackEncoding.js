import varint from 'varint'

/**
 * @typedef {object} TrackPoint
 * @property {number} t Epoch milliseconds, stored to 100 ms.
 * @property {number} lat Stored to 0.00001 degree, as is `lon`.
 * @property {number} lon
 * @property {?number} altFt Stored to 1 ft.
 * @property {boolean} isOnGround
 * @property {?number} gsKt Stored to 0.1 kt.
 * @property {boolean} startsSegment
 */

const MS_PER_UNIT = 100
const UNITS_PER_DEGREE = 100_000
const UNITS_PER_KT = 10
const MAX_PREDICTED_INTERVAL = 60_000 / MS_PER_UNIT

const encodeZigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value)
const decodeZigzag = (code) => (code % 2 === 1 ? -(code + 1) / 2 : code / 2)

// A codec stores one field of consecutive points. An instance either encodes or decodes one blob.

/** Codes an integer as the difference from its previous value. */
function createDeltaCodec() {
  let previous = 0
  return {
    encode(value) {
      const delta = value - previous
      previous = value
      return encodeZigzag(delta)
    },
    decode: (code) => (previous += decodeZigzag(code))
  }
}

/** Codes a coordinate as the difference from its linear extrapolation. */
function createCoordinateCodec() {
  let previous = 0
  let rate = 0
  const predictValue = (interval) =>
    previous + (Math.abs(interval) <= MAX_PREDICTED_INTERVAL ? Math.round(rate * interval) : 0)

  function recordValue(value, interval) {
    rate = interval > 0 ? (value - previous) / interval : 0
    previous = value
  }

  return {
    encode(degrees, interval) {
      const value = Math.round(degrees * UNITS_PER_DEGREE)
      const code = encodeZigzag(value - predictValue(interval))
      recordValue(value, interval)
      return code
    },
    decode(code, interval) {
      recordValue(predictValue(interval) + decodeZigzag(code), interval)
      return previous / UNITS_PER_DEGREE
    }
  }
}

/** Codes a flag in bit 0, and in the other bits 0 for null or else the delta code plus 1. */
function createNullableCodec(unitsPerValue) {
  const { encode, decode } = createDeltaCodec()
  return {
    encode: (value, flag) =>
      (value === null ? 0 : encode(Math.round(value * unitsPerValue)) + 1) * 2 + (flag ? 1 : 0),
    decode: (code) => (code < 2 ? null : decode(Math.floor(code / 2) - 1) / unitsPerValue)
  }
}

function createCodecs() {
  return {
    lat: createCoordinateCodec(),
    lon: createCoordinateCodec(),
    altitude: createNullableCodec(1),
    speed: createNullableCodec(UNITS_PER_KT)
  }
}

/** Encodes track points as five varints each. */
export function encodeTrack(points) {
  const codecs = createCodecs()
  const bytes = []
  const writeCode = (code) => varint.encode(code, bytes, bytes.length)
  let time = 0

  for (const point of points) {
    const interval = Math.round(point.t / MS_PER_UNIT) - time
    time += interval
    writeCode(encodeZigzag(interval))
    writeCode(codecs.lat.encode(point.lat, interval))
    writeCode(codecs.lon.encode(point.lon, interval))
    writeCode(codecs.altitude.encode(point.altFt, point.isOnGround))
    writeCode(codecs.speed.encode(point.gsKt, point.startsSegment))
  }
  return new Uint8Array(bytes)
}

/** @returns {TrackPoint[]} */
export function decodeTrack(bytes) {
  const codecs = createCodecs()
  const points = []
  let offset = 0
  let time = 0

  function readCode() {
    const code = varint.decode(bytes, offset)
    offset += varint.decode.bytes
    return code
  }

  while (offset < bytes.length) {
    const interval = decodeZigzag(readCode())
    time += interval
    const lat = codecs.lat.decode(readCode(), interval)
    const lon = codecs.lon.decode(readCode(), interval)
    const altitudeCode = readCode()
    const speedCode = readCode()
    points.push({
      t: time * MS_PER_UNIT,
      lat,
      lon,
      altFt: codecs.altitude.decode(altitudeCode),
      isOnGround: altitudeCode % 2 === 1,
      gsKt: codecs.speed.decode(speedCode),
      startsSegment: speedCode % 2 === 1
    })
  }
  return points
}
