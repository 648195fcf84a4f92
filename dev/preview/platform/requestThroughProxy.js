import { PROXY_ERROR_HEADER, PROXY_PATH } from '../routes'

/** Resolves to the complete response from `targetUrl`, or to null when the connection fails. */
export async function requestThroughProxy(targetUrl, signal) {
  const query = new URLSearchParams({ url: targetUrl })
  const response = await fetch(`${PROXY_PATH}?${query}`, { signal, cache: 'no-store' })
  const proxyError = response.headers.get(PROXY_ERROR_HEADER)
  if (proxyError === 'refused') {
    console.warn(`The preview proxy refused ${targetUrl}. Use "npm run dev -- --receiver HOST".`)
  }
  if (proxyError) return null

  const { ok, status, headers } = response
  const body = await response.text()
  return { ok, status, headers, text: async () => body }
}
