/**
 * A `fetch` that answers from `respond(url)` on a simulated clock and sends no traffic.
 *
 * `respond` returns `{ body, status, headers, delayMs, bodyDelayMs }` (all optional; an object
 * `body` is sent as JSON), `REFUSED`, or `NO_ANSWER`.
 */
export function createSimulatedNetwork(clock, respond) {
  const network = { requests: [], inFlightCount: 0, peakInFlightCount: 0, fetch }

  function waitForDelay(delayMs, signal) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was aborted')))
      if (delayMs === 0) resolve()
      else if (delayMs !== Infinity) clock.setTimeout(resolve, delayMs)
    })
  }

  async function fetch(url, { signal }) {
    const { body = '', status = 200, headers, isRefused, ...delays } = respond(new URL(url))
    network.requests.push({ url, signal, sentAtMs: clock.getMonotonicMs() })
    network.inFlightCount += 1
    network.peakInFlightCount = Math.max(network.peakInFlightCount, network.inFlightCount)
    try {
      await waitForDelay(delays.delayMs ?? 0, signal)
    } finally {
      network.inFlightCount -= 1
    }
    if (isRefused) throw new TypeError('Network request failed')

    return {
      ok: status < 300,
      status,
      headers: new Headers(headers),
      async text() {
        await waitForDelay(delays.bodyDelayMs ?? 0, signal)
        return typeof body === 'string' ? body : JSON.stringify(body)
      }
    }
  }

  return network
}

export const REFUSED = { isRefused: true }
export const NO_ANSWER = { delayMs: Infinity }
export const NOT_FOUND = { status: 404 }

/** An aircraft.json document with `aircraftCount` rows. */
export function buildFeedDocument({ aircraftCount = 3, now = 1000, messages = 50000 } = {}) {
  const aircraft = Array.from({ length: aircraftCount }, (_, index) => ({
    hex: (0xa00001 + index).toString(16)
  }))
  return { now, messages, aircraft }
}
