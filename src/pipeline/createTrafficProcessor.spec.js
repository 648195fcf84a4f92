import { setUpPipelineHarness } from '../../dev/testing/createPipelineHarness'
import { buildReferenceStub, buildRow } from '../../dev/testing/trafficFixtures'
import { HOUR_MS } from '../tools/time'
import { createTrafficProcessor } from '.'

const createHarness = setUpPipelineHarness()
const AIRFRAMES = { '4840d6': { registration: 'PH-KZD' } }

async function receiveRow(options) {
  const harness = await createHarness(options)
  await harness.receive(buildRow())
  return harness
}

describe('lookups', () => {
  function spyOnLookups() {
    const reference = buildReferenceStub({ airframes: AIRFRAMES })
    return { reference, lookUpAirframes: jest.spyOn(reference, 'lookUpAirframes') }
  }

  it('run once for each new address, in one batch per document', async () => {
    const { reference, lookUpAirframes } = spyOnLookups()
    const harness = await receiveRow({ reference })
    await harness.receive(['4840d6', '000001', '000002'].map((hex) => buildRow({ hex })))
    expect(lookUpAirframes.mock.calls).toEqual([[['4840d6']], [['000001', '000002']]])
  })

  it('are repeated after a failure, which does not hide the aircraft', async () => {
    const { reference, lookUpAirframes } = spyOnLookups()
    lookUpAirframes.mockRejectedValueOnce(new Error('disk I/O error'))
    const harness = await receiveRow({ reference })
    await harness.advanceSeconds(1)
    await harness.receive(buildRow())
    expect(harness.snapshots.flat().map(({ registration }) => registration)).toEqual([
      null,
      'PH-KZD'
    ])
  })

  it('do not overlap, so two receivers open one flight', async () => {
    const harness = await createHarness()
    await Promise.all([harness.receive(buildRow()), harness.receive(buildRow(), 'shed')])
    await harness.subject.stop()
    expect(await harness.listFlights()).toMatchObject([{ receiverIds: ['roof', 'shed'] }])
  })
})

describe('snapshots', () => {
  async function receiveFromEightReceivers() {
    const harness = await createHarness()
    await harness.advanceSeconds(1)
    harness.snapshots = []
    for (const receiverId of 'abcdefgh') await harness.receive(buildRow(), receiverId)
    return harness
  }

  const listReceiverCounts = ({ snapshots }) => snapshots.map(([{ heardBy }]) => heardBy.length)

  it('are published at once for two receivers, and together for the others', async () => {
    const harness = await receiveFromEightReceivers()
    await harness.advanceSeconds(1)
    expect(listReceiverCounts(harness)).toEqual([1, 2, 8])
  })

  it('are not left pending by stop', async () => {
    const harness = await receiveFromEightReceivers()
    await harness.subject.stop()
    expect(listReceiverCounts(harness)).toEqual([1, 2, 8])
  })

  it('follow staleness and removal without documents, and only those changes', async () => {
    const harness = await receiveRow()
    await harness.advanceSeconds(180)
    const states = harness.snapshots.map((aircraftList) => aircraftList[0]?.state ?? null)
    expect(states).toEqual([null, 'active', 'stale', null])
  })

  it('are published without a logbook', async () => {
    const createSubject = (options) => createTrafficProcessor({ ...options, logbook: null })
    const harness = await receiveRow({ createSubject })
    expect(harness.listAircraft()).toMatchObject([{ hex: '4840d6', flightId: null }])
  })
})

describe('a step of the device clock', () => {
  it.each([1, -1])('by %i hour keeps the age of an aircraft and its trail', async (hours) => {
    const harness = await receiveRow()
    harness.clock.stepWallClock(hours * HOUR_MS)
    await harness.advanceSeconds(60)
    const seenAt = harness.clock.getNowMs() - 60_000
    expect([harness.listAircraft(), harness.subject.getTrails().get('4840d6')]).toMatchObject([
      [{ state: 'stale', seenAt }],
      [{ t: seenAt }]
    ])
  })

  it('is the time of flights that open after it', async () => {
    const harness = await createHarness()
    harness.clock.stepWallClock(-HOUR_MS)
    await harness.receive(buildRow())
    expect(await harness.listFlights()).toMatchObject([{ firstSeenAt: harness.clock.getNowMs() }])
  })

  it('forward in the background is sleep, after which flights have closed', async () => {
    const harness = await receiveRow()
    await harness.subject.stop()
    harness.clock.stepWallClock(HOUR_MS)
    await harness.subject.start()
    await harness.advanceSeconds(1)
    expect(await harness.listFlights()).toMatchObject([{ state: 'closed' }])
  })
})
