import { once } from 'node:events'
import { createServer } from 'node:http'

import { systemClock } from '../../src/tools/systemClock'
import { createMockReceiver } from './createMockReceiver'

const HOST = '127.0.0.1'

/** Serves `createMockReceiver(options)` over HTTP on loopback. Port 0 is an ephemeral port. */
export async function startMockReceiver({ port = 0, clock = systemClock, ...options } = {}) {
  const receiver = createMockReceiver({ clock, ...options })

  const server = createServer(async (request, response) => {
    const [pathname] = request.url.split('?')
    const result = await receiver
      .handleRequest(pathname)
      .catch((error) => ({ status: 500, body: error.message }))
    if (!result) response.destroy()
    else response.writeHead(result.status, { 'Content-Type': 'application/json' }).end(result.body)
  })
  await once(server.listen(port, HOST), 'listening')

  return {
    ...receiver,
    host: HOST,
    port: server.address().port,
    async close() {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
