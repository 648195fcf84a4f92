import { buildPolledReceiver, createPollerHarness } from '../../dev/testing/createPollerHarness'
import { buildFeedDocument, NO_ANSWER, REFUSED } from '../../dev/testing/createSimulatedNetwork'
import { isReceiverUnreachable } from './receiverStatus'

const ROOF = buildPolledReceiver()

const repeatDocument = () => ({ body: buildFeedDocument() })

async function getStatusAfter(durationMs, options) {
  const harness = createPollerHarness(options)
  await harness.clock.advance(durationMs)
  return harness.statuses.roof
}

describe('receiver status', () => {
  it('is connecting before the first response', async () => {
    expect((await getStatusAfter(900, { respond: () => NO_ANSWER })).status).toBe('connecting')
  })

  it('is connected, with the aircraft count and message rates', async () => {
    expect(await getStatusAfter(2000)).toEqual({
      status: 'connected',
      lastMessageAt: 2000,
      lastError: null,
      failureCount: 0,
      nextRetryAt: null,
      aircraftCount: 3,
      activity: [100, 100]
    })
  })

  it('is connected with 0 aircraft while documents without a counter are empty', async () => {
    const status = await getStatusAfter(30000, { respond: () => ({ body: [] }) })
    expect(status).toMatchObject({ status: 'connected', aircraftCount: 0 })
  })

  it.each([
    [9999, 'connected'],
    [10001, 'stale']
  ])('after %d ms of one repeated document is %s', async (durationMs, expectedStatus) => {
    const { status } = await getStatusAfter(durationMs, { respond: repeatDocument })
    expect(status).toBe(expectedStatus)
  })

  it('delivers a repeated document once', async () => {
    const harness = createPollerHarness({ respond: repeatDocument })
    await harness.clock.advance(5000)
    expect(harness.documents).toHaveLength(1)
  })

  it('does not turn stale between polls 10 s apart', async () => {
    const harness = createPollerHarness({ receivers: [{ ...ROOF, pollSec: 10 }] })
    harness.respond = () => ({ delayMs: 4000 })
    await harness.clock.advance(13900)
    expect(harness.statuses.roof.status).toBe('connected')
  })

  it('stays connected after two failures', async () => {
    const harness = createPollerHarness()
    harness.respond = () => REFUSED
    await harness.clock.advance(2000)
    expect(harness.statuses.roof).toMatchObject({ status: 'connected', failureCount: 2 })
  })

  it('is offline after three failures, with the cause and the retry time', async () => {
    expect(await getStatusAfter(2000, { respond: () => REFUSED })).toMatchObject({
      status: 'offline',
      lastError: { kind: 'connectionFailed' },
      nextRetryAt: 7000,
      aircraftCount: null
    })
  })

  it('is connected again after one successful retry', async () => {
    const harness = createPollerHarness({ respond: () => REFUSED })
    await harness.clock.advance(3000)
    harness.respond = () => ({})
    await harness.clock.advance(4000)
    expect(harness.statuses.roof).toMatchObject({ status: 'connected', lastError: null })
  })

  it('keeps the last message time when disabled', async () => {
    const harness = createPollerHarness()
    await harness.clock.advance(2000)
    harness.poller.setReceivers([{ ...ROOF, enabled: false }])
    await harness.clock.advance(20000)
    expect(harness.statuses.roof).toMatchObject({ status: 'disabled', lastMessageAt: 2000 })
  })

  it('is connecting when an offline receiver is disabled and enabled', async () => {
    const harness = createPollerHarness({ respond: () => REFUSED })
    await harness.clock.advance(3000)
    harness.poller.setReceivers([{ ...ROOF, enabled: false }])
    harness.poller.setReceivers([ROOF])
    expect(harness.statuses.roof.status).toBe('connecting')
  })

  it('shows no negative message rate when the decoder restarts', async () => {
    const respond = () => ({ body: buildFeedDocument({ now: 0, messages: 50000 }) })
    const harness = createPollerHarness({ respond })
    harness.respond = () => ({})
    await harness.clock.advance(2000)
    expect(harness.statuses.roof.activity).toEqual([0, 100])
  })
})

describe('isReceiverUnreachable', () => {
  it.each([
    ['all are offline', [3, 5], true, true],
    ['one of two is offline', [3, 0], true, false],
    ['polls have just begun to fail', [2], true, false],
    ['polls fail without a local network', [1, 1], false, true],
    ['polls succeed without a local network', [0], false, false],
    ['there is no receiver', [], false, false]
  ])('when %s (failure counts %j, local network %s) is %s', (_, counts, hasNetwork, expected) => {
    const receivers = counts.map((_count, id) => ({ id, enabled: true }))
    const statuses = counts.map((failureCount) => ({ failureCount }))
    expect(isReceiverUnreachable({ receivers, statuses, hasLocalNetwork: hasNetwork })).toBe(
      expected
    )
  })

  it('ignores disabled receivers', () => {
    const receivers = [ROOF, { id: 'shed', enabled: false }]
    const statuses = { roof: { failureCount: 3 }, shed: { failureCount: 0 } }
    expect(isReceiverUnreachable({ receivers, statuses, hasLocalNetwork: true })).toBe(true)
  })

  it('is false before a receiver has a status', () => {
    const state = { receivers: [ROOF], statuses: {}, hasLocalNetwork: false }
    expect(isReceiverUnreachable(state)).toBe(false)
  })
})
