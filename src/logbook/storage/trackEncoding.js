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

const encodeZigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value)
const decodeZigzag = (code) => (code % 2 === 1 ? -(code + 1) / 2 : code / 2)

// Each function below encodes or decodes one field as differences from its previous value.

function createDeltaEncoder() {
  let previous = 0
  return (value) => {
    const delta = Math.round(value) - previous
    previous += delta
    return encodeZigzag(delta)
  }
}

function createDeltaDecoder() {
  let previous = 0
  return (code) => (previous += decodeZigzag(code))
}

// The code of a nullable field has a flag in bit 0. The other bits are 0 for null, or else the
// delta code plus 1.

function createNullableEncoder(unitsPerValue) {
  const encodeDelta = createDeltaEncoder()
  return (value, flag) =>
    (value === null ? 0 : encodeDelta(value * unitsPerValue) + 1) * 2 + (flag ? 1 : 0)
}

function createNullableDecoder(unitsPerValue) {
  const decodeDelta = createDeltaDecoder()
  return (code) => (code < 2 ? null : decodeDelta(Math.floor(code / 2) - 1) / unitsPerValue)
}

/** Encodes track points as five varints each. */
export function encodeTrack(points) {
  const encodeTime = createDeltaEncoder()
  const encodeLat = createDeltaEncoder()
  const encodeLon = createDeltaEncoder()
  const encodeAltitude = createNullableEncoder(1)
  const encodeSpeed = createNullableEncoder(UNITS_PER_KT)
  const bytes = []
  const writeCode = (code) => varint.encode(code, bytes, bytes.length)

  for (const point of points) {
    writeCode(encodeTime(point.t / MS_PER_UNIT))
    writeCode(encodeLat(point.lat * UNITS_PER_DEGREE))
    writeCode(encodeLon(point.lon * UNITS_PER_DEGREE))
    writeCode(encodeAltitude(point.altFt, point.isOnGround))
    writeCode(encodeSpeed(point.gsKt, point.startsSegment))
  }
  return new Uint8Array(bytes)
}

/** @returns {TrackPoint[]} */
export function decodeTrack(bytes) {
  const decodeTime = createDeltaDecoder()
  const decodeLat = createDeltaDecoder()
  const decodeLon = createDeltaDecoder()
  const decodeAltitude = createNullableDecoder(1)
  const decodeSpeed = createNullableDecoder(UNITS_PER_KT)
  const points = []
  let offset = 0

  function readCode() {
    const code = varint.decode(bytes, offset)
    offset += varint.decode.bytes
    return code
  }

  while (offset < bytes.length) {
    const t = decodeTime(readCode()) * MS_PER_UNIT
    const lat = decodeLat(readCode()) / UNITS_PER_DEGREE
    const lon = decodeLon(readCode()) / UNITS_PER_DEGREE
    const altitudeCode = readCode()
    const speedCode = readCode()
    points.push({
      t,
      lat,
      lon,
      altFt: decodeAltitude(altitudeCode),
      isOnGround: altitudeCode % 2 === 1,
      gsKt: decodeSpeed(speedCode),
      startsSegment: speedCode % 2 === 1
    })
  }
  return points
}
