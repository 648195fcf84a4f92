import ipaddr from 'ipaddr.js'

function isLoopbackHost(hostname) {
  if (hostname === 'localhost') return true
  return ipaddr.IPv4.isValid(hostname) && ipaddr.parse(hostname).range() === 'loopback'
}

/** Whether a page of this server sent the request. The Host check defeats DNS rebinding. */
export function isSameOriginRequest({ headers }) {
  const [hostname] = (headers.host ?? '').split(':')
  return headers['sec-fetch-site'] === 'same-origin' && isLoopbackHost(hostname)
}

/** Whether the proxy may forward `request` to `targetUrl`. `receiverHost` is `--receiver`. */
export function isProxyRequestAllowed(request, targetUrl, receiverHost = null) {
  if (request.method !== 'GET' || !isSameOriginRequest(request)) return false
  if (!URL.canParse(targetUrl)) return false

  const { protocol, hostname, pathname } = new URL(targetUrl)
  const isAllowedHost = isLoopbackHost(hostname) || hostname === receiverHost?.toLowerCase()
  return protocol === 'http:' && isAllowedHost && pathname.endsWith('.json')
}
