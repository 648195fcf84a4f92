import fc from 'fast-check'

import { buildTrackPoint, NOW_MS } from '../../../dev/testing/logbookFixtures'
import { decodeTrack, encodeTrack } from './trackEncoding'

const arbitraryPoint = fc.record({
  t: fc.oneof(fc.nat(60_000), fc.integer({ min: 0, max: 2 * NOW_MS })),
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
  altFt: fc.option(fc.integer({ min: -2000, max: 130_000 })),
  isOnGround: fc.boolean(),
  gsKt: fc.option(fc.integer({ min: 0, max: 15_000 }).map((tenths) => tenths / 10)),
  startsSegment: fc.boolean()
})

test('any track survives encoding at 0.00001 degree and 100 ms', () => {
  const property = fc.property(fc.array(arbitraryPoint, { maxLength: 40 }), (points) => {
    expect(decodeTrack(encodeTrack(points))).toEqual(
      points.map((point) => ({
        ...point,
        t: expect.closeTo(point.t, -2.001),
        lat: expect.closeTo(point.lat, 4.999),
        lon: expect.closeTo(point.lon, 4.999)
      }))
    )
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})

test('encoding a decoded track gives the same bytes', () => {
  const property = fc.property(fc.array(arbitraryPoint), (points) => {
    const bytes = encodeTrack(points)
    expect(encodeTrack(decodeTrack(bytes))).toEqual(bytes)
  })
  fc.assert(property, { seed: 1 })
})

test.each([5, 10])('a climbing jet takes at most 10 bytes a point at %i s intervals', (seconds) => {
  const points = Array.from({ length: 90 }, (_, index) =>
    buildTrackPoint({
      t: NOW_MS + index * seconds * 1000,
      lat: 52 + index * seconds * 0.0015,
      lon: 4 - index * seconds * 0.0025,
      altFt: 2000 + index * seconds * 40,
      gsKt: 300 + index * 2
    })
  )
  expect(encodeTrack(points).length).toBeLessThanOrEqual(900)
})

test('the stored format does not change', () => {
  const bytes = Uint8Array.of(20, 2, 1, 203, 1, 1, 100, 9, 14, 0, 42)
  expect(decodeTrack(bytes)).toEqual([
    {
      t: 1000,
      lat: 0.00001,
      lon: -0.00001,
      altFt: 50,
      isOnGround: true,
      gsKt: null,
      startsSegment: true
    },
    {
      t: 6000,
      lat: 0.00001,
      lon: 0.00001,
      altFt: null,
      isOnGround: false,
      gsKt: 1,
      startsSegment: false
    }
  ])
})
