import { buildTrackPoint } from '../../dev/testing/logbookFixtures'
import { getPlaybackTrails, listPlaybackAircraft } from './playbackTraffic'
import { sampleTrack } from './sampleTrack'

function buildTrack(...points) {
  return points.map((point, index) =>
    buildTrackPoint({ t: index * 10_000, lat: 0, lon: index, ...point })
  )
}

describe('sampleTrack', () => {
  it('returns null before the first point', () => {
    expect(sampleTrack(buildTrack({}, {}), -1)).toBeNull()
  })

  it('interpolates position, altitude and speed between two points', () => {
    const track = buildTrack({ altFt: 1000, gsKt: 100 }, { altFt: 2000, gsKt: 200 })
    expect(sampleTrack(track, 2500)).toEqual({
      lat: 0,
      lon: 0.25,
      altFt: 1250,
      isOnGround: false,
      gsKt: 125,
      trackDeg: 90,
      positionAt: 2500
    })
  })

  it('crosses the antimeridian by the short way', () => {
    expect(sampleTrack(buildTrack({ lon: 179 }, { lon: -179 }), 7500).lon).toBe(-179.5)
  })

  it('keeps the altitude when the next point has none', () => {
    expect(sampleTrack(buildTrack({ altFt: 300 }, { altFt: null }), 5000).altFt).toBe(300)
  })

  it.each([
    ['a gap of more than 60 s', { t: 60_001 }],
    ['a jump to a new segment', { startsSegment: true }]
  ])('stays at the preceding point during %s', (description, nextPoint) => {
    expect(sampleTrack(buildTrack({}, nextPoint), 5000)).toMatchObject({ lon: 0, positionAt: 0 })
  })

  it('keeps the last heading of an aircraft that has stopped', () => {
    expect(sampleTrack(buildTrack({}, {}, { lon: 1 }), 15_000).trackDeg).toBe(90)
  })

  it('has no heading for a single point', () => {
    expect(sampleTrack(buildTrack({}), 0).trackDeg).toBeNull()
  })
})

describe('playback traffic', () => {
  const buildFlights = (track) => [{ id: 1, hex: 'abc123', sightings: [], track }]

  it.each([
    [15_000, ['active']],
    [15_001, ['stale']],
    [60_001, []]
  ])('%i ms after the last position the states are %j', (timeMs, expectedStates) => {
    const aircraftList = listPlaybackAircraft(buildFlights(buildTrack({})), timeMs)
    expect(aircraftList.map(({ state }) => state)).toEqual(expectedStates)
  })

  it('omits a flight without positions', () => {
    expect(listPlaybackAircraft(buildFlights([]), 0)).toEqual([])
  })

  it('limits a trail to the five minutes before the played time', () => {
    const flights = buildFlights(buildTrack({ t: 0 }, { t: 200_000 }, { t: 400_000 }))
    expect(
      getPlaybackTrails(flights, 310_000)
        .get('abc123')
        .map(({ t }) => t)
    ).toEqual([200_000])
  })
})
