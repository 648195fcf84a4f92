import { MAP_NOW_MS, buildTrafficUpdate } from '../../dev/testing/mapFixtures'
import { createTraffic } from './createTraffic'
import { unprojectFromWorld } from './viewport'

// On the equator, 360 kt is 0.1 nm or 1/600° of longitude per second.
const EASTBOUND = { lat: 0, lon: 0, gsKt: 360, trackDeg: 90 }

function createTrafficWith(overrides, { isAnimated = true, ...messageOverrides } = {}) {
  const traffic = createTraffic()
  traffic.update(
    buildTrafficUpdate([{ ...EASTBOUND, ...overrides }], messageOverrides),
    0,
    isAnimated
  )
  return traffic
}

function reportPosition(traffic, elapsedMs, eastNm) {
  const nowMs = MAP_NOW_MS + elapsedMs
  const overrides = { ...EASTBOUND, lon: eastNm / 60, positionAt: nowMs }
  traffic.update(buildTrafficUpdate([overrides], { nowMs }), elapsedMs, true)
}

function getDrawnEastNm(traffic, frameMs) {
  return unprojectFromWorld(traffic.getMotion(traffic.getAircraft('a1b2c3'), frameMs)).lon * 60
}

function listTrailTimesMs(traffic) {
  return traffic.getAircraft('a1b2c3').trail.map(({ t }) => t - MAP_NOW_MS)
}

describe('motion', () => {
  it('extrapolates along the track between reports', () => {
    expect(getDrawnEastNm(createTrafficWith(), 3000)).toBeCloseTo(0.3)
  })

  it('stops extrapolating after 10 s', () => {
    expect(getDrawnEastNm(createTrafficWith(), 60000)).toBeCloseTo(1)
  })

  it('reports no speed once extrapolation has stopped', () => {
    const traffic = createTrafficWith()
    expect(traffic.getMotion(traffic.getAircraft('a1b2c3'), 60000).speed).toBe(0)
  })

  it.each([
    [0, 0],
    [10, 0.5],
    [60, 3]
  ])('at time scale %d, moves %d nm in half a second', (timeScale, expectedNm) => {
    expect(getDrawnEastNm(createTrafficWith({}, { timeScale }), 500)).toBeCloseTo(expectedNm)
  })

  it('holds a stale aircraft at its last position', () => {
    expect(getDrawnEastNm(createTrafficWith({ state: 'stale' }), 3000)).toBeCloseTo(0)
  })

  it('does not move between reports with reduced motion', () => {
    expect(getDrawnEastNm(createTrafficWith({}, { isAnimated: false }), 3000)).toBeCloseTo(0)
  })

  it.each([
    [1000, 0.1],
    [1500, 0.25],
    [2000, 0.4]
  ])('blends in a correction of 0.2 nm: at %d ms it is drawn at %d nm', (frameMs, expectedNm) => {
    const traffic = createTrafficWith()
    reportPosition(traffic, 1000, 0.3)
    expect(getDrawnEastNm(traffic, frameMs)).toBeCloseTo(expectedNm)
  })

  it('jumps to a position more than 1 nm from the drawn one', () => {
    const traffic = createTrafficWith()
    reportPosition(traffic, 1000, 5)
    expect(getDrawnEastNm(traffic, 1000)).toBeCloseTo(5)
  })
})

describe('trails', () => {
  it('gain a point every 5 s', () => {
    const traffic = createTrafficWith()
    for (let second = 1; second <= 11; second++) reportPosition(traffic, second * 1000, second / 10)
    expect(listTrailTimesMs(traffic)).toEqual([0, 5000, 10000])
  })

  it('lose points older than five minutes', () => {
    const traffic = createTrafficWith()
    reportPosition(traffic, 200000, 20)
    reportPosition(traffic, 301000, 30)
    expect(listTrailTimesMs(traffic)).toEqual([200000, 301000])
  })

  it('restart after an impossible jump', () => {
    const traffic = createTrafficWith()
    reportPosition(traffic, 5000, 3000)
    expect(listTrailTimesMs(traffic)).toEqual([5000])
  })

  it('are replaced by those of a message', () => {
    const traffic = createTrafficWith()
    const trails = new Map([['a1b2c3', [{ lat: 0, lon: 0, altFt: 0, t: MAP_NOW_MS - 20000 }]]])
    traffic.update(buildTrafficUpdate([EASTBOUND], { trails }), 0, true)
    expect(listTrailTimesMs(traffic)).toEqual([-20000, 0])
  })
})

describe('the aircraft list', () => {
  it('drops an aircraft that a message no longer has', () => {
    const traffic = createTrafficWith()
    traffic.update(buildTrafficUpdate([]), 1000, true)
    expect(traffic.getAircraft('a1b2c3')).toBeNull()
  })

  it('is ordered so that higher aircraft are drawn last', () => {
    const traffic = createTraffic()
    const aircraft = [
      { hex: 'high', altFt: 30000 },
      { hex: 'stale', altFt: 40000, state: 'stale' },
      { hex: 'low', altFt: 1000 }
    ]
    traffic.update(buildTrafficUpdate(aircraft), 0, true)
    expect(traffic.listAircraft().map(({ report }) => report.hex)).toEqual(['stale', 'low', 'high'])
  })
})
