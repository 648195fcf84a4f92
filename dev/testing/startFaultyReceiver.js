import { once } from 'node:events'
import http from 'node:http'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

const STALLING_FAULTS = ['timeout', 'slowBody']

/**
 * A receiver on a loopback port that serves `getDocument()` or has the socket-level `fault`
 * 'timeout', 'reset' or 'slowBody'. Its `fetch` is the real one. `waitUntilIdle` lets a test on a
 * simulated clock wait for every request that is not stalled.
 */
export async function startFaultyReceiver(getDocument) {
  const stalledResponses = []
  let unfinishedCount = 0

  const server = http.createServer((request, response) => {
    const body = JSON.stringify(getDocument())
    if (receiver.fault === 'reset') return request.socket.resetAndDestroy()
    if (!STALLING_FAULTS.includes(receiver.fault)) return response.end(body)

    const sentLength = receiver.fault === 'slowBody' ? 10 : 0
    if (sentLength > 0) response.write(body.slice(0, sentLength))
    stalledResponses.push(() => response.end(body.slice(sentLength)))
    unfinishedCount--
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  async function fetchWholeBody(url, init) {
    try {
      const response = await fetch(url, init)
      return new Response(await response.text(), response)
    } finally {
      unfinishedCount--
    }
  }

  const receiver = {
    port: server.address().port,
    fault: null,

    fetch(url, init) {
      unfinishedCount++
      return STALLING_FAULTS.includes(receiver.fault) ? fetch(url, init) : fetchWholeBody(url, init)
    },

    async waitUntilIdle() {
      do await yieldToEventLoop()
      while (unfinishedCount > 0)
    },

    /** Completes the stalled responses, late. */
    finishResponses: () => stalledResponses.splice(0).forEach((finish) => finish()),

    close() {
      server.closeAllConnections()
      return once(server.close(), 'close')
    }
  }
  return receiver
}
