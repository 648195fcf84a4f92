import { createInstallation, NOW_MS } from '../../dev/testing/logbookFixtures'
import { setUpReference } from '../../dev/testing/referenceFixtures'
import { createPipeline } from '../pipeline'
import { MINUTE_MS } from '../tools/time'
import { findNextOverhead } from '../tracking'
import { createDemo, DEMO_HOME, DEMO_RECEIVERS } from '.'

const SETTINGS = { demo: true }

const context = setUpReference()

/** Runs five minutes of demo mode through the real pipeline, before any history is written. */
async function runDemo(installation, home) {
  const { clock } = installation
  const { logbook } = await installation.open({ demo: true })
  const demo = await createDemo({ reference: context.reference, home, clock })
  const write = jest.spyOn(logbook, 'write')
  const history = demo.writeHistory({ logbook, settings: SETTINGS })
  await history.cancel()

  const snapshots = []
  const pipeline = createPipeline({
    clock,
    fetch: demo.fetch,
    reference: demo.reference,
    logbook: history.logbook,
    onTraffic: (aircraftList) => snapshots.push(aircraftList),
    onReceiverStatuses: jest.fn(),
    onAlerts: jest.fn(),
    onLoggingChange: jest.fn()
  })
  pipeline.configure({ receivers: DEMO_RECEIVERS, home, settings: SETTINGS })
  await pipeline.start()
  await clock.advance(5 * MINUTE_MS)
  await pipeline.stop()

  const listWritten = (key) => write.mock.calls.flatMap(([changes]) => changes[key] ?? [])
  return { snapshots, sightings: listWritten('sightings'), trackPoints: listWritten('trackPoints') }
}

describe.each([
  ['the sample Home', DEMO_HOME],
  ['Denver without an elevation', { lat: 39.74, lon: -104.99, elevationFt: null }],
  ['the antimeridian', { lat: -16.8, lon: 179.99, elevationFt: 30 }]
])('at %s', (_, home) => {
  let installation
  let result
  beforeAll(async () => {
    installation = createInstallation()
    result = await runDemo(installation, home)
  })
  afterAll(() => installation.remove())

  function listFlightIds(kind) {
    const sightings = result.sightings.filter((sighting) => sighting.kind === kind)
    return [...new Set(sightings.map(({ flightId }) => flightId))]
  }

  it.each([
    ['lowPass', 2],
    ['military', 2],
    ['rareType', 2],
    ['emergency', 5]
  ])('records a %s sighting within %d minutes', (kind, minutes) => {
    const sighting = result.sightings.find((candidate) => candidate.kind === kind)
    expect(sighting.at - NOW_MS).toBeLessThan(minutes * MINUTE_MS)
  })

  it('counts the history as previous flights before it is written', () => {
    expect(listFlightIds('newAirframe').length).toBeLessThan(25)
  })

  it('has no implausible position or altitude', () => {
    const isRejected = ({ startsSegment, altFt, isOnGround }) =>
      startsSegment || (altFt === null && !isOnGround)
    expect(result.trackPoints.filter(isRejected)).toEqual([])
  })

  it('shows the route of every airliner with a position', () => {
    const airliners = result.snapshots
      .at(-1)
      .filter(({ silhouette, lat }) => silhouette === 'narrowbody' && lat !== null)
    expect(new Set(airliners.map(({ route }) => route !== null))).toEqual(new Set([true]))
  })

  it('predicts an overhead pass most of the time', () => {
    const { snapshots } = result
    expect(snapshots.filter(findNextOverhead).length / snapshots.length).toBeGreaterThan(0.8)
  })
})

it('refuses any URL but those of the demo receivers', async () => {
  const clock = { getNowMs: () => NOW_MS }
  const demo = await createDemo({ reference: context.reference, home: null, clock })
  await expect(demo.fetch('http://other.invalid/')).rejects.toThrow('is not a demo receiver')
})
