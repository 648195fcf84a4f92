import { setupServer } from 'msw/native'

import { createMockReceiver } from '../mockReceiver/createMockReceiver'
import { createMswHandler } from '../mockReceiver/createMswHandler'
import { createDeviceFetch } from '../preview/platform/createDeviceFetch'
import { createReceiverRecord } from './storedState'

const FIRST_PORT = 8080

function requestThroughMsw(url, signal) {
  return fetch(url, { signal }).catch(() => signal?.throwIfAborted() ?? null)
}

/** A `fetch` for `device` that reaches only mock receivers, through msw and without a socket. */
export function createMockNetwork(device, clock) {
  const server = setupServer()
  const { fetch, requestedUrls } = createDeviceFetch(device, requestThroughMsw)
  let receiverCount = 0

  device.update({ addressMap: {} })
  server.listen({ onUnhandledRequest: 'error' })

  return {
    fetch,
    listRequestedUrls: () => [...requestedUrls],
    close: () => server.close(),

    /** Takes the options of `createMockReceiver`, and the address at which the app reaches it. */
    startReceiver({
      name,
      host = '127.0.0.1',
      port = FIRST_PORT + receiverCount,
      ...options
    } = {}) {
      const mock = createMockReceiver({ clock, receiverIndex: receiverCount, ...options })
      const record = createReceiverRecord(receiverCount++, { name, host, port })
      const address = `${host}:${port}`
      server.use(createMswHandler(address, mock))
      device.update({ addressMap: { ...device.getState().addressMap, [address]: address } })
      return { ...mock, ...record, record }
    }
  }
}
