import { createPoller, RECEIVER_DEFAULTS } from '../../src/receivers'
import { createSimulatedClock } from './createSimulatedClock'
import { buildFeedDocument, createSimulatedNetwork } from './createSimulatedNetwork'

export function buildPolledReceiver(overrides) {
  return { ...RECEIVER_DEFAULTS, id: 'roof', name: 'Roof', host: 'roof.test', ...overrides }
}

/**
 * A started poller on a simulated clock and network. Every receiver serves a new document on each
 * request; `respond(url)`, which a test may replace on the harness, overrides parts of that response.
 */
export function createPollerHarness({
  receivers = [buildPolledReceiver()],
  respond = () => ({}),
  onDocument
} = {}) {
  const clock = createSimulatedClock(0)
  const harness = { clock, respond, statuses: {}, documents: [] }

  harness.network = createSimulatedNetwork(clock, (url) => {
    const elapsedMs = clock.getMonotonicMs()
    const body = buildFeedDocument({ now: elapsedMs / 1000, messages: elapsedMs / 10 })
    return { body, ...harness.respond(url) }
  })
  harness.getRequestTimesMs = () => harness.network.requests.map(({ sentAtMs }) => sentAtMs)
  harness.poller = createPoller({
    fetch: harness.network.fetch,
    clock,
    async onDocument(receiverId, document) {
      harness.documents.push({ receiverId, document })
      await onDocument?.(harness)
    },
    onStatuses(statuses) {
      harness.statuses = statuses
    }
  })
  harness.poller.setReceivers(receivers)
  harness.poller.start()
  return harness
}
