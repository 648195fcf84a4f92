import { buildStoredRule } from '../../dev/testing/alertFixtures'
import { setUpPipelineHarness } from '../../dev/testing/createPipelineHarness'
import { startFaultyReceiver } from '../../dev/testing/startFaultyReceiver'
import { buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { HOUR_MS } from '../tools/time'
import { createPipeline } from '.'

const createHarness = setUpPipelineHarness()
let server

afterEach(() => server.close())

/**
 * A pipeline that has logged one military aircraft for 10 s from a loopback receiver. The aircraft
 * keeps flying with the simulated clock unless `decoder.frozenSec` is set.
 */
async function startLogging() {
  const decoder = { hex: 'ae1460', frozenSec: null, startedSec: -1000 }
  server = await startFaultyReceiver(() => {
    const elapsedSec = decoder.frozenSec ?? harness.clock.getMonotonicMs() / 1000
    const row = buildRow({ hex: decoder.hex, dbFlags: 1, ...getPosition(20 + elapsedSec / 12) })
    const uptimeSec = elapsedSec - decoder.startedSec
    return { now: uptimeSec, messages: uptimeSec * 10, aircraft: [row] }
  })
  const address = { host: '127.0.0.1', port: server.port, path: '/data/aircraft.json' }
  const receiver = { id: 'roof', name: 'Roof', ...address, pollSec: 1, enabled: true }
  const harness = await createHarness({
    createSubject: (options) => createPipeline({ ...options, fetch: server.fetch }),
    receivers: [receiver],
    alertRules: [buildStoredRule('military')]
  })

  async function runForSeconds(seconds) {
    await server.waitUntilIdle()
    for (let second = 0; second < seconds; second++) {
      await harness.advanceSeconds(1)
      await server.waitUntilIdle()
    }
    await harness.advanceSeconds(0)
  }

  /** Stops the pipeline and summarizes everything that a fault could lose or duplicate. */
  async function summarizeLogbook() {
    await harness.subject.stop()
    const flights = await harness.listFlights()
    return {
      flights: flights.map(({ firstSeenAt, lastSeenAt, sightings, track }) => ({
        durationSec: (lastSeenAt - firstSeenAt) / 1000,
        trackSec: track.map(({ t }) => (t - firstSeenAt) / 1000),
        kinds: sightings.map(({ kind }) => kind).sort()
      })),
      alertCount: harness.alerts.length,
      integrity: (await harness.querySql('PRAGMA integrity_check'))[0].integrity_check
    }
  }

  await runForSeconds(10)
  return { harness, decoder, receiver, runForSeconds, summarizeLogbook }
}

function buildSummary(durationSec, trackSec) {
  const flight = { durationSec, trackSec, kinds: ['military', 'newAirframe'] }
  return { flights: [flight], alertCount: 1, integrity: 'ok' }
}

describe('logging', () => {
  it('records one flight with a point every 5 s', async () => {
    const { summarizeLogbook } = await startLogging()
    expect(await summarizeLogbook()).toEqual(buildSummary(10, [0, 5, 10]))
  })

  it.each([
    ['timeout', [0, 5, 10, 31, 36]],
    ['slowBody', [0, 5, 10, 31, 36]],
    ['reset', [0, 5, 10, 28, 33, 38]]
  ])('continues the flight after the receiver fault %s', async (fault, expectedTrackSec) => {
    const { runForSeconds, summarizeLogbook } = await startLogging()
    server.fault = fault
    await runForSeconds(17)
    server.fault = null
    await runForSeconds(13)
    expect(await summarizeLogbook()).toEqual(buildSummary(40, expectedTrackSec))
  })

  it('logs nothing while the receiver repeats one document', async () => {
    const { decoder, runForSeconds, summarizeLogbook } = await startLogging()
    decoder.frozenSec = 10
    await runForSeconds(19)
    decoder.frozenSec = null
    await runForSeconds(1)
    expect(await summarizeLogbook()).toEqual(buildSummary(30, [0, 5, 10, 30]))
  })

  it('continues the flight when a restart resets the clock and counter of the receiver', async () => {
    const { decoder, runForSeconds, summarizeLogbook } = await startLogging()
    decoder.startedSec = 11
    await runForSeconds(10)
    expect(await summarizeLogbook()).toEqual(buildSummary(20, [0, 5, 10, 15, 20]))
  })

  it.each([1, -1])('continues the flight when the device clock steps %i hour', async (hours) => {
    const { harness, runForSeconds, summarizeLogbook } = await startLogging()
    harness.clock.stepWallClock(hours * HOUR_MS)
    await runForSeconds(10)
    expect(await summarizeLogbook()).toEqual(buildSummary(20, [0, 5, 10, 15, 20]))
  })

  it('continues the flight after 5 minutes in the background, with a gap', async () => {
    const { harness, runForSeconds, summarizeLogbook } = await startLogging()
    await harness.subject.stop()
    await harness.advanceSeconds(300)
    await harness.subject.start()
    await runForSeconds(5)
    expect(await summarizeLogbook()).toEqual(buildSummary(315, [0, 5, 10, 310, 315]))
  })

  it('does not poll when it is stopped while starting', async () => {
    const { harness, runForSeconds, summarizeLogbook } = await startLogging()
    await harness.subject.stop()
    await Promise.all([harness.subject.start(), harness.subject.stop()])
    await runForSeconds(5)
    expect(await summarizeLogbook()).toEqual(buildSummary(10, [0, 5, 10]))
  })

  it.each([
    [
      'edited',
      (receiver) => [{ ...receiver, path: '/other.json' }],
      buildSummary(16, [0, 5, 10, 15])
    ],
    ['deleted', () => [], buildSummary(10, [0, 5, 10])]
  ])(
    'ignores the response for a receiver that is %s during its request',
    async (_, change, expected) => {
      const { harness, decoder, receiver, runForSeconds, summarizeLogbook } = await startLogging()
      server.fault = 'timeout'
      decoder.hex = '485f82'
      await runForSeconds(1)
      server.fault = null
      decoder.hex = 'ae1460'
      harness.configure({ receivers: change(receiver) })
      server.finishResponses()
      await runForSeconds(5)
      expect(await summarizeLogbook()).toEqual(expected)
    }
  )
})

describe('an unreachable receiver', () => {
  it('leaves its aircraft on the map, stale, for longer than 180 s', async () => {
    const { harness, runForSeconds } = await startLogging()
    server.fault = 'reset'
    await runForSeconds(200)
    expect(harness.listAircraft()).toMatchObject([{ hex: 'ae1460', state: 'stale' }])
  })

  it('is not counted as logged time', async () => {
    const { harness, runForSeconds } = await startLogging()
    server.fault = 'reset'
    await runForSeconds(60)
    const nowMs = harness.clock.getNowMs()
    expect(await harness.logbook.listPollingPeriods({ fromMs: 0, toMs: nowMs })).toEqual([
      { startAt: nowMs - 70_000, endAt: nowMs - 60_000 }
    ])
  })
})
