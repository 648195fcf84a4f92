import { isOtherSubnetHost } from './loopbackSubnet'

const MAX_RECORDED_URL_COUNT = 10000

function createNetworkError() {
  return new TypeError('Network request failed')
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted()
    signal?.addEventListener('abort', () => reject(signal.reason))
  })
}

/** Returns the URL that answers for `url`, or null when `addressMap` lists no such address. */
function mapAddress(url, addressMap) {
  if (!addressMap) return url.href
  const address = addressMap[`${url.hostname}:${url.port || 80}`]
  return address ? `http://${address}${url.pathname}${url.search}` : null
}

function isAbsentHost(hostname, addressMap) {
  const isMapped = Object.keys(addressMap ?? {}).some((key) => key.startsWith(`${hostname}:`))
  return isOtherSubnetHost(hostname) && !isMapped
}

/**
 * A `fetch` that follows the state of `device` and fails the way a phone's network does.
 * `sendRequest(url, signal)` resolves to a response, or to null when the connection fails.
 */
export function createDeviceFetch(device, sendRequest) {
  const requestedUrls = new Set()

  async function fetchFromReceiver(urlText, { signal } = {}) {
    if (requestedUrls.size < MAX_RECORDED_URL_COUNT) requestedUrls.add(urlText)
    const { hasWifi, isLocalNetworkAllowed, addressMap } = device.getState()
    if (!hasWifi || !isLocalNetworkAllowed) throw createNetworkError()

    const url = new URL(urlText)
    const targetUrl = mapAddress(url, addressMap)
    const response = targetUrl && (await sendRequest(targetUrl, signal))
    if (response) return response

    // Loopback refuses at once on every address, whereas an absent host on a LAN times out.
    if (isAbsentHost(url.hostname, addressMap)) return rejectOnAbort(signal)
    throw createNetworkError()
  }

  return { fetch: fetchFromReceiver, requestedUrls }
}
