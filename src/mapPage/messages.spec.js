import fc from 'fast-check'

import { MAP_NOW_MS, buildTrafficUpdate } from '../../dev/testing/mapFixtures'
import {
  APP_MESSAGE,
  PAGE_MESSAGE,
  decodeMessage,
  decodeTrack,
  encodeTrackMessage
} from './messages'

const FUZZ_OPTIONS = { seed: 1090, numRuns: 300 }

function decodeReport(overrides) {
  return buildTrafficUpdate([overrides]).reports[0]
}

describe('the traffic message', () => {
  it('carries what the page draws of an aircraft', () => {
    expect(decodeReport({ lat: 52.310004, gsKt: 210.4, positionAt: MAP_NOW_MS - 1500 })).toEqual({
      hex: 'a1b2c3',
      name: 'SWA1234',
      silhouette: 'narrowbody',
      lat: 52.31,
      lon: -118.3,
      t: MAP_NOW_MS - 1500,
      altFt: 9425,
      gsKt: 210,
      trackDeg: 90,
      squawk: null,
      isOnGround: false,
      state: 'active',
      military: false,
      isEmergency: false
    })
  })

  it('leaves out an aircraft without a position', () => {
    expect(buildTrafficUpdate([{ lat: null, lon: null }]).reports).toEqual([])
  })

  it('keeps missing values null', () => {
    const missingValues = { altFt: null, gsKt: null, trackDeg: null }
    expect(decodeReport(missingValues)).toMatchObject(missingValues)
  })

  it.each([
    [{ callsign: null }, 'N8691A'],
    [{ callsign: null, registration: null }, 'A1B2C3']
  ])('names an aircraft with %j as %s', (overrides, expectedName) => {
    expect(decodeReport(overrides).name).toBe(expectedName)
  })

  it('carries the squawk of an emergency', () => {
    expect(decodeReport({ isEmergency: true, squawk: '7700' }).squawk).toBe('7700')
  })

  it('thins a trail to one point every 5 s', () => {
    const points = [0, 1000, 4999, 5000, 9000, 11000].map((t) => ({ lat: 1, lon: 2, altFt: 3, t }))
    const { trails } = buildTrafficUpdate([{}], { trails: new Map([['a1b2c3', points]]) })
    expect(trails[0].map(({ t }) => t)).toEqual([0, 5000, 11000])
  })

  it('returns any callsign, flags and position to 0.00001°', () => {
    const aircraft = fc.record({
      callsign: fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('</script>', "');", '\u2028')
      ),
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      isOnGround: fc.boolean(),
      isEmergency: fc.boolean(),
      military: fc.boolean(),
      state: fc.constantFrom('active', 'stale')
    })
    fc.assert(
      fc.property(aircraft, ({ callsign, lat, lon, ...flags }) => {
        const report = decodeReport({ callsign, lat, lon, ...flags })
        expect(report).toMatchObject({ name: callsign, ...flags })
        expect(Math.hypot(report.lat - lat, report.lon - lon)).toBeLessThan(0.00001)
      }),
      FUZZ_OPTIONS
    )
  })
})

describe('the track message', () => {
  it('carries each point with its segment and ground flags', () => {
    const points = [
      { lat: 34, lon: -118, altFt: null, t: 1000, isOnGround: true, startsSegment: false },
      { lat: 35, lon: -119, altFt: 500, t: 9000, isOnGround: false, startsSegment: true }
    ]
    expect(decodeTrack(decodeMessage(encodeTrackMessage(points), APP_MESSAGE))).toEqual(points)
  })
})

describe('decodeMessage', () => {
  it.each(['', 'null', '{"type":"constructor"}', '{"type":"traffic"}', undefined])(
    'rejects %j as a message from the page',
    (text) => {
      expect(decodeMessage(text, PAGE_MESSAGE)).toBeNull()
    }
  )

  it('returns null for arbitrary text and JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
        expect(decodeMessage(text, APP_MESSAGE)).toBeNull()
      }),
      FUZZ_OPTIONS
    )
  })
})
