import { buildPolledReceiver, createPollerHarness } from '../../dev/testing/createPollerHarness'
import { NO_ANSWER, REFUSED } from '../../dev/testing/createSimulatedNetwork'

const ROOF = buildPolledReceiver()
const SHED = buildPolledReceiver({ id: 'shed', host: 'shed.test' })

const respondSlowly = () => ({ delayMs: 500 })

describe('cadence', () => {
  it('polls every pollSec seconds without adding the response time', async () => {
    const receivers = [{ ...ROOF, pollSec: 2 }]
    const harness = createPollerHarness({ receivers, respond: respondSlowly })
    await harness.clock.advance(6000)
    expect(harness.getRequestTimesMs()).toEqual([0, 2000, 4000, 6000])
  })

  it('keeps one request in flight when responses take longer than the interval', async () => {
    const harness = createPollerHarness({ respond: () => ({ delayMs: 2500 }) })
    await harness.clock.advance(6000)
    expect(harness.getRequestTimesMs()).toEqual([0, 2500, 5000])
  })

  it('sends no burst of requests after a slow response', async () => {
    const harness = createPollerHarness({ respond: () => ({ delayMs: 3500 }) })
    harness.respond = () => ({})
    await harness.clock.advance(5000)
    expect(harness.getRequestTimesMs()).toEqual([0, 3500, 4500])
  })

  it('does not delay one receiver while another times out', async () => {
    const respond = (url) => (url.hostname === 'shed.test' ? NO_ANSWER : {})
    const harness = createPollerHarness({ receivers: [SHED, ROOF], respond })
    await harness.clock.advance(3000)
    expect(harness.documents).toHaveLength(4)
  })

  it('waits until a document is processed before the next request', async () => {
    const onDocument = ({ clock }) => new Promise((resolve) => clock.setTimeout(resolve, 1500))
    const harness = createPollerHarness({ onDocument })
    await harness.clock.advance(3000)
    expect(harness.getRequestTimesMs()).toEqual([0, 1500, 3000])
  })

  it.each([3600000, -3600000])('ignores a wall clock step of %d ms', async (offsetMs) => {
    const harness = createPollerHarness({ respond: respondSlowly })
    harness.clock.stepWallClock(offsetMs)
    await harness.clock.advance(2000)
    expect(harness.getRequestTimesMs()).toEqual([0, 1000, 2000])
  })
})

describe('retry', () => {
  it('backs off by 5, 10, 30 and then 60 s after three failures', async () => {
    const harness = createPollerHarness({ respond: () => REFUSED })
    await harness.clock.advance(170000)
    expect(harness.getRequestTimesMs()).toEqual([0, 1000, 2000, 7000, 17000, 47000, 107000, 167000])
  })

  it('polls at once and restarts the backoff sequence on request', async () => {
    const harness = createPollerHarness({ respond: () => REFUSED })
    await harness.clock.advance(50000)
    harness.poller.retry('roof')
    await harness.clock.advance(6000)
    expect(harness.getRequestTimesMs().slice(-2)).toEqual([50000, 55000])
  })

  it('retries only the named receiver', async () => {
    const harness = createPollerHarness({ receivers: [ROOF, SHED], respond: () => REFUSED })
    await harness.clock.advance(3000)
    harness.poller.retry('shed')
    expect(harness.network.requests.slice(6).map(({ url }) => url)).toEqual([
      'http://shed.test:8080/data/aircraft.json'
    ])
  })

  it('sends no second request while one is in flight', () => {
    const harness = createPollerHarness({ respond: () => NO_ANSWER })
    harness.poller.retry()
    expect(harness.network.requests).toHaveLength(1)
  })
})

describe('changes during a request', () => {
  it.each([
    ['removed', []],
    ['disabled', [{ ...ROOF, enabled: false }]]
  ])('drops the response of a receiver that was %s', async (_change, receivers) => {
    const harness = createPollerHarness({ respond: respondSlowly })
    harness.poller.setReceivers(receivers)
    await harness.clock.advance(5000)
    expect(harness.documents).toEqual([])
  })

  it('delivers only the response from the new address', async () => {
    const respond = (url) => ({ delayMs: 500, body: { now: Number(url.port), aircraft: [] } })
    const harness = createPollerHarness({ respond })
    harness.poller.setReceivers([{ ...ROOF, port: 8504 }])
    await harness.clock.advance(900)
    expect(harness.documents.map(({ document }) => document.now)).toEqual([8504])
  })

  it('keeps the request of a receiver that was only renamed', async () => {
    const harness = createPollerHarness({ respond: respondSlowly })
    await harness.clock.advance(200)
    harness.poller.setReceivers([{ ...ROOF, name: 'Attic' }])
    await harness.clock.advance(800)
    expect(harness.getRequestTimesMs()).toEqual([0, 1000])
  })

  it('applies a new interval at once', async () => {
    const harness = createPollerHarness({ receivers: [{ ...ROOF, pollSec: 10 }] })
    await harness.clock.advance(500)
    harness.poller.setReceivers([{ ...ROOF, pollSec: 2 }])
    await harness.clock.advance(2000)
    expect(harness.getRequestTimesMs()).toEqual([0, 500, 2500])
  })
})

describe('start and stop', () => {
  it('aborts the request in flight on stop', async () => {
    const harness = createPollerHarness({ respond: respondSlowly })
    harness.poller.stop()
    await harness.clock.advance(0)
    expect(harness.network.requests[0].signal.aborted).toBe(true)
  })

  it('sends no request after a stop from within onDocument', async () => {
    const harness = createPollerHarness({ onDocument: ({ poller }) => poller.stop() })
    await harness.clock.advance(5000)
    expect(harness.getRequestTimesMs()).toEqual([0])
  })

  it('does not poll a receiver that was added while stopped', async () => {
    const harness = createPollerHarness({ receivers: [] })
    harness.poller.stop()
    harness.poller.setReceivers([ROOF])
    await harness.clock.advance(5000)
    expect(harness.getRequestTimesMs()).toEqual([])
  })

  it('polls an offline receiver at once on start', async () => {
    const harness = createPollerHarness({ respond: () => REFUSED })
    await harness.clock.advance(50000)
    harness.poller.stop()
    harness.poller.start()
    expect(harness.getRequestTimesMs().pop()).toBe(50000)
  })

  it('ignores a second start', async () => {
    const harness = createPollerHarness()
    harness.poller.start()
    await harness.clock.advance(1000)
    expect(harness.getRequestTimesMs()).toEqual([0, 1000])
  })
})
