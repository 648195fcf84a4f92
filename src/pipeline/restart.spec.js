import fc from 'fast-check'

import { buildStoredRule } from '../../dev/testing/alertFixtures'
import {
  createPipelineHarness,
  setUpPipelineHarness
} from '../../dev/testing/createPipelineHarness'
import { buildReferenceStub, buildRow, getPosition } from '../../dev/testing/trafficFixtures'
import { HOUR_MS } from '../tools/time'

const createHarness = setUpPipelineHarness()

describe('a relaunch', () => {
  async function relaunchAfter(interrupt) {
    const harness = await createHarness({ alertRules: [buildStoredRule('military')] })
    await harness.receive(buildRow({ dbFlags: 1 }))
    await harness.quit()
    await interrupt(harness)
    await harness.launch()
    await harness.advanceSeconds(5)
    await harness.receive(buildRow({ dbFlags: 1 }))
    await harness.subject.stop()
    return harness
  }

  it('within 10 minutes continues the flight and repeats no sighting', async () => {
    const harness = await relaunchAfter(({ advanceSeconds }) => advanceSeconds(590))
    expect(await harness.listSightingKinds()).toEqual([['military', 'newAirframe']])
  })

  it('after 10 minutes closes the flight at its last message', async () => {
    const harness = await relaunchAfter(({ advanceSeconds }) => advanceSeconds(600))
    const [closedFlight, openFlight] = await harness.listFlights()
    expect(closedFlight).toMatchObject({
      state: 'closed',
      lastSeenAt: openFlight.firstSeenAt - 605_000
    })
  })

  it('keeps the cooldown of an alert', async () => {
    const harness = await relaunchAfter(({ advanceSeconds }) => advanceSeconds(1700))
    expect(harness.alerts).toHaveLength(1)
  })

  it('after the clock was set back keeps logging the flight', async () => {
    const harness = await relaunchAfter(({ clock }) => clock.stepWallClock(-HOUR_MS))
    const flights = await harness.listFlights()
    expect(flights.map(({ track }) => track.length)).toEqual([2])
  })
})

describe('restarts at any polls', () => {
  const createOptionalArbitrary = (...values) => fc.constantFrom(undefined, ...values)
  const rowArbitrary = fc
    .record({
      hex: fc.constantFrom('4840d6', 'ae1460', '~2a0001'),
      flight: createOptionalArbitrary('KLM1', 'KLM2'),
      t: createOptionalArbitrary('F70'),
      category: createOptionalArbitrary('A3', 'A3', 'A3', 'C2'),
      dbFlags: createOptionalArbitrary(1),
      squawk: createOptionalArbitrary('1000', '7700'),
      alt_baro: createOptionalArbitrary('ground', 1500, 1800, 4000, 35000),
      track: createOptionalArbitrary(0, 15, 180),
      seen: fc.constantFrom(0, 0.4, 30),
      distanceNm: fc.constantFrom(1, 1.3, 4, 200, 201, 202)
    })
    .map(({ distanceNm, ...row }) => buildRow({ ...row, ...getPosition(distanceNm) }))
  const pollArbitrary = fc.record({
    rows: fc.uniqueArray(rowArbitrary, { selector: (row) => row.hex, minLength: 1 }),
    receiverId: fc.constantFrom('roof', 'shed'),
    delaySec: fc.constantFrom(0, 1, 1, 1, 2, 5, 5, 70, 610),
    interruption: fc.constantFrom(null, 'relaunch', 'background')
  })

  const stops = [180, 0].map((bearingDeg) => ({
    code: `A${bearingDeg}`,
    city: 'City',
    ...getPosition(400, bearingDeg)
  }))
  const options = {
    reference: buildReferenceStub({ routes: { KLM1: stops } }),
    alertRules: [buildStoredRule('emergency', { cooldownMin: 1 })]
  }

  async function logPolls(polls) {
    const harness = await createPipelineHarness(options)
    for (const { rows, receiverId, delaySec, interruption } of polls) {
      if (interruption === 'relaunch') await harness.quit()
      if (interruption === 'background') await harness.subject.stop()
      await harness.advanceSeconds(delaySec)
      if (interruption === 'relaunch') await harness.launch()
      if (interruption === 'background') await harness.subject.start()
      await harness.receive(rows, receiverId)
    }
    await harness.advanceSeconds(601)
    const result = { flights: await harness.listFlights(), alerts: harness.alerts }
    await harness.remove()
    return result
  }

  it('give the same flights, tracks, sightings and alerts', async () => {
    const pollsArbitrary = fc.array(pollArbitrary, { minLength: 10, maxLength: 25 })
    await fc.assert(
      fc.asyncProperty(pollsArbitrary, async (polls) => {
        const expected = await logPolls(polls.map((poll) => ({ ...poll, interruption: null })))
        expect(await logPolls(polls)).toEqual(expected)
      }),
      { seed: 1, numRuns: 10, endOnFailure: true }
    )
  })
})
