import { createTrackerHarness } from '../../dev/testing/createTrackerHarness'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { configureTracker, getTrails, setReceiverStatuses } from '.'

const NO_POSITION = { lat: undefined, lon: undefined }
const receiveRow = (overrides) => createTrackerHarness().receive(buildRow(overrides))

describe('merging', () => {
  it('lists both receivers on one aircraft', () => {
    const harness = receiveRow().receive(buildRow(), 'shed')
    expect(harness.listAircraft()).toMatchObject([{ heardBy: ['roof', 'shed'] }])
  })

  it('keeps the more recent position when an older one arrives later', () => {
    const harness = receiveRow({ lat: 52.2 }).receive(buildRow({ lat: 52.1, seen_pos: 3 }), 'shed')
    expect(harness.getAircraft().lat).toBe(52.2)
  })

  it('takes each value from the newest message that has it', () => {
    const harness = receiveRow({ squawk: '1000', alt_baro: 9000, seen: 2 })
    harness.receive(buildRow({ alt_baro: 9100 }), 'shed')
    expect(harness.getAircraft()).toMatchObject({ squawk: '1000', altFt: 9100 })
  })

  it('reports the signal of each receiver and the strongest one', () => {
    const harness = receiveRow({ rssi: -9, seen: 2 }).receive(buildRow({ rssi: -20 }), 'shed')
    expect(harness.getAircraft()).toMatchObject({
      rssi: -9,
      signals: [
        { receiverId: 'roof', rssi: -9, seenAt: -2000 },
        { receiverId: 'shed', rssi: -20, seenAt: 0 }
      ]
    })
  })

  it('drops a receiver from heardBy 180 s after its last message', () => {
    const harness = receiveRow().advanceSeconds(170).receive(buildRow(), 'shed').advanceSeconds(10)
    expect(harness.getAircraft().heardBy).toEqual(['shed'])
  })

  it('shows an implausible altitude as it was received', () => {
    expect(receiveRow({ alt_baro: 119300 }).getAircraft().altFt).toBe(119300)
  })

  it('highlights an emergency squawk', () => {
    expect(receiveRow({ squawk: '7600' }).getAircraft().isEmergency).toBe(true)
  })
})

describe('ageing', () => {
  it.each([
    [59, ['active']],
    [60, ['stale']],
    [179, ['stale']],
    [180, []]
  ])('after %i s of silence has the states %j', (seconds, expectedStates) => {
    const aircraftList = receiveRow().advanceSeconds(seconds).listAircraft()
    expect(aircraftList.map(({ state }) => state)).toEqual(expectedStates)
  })

  it('counts silence from the message time, not from the poll', () => {
    expect(receiveRow({ seen: 50 }).advanceSeconds(10).getAircraft().state).toBe('stale')
  })

  it('keeps the position through a message without one', () => {
    const harness = receiveRow({ lat: 52.2 }).advanceSeconds(60).receive(buildRow(NO_POSITION))
    expect(harness.getAircraft().lat).toBe(52.2)
  })

  it('drops a position that is more than 60 s older than the last message', () => {
    const harness = receiveRow().advanceSeconds(61).receive(buildRow(NO_POSITION))
    expect(harness.getAircraft()).toMatchObject({ lat: null, positionAt: null, distanceNm: null })
  })

  it('returns the same object for an aircraft that has not changed', () => {
    const harness = receiveRow()
    expect(harness.getAircraft()).toBe(harness.advanceSeconds(1).getAircraft())
  })
})

describe('offline receivers', () => {
  const OFFLINE = { status: 'offline' }

  it('greys only the aircraft that no other receiver hears', () => {
    const harness = createTrackerHarness().receive([buildRow(), buildRow({ hex: '485f82' })])
    harness.receive(buildRow(), 'shed')
    setReceiverStatuses(harness.tracker, { roof: OFFLINE, shed: { status: 'connected' } })
    expect(harness.listAircraft().map(({ state }) => state)).toEqual(['active', 'stale'])
  })

  it('keeps the last known aircraft while every enabled receiver is offline', () => {
    const harness = receiveRow()
    setReceiverStatuses(harness.tracker, { roof: OFFLINE, shed: { status: 'disabled' } })
    expect(harness.advanceSeconds(3600).listAircraft()).toMatchObject([
      { state: 'stale', heardBy: ['roof'] }
    ])
  })

  it('removes the aircraft of a disabled receiver after 180 s', () => {
    const harness = receiveRow()
    setReceiverStatuses(harness.tracker, { roof: { status: 'disabled' } })
    expect(harness.advanceSeconds(180).listAircraft()).toEqual([])
  })
})

describe('distance', () => {
  it('is measured from Home, with the bearing', () => {
    expect(receiveRow({ lat: 51, lon: 4 }).getAircraft()).toMatchObject({
      distanceNm: expect.closeTo(60.04),
      bearingDeg: 180
    })
  })

  it('is null without Home', () => {
    const harness = createTrackerHarness({ home: null }).receive(buildRow())
    expect(harness.getAircraft()).toMatchObject({ distanceNm: null, bearingDeg: null })
  })

  it('follows a change of Home at once', () => {
    const harness = receiveRow()
    configureTracker(harness.tracker, { home: getPosition(15) })
    expect(harness.getAircraft().distanceNm).toBeCloseTo(5)
  })
})

describe('trails', () => {
  it('hold the last five minutes', () => {
    const harness = createTrackerHarness().receiveSequence(Array(5).fill(buildRow()), 100)
    const trail = getTrails(harness.tracker, harness.nowMs).get('4840d6')
    expect(trail.map(({ t }) => t)).toEqual([100_000, 200_000, 300_000, 400_000])
  })
})
