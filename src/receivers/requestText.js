import { MAX_DOCUMENT_BYTES } from './parseAircraftDocument'

const REQUEST_TIMEOUT_MS = 5000

// Both operating systems cache GET responses, and several feeders send no cache header.
const REQUEST_HEADERS = { 'Cache-Control': 'no-cache, no-store' }

// Unlike a browser, React Native on Android keeps the byte order mark, which JSON.parse rejects.
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/

async function readResponse(fetch, url, signal) {
  try {
    const response = await fetch(url, { headers: REQUEST_HEADERS, signal })
    if (!response.ok) return { kind: 'httpError', statusCode: response.status }
    if (Number(response.headers.get('Content-Length')) > MAX_DOCUMENT_BYTES) {
      return { kind: 'tooLarge', limitBytes: MAX_DOCUMENT_BYTES }
    }
    return { kind: 'ok', text: (await response.text()).replace(BYTE_ORDER_MARK_PATTERN, '') }
  } catch {
    // React Native reports refused, reset, unresolved and denied connections with the same error.
    return { kind: 'connectionFailed' }
  }
}

/**
 * Sends one GET request. `timeoutMs` covers the connection, the headers and the whole body.
 *
 * Resolves to `{ kind: 'ok', text }`, or to a failure of kind `timeout`, `connectionFailed`,
 * `httpError`, `tooLarge` or, after `signal` aborts, `cancelled`. Never rejects.
 */
export async function requestText({ fetch, clock, url, timeoutMs = REQUEST_TIMEOUT_MS, signal }) {
  if (signal?.aborted) return { kind: 'cancelled' }

  const controller = new AbortController()
  let timerId
  let cancelRequest
  const result = await new Promise((resolve) => {
    cancelRequest = () => resolve({ kind: 'cancelled' })
    signal?.addEventListener('abort', cancelRequest)
    timerId = clock.setTimeout(() => resolve({ kind: 'timeout', timeoutMs }), timeoutMs)
    readResponse(fetch, url, controller.signal).then(resolve)
  })

  clock.clearTimeout(timerId)
  signal?.removeEventListener('abort', cancelRequest)
  if (result.kind !== 'ok') controller.abort()
  return result
}
