import fc from 'fast-check'

import { parseAircraftRow } from './parseAircraftRow'

const parseFields = (fields) => parseAircraftRow({ hex: '4840d6', ...fields })
const POSITION = { lat: 52.31, lon: 4.76 }
const NO_POSITION = { lat: null, lon: null }

describe('parseAircraftRow', () => {
  it('reads a readsb row', () => {
    const identity = { flight: 'KLM1234 ', r: 'PH-KZD', t: 'F70', category: 'A3', dbFlags: 1 }
    const motion = { ...POSITION, alt_baro: 1500, gs: 210.4, track: 92.1, baro_rate: -640 }
    const reception = { squawk: '7700', rssi: -18.2, seen: 0.5, seen_pos: 2 }
    expect(parseFields({ ...identity, ...motion, ...reception })).toEqual({
      hex: '4840d6',
      callsign: 'KLM1234',
      registration: 'PH-KZD',
      typeCode: 'F70',
      category: 'A3',
      military: true,
      lat: 52.31,
      lon: 4.76,
      altFt: 1500,
      isOnGround: false,
      gsKt: 210.4,
      trackDeg: 92.1,
      vertRateFpm: -640,
      squawk: '7700',
      rssi: -18.2,
      seenSec: 0.5,
      positionSeenSec: 2
    })
  })

  it.each([
    [{ altitude: 900 }, { altFt: 900 }],
    [{ speed: 80 }, { gsKt: 80 }],
    [{ geom_rate: 64 }, { vertRateFpm: 64 }],
    [{ vert_rate: -64 }, { vertRateFpm: -64 }],
    [{ true_heading: 10, mag_heading: 12 }, { trackDeg: 10 }],
    [{ mag_heading: 12 }, { trackDeg: 12 }],
    [{ track: 360 }, { trackDeg: 0 }],
    [{ hex: '4840D6' }, { hex: '4840d6' }],
    [{ hex: '~2a0001' }, { hex: '~2a0001' }],
    [{ squawk: 700 }, { squawk: '0700' }],
    [{ dbFlags: 8 }, { military: false }],
    [{ alt_baro: 0 }, { altFt: 0, isOnGround: false }]
  ])('reads %j as %j', (fields, expected) => {
    expect(parseFields(fields)).toMatchObject(expected)
  })

  it.each([{ alt_baro: 'ground' }, { altitude: 'ground' }, { alt_baro: 25, ground: true }])(
    'reads %j as on the ground, without an altitude',
    (fields) => {
      expect(parseFields(fields)).toMatchObject({ isOnGround: true, altFt: null })
    }
  )

  it.each(['', '        ', '00000000', '@@@@@@@@', 'KL?123', 'KLM1\0'])(
    'has no callsign for %j',
    (flight) => {
      expect(parseFields({ flight }).callsign).toBeNull()
    }
  )

  it.each(['</script>', "');", '=1+1'])('keeps the callsign %j as text', (flight) => {
    expect(parseFields({ flight }).callsign).toBe(flight)
  })

  it.each([
    { lat: 91, lon: 4 },
    { lat: 52, lon: -181 },
    { lat: '52.31', lon: 4 },
    { lat: 52 },
    { ...POSITION, seen_pos: 60.1 },
    { lastPosition: POSITION },
    { rr_lat: 52, rr_lon: 4 }
  ])('has no position for %j and keeps the other fields', (fields) => {
    expect(parseFields({ ...fields, gs: 90 })).toMatchObject({ ...NO_POSITION, gsKt: 90 })
  })

  it('uses the next field name when the first has an invalid value', () => {
    expect(parseFields({ baro_rate: 'n/a', geom_rate: 128 }).vertRateFpm).toBe(128)
  })

  it('reads the zeros of data.json as missing values', () => {
    const zeros = { lat: 0, lon: 0, altitude: 0, speed: 0, track: 0, vert_rate: 0, squawk: '0000' }
    expect(parseFields({ ...zeros, validposition: 0, validtrack: 0 })).toMatchObject({
      ...NO_POSITION,
      altFt: null,
      gsKt: null,
      trackDeg: null,
      vertRateFpm: null,
      squawk: null
    })
  })

  it('accepts a row that was heard 60 s ago', () => {
    expect(parseFields({ seen: 60 }).seenSec).toBe(60)
  })

  it('rejects a row that was heard more than 60 s ago', () => {
    expect(parseFields({ seen: 60.1 })).toBeNull()
  })

  it('yields only null or a value of the expected type, whatever the fields hold', () => {
    const numberKeys = 'lat lon alt_baro altitude gs track baro_rate rssi seen_pos dbFlags'
    const keys = `${numberKeys} flight r t category squawk validposition ground`.split(' ')
    const value = fc.oneof(fc.jsonValue(), fc.double(), fc.string())
    const isNumberOrNull = (number) => number === null || Number.isFinite(number)
    const isTextOrNull = (text) => text === null || (typeof text === 'string' && text !== '')
    fc.assert(
      fc.property(fc.dictionary(fc.constantFrom(...keys), value), (fields) => {
        const { lat, lon, altFt, gsKt, trackDeg, vertRateFpm, rssi, ...report } =
          parseFields(fields)
        const { callsign, registration, typeCode, category, squawk } = report
        return (
          [lat, lon, altFt, gsKt, trackDeg, vertRateFpm, rssi].every(isNumberOrNull) &&
          [callsign, registration, typeCode, category, squawk].every(isTextOrNull)
        )
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})
