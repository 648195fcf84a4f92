import ipaddr from 'ipaddr.js'
import { URL } from 'whatwg-url-minimum'

const HTTP_PORT = 80
const MAX_HOSTNAME_LENGTH = 253

export const MIN_PORT = 1
export const MAX_PORT = 65535

const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):\/+/i
const PORT_SUFFIX_PATTERN = /^[^:/]+:[^:/]+(\/|$)/
const HOSTNAME_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[0-9a-f]*)$/

// With `http:`, the URL parser drops port 80 and rewrites a mistyped address such as 192.168.1 or
// 192.168.1.020 to a different, valid one. With an unknown scheme it keeps both as they were typed.
const VERBATIM_SCHEME = 'receiver://'

function isValidHost(host) {
  const labels = host.replace(/\.$/, '').split('.')
  if (NUMERIC_LABEL_PATTERN.test(labels[labels.length - 1])) {
    return ipaddr.IPv4.isValidFourPartDecimal(host)
  }
  return (
    host.length <= MAX_HOSTNAME_LENGTH &&
    labels.every((label) => HOSTNAME_LABEL_PATTERN.test(label))
  )
}

/** Maps the path of a feeder's web page, such as `/tar1090/`, to the path of its document. */
function getDocumentPath(pathname) {
  if (/\.json$/i.test(pathname)) return pathname
  const directory = pathname.replace(/\/[^/]*\.(html?|php)$/i, '').replace(/(\/data)?\/?$/, '')
  return `${directory}/data/aircraft.json`
}

/**
 * Parses a typed or pasted host, `host:port` or HTTP URL.
 *
 * Returns `{ kind: 'ok', host, port, path }`, where `port` and `path` are null when `text` does not
 * determine them, or a failure of kind `missingHost`, `invalidHost`, `invalidPort`,
 * `unsupportedScheme`, `unsupportedCredentials` or `unsupportedIpv6`.
 */
export function parseReceiverAddress(text) {
  const trimmedText = text.trim()
  const scheme = SCHEME_PATTERN.exec(trimmedText)?.[1].toLowerCase() ?? 'http'
  if (scheme !== 'http') return { kind: 'unsupportedScheme' }

  const address = trimmedText.replace(SCHEME_PATTERN, '')
  if (address === '') return { kind: 'missingHost' }
  if (address.startsWith('[') || ipaddr.IPv6.isValid(address)) return { kind: 'unsupportedIpv6' }
  // The URL parser would remove a tab or line break and join the text around it.
  if (/\s/.test(address)) return { kind: 'invalidHost' }
  if (!URL.canParse(VERBATIM_SCHEME + address)) {
    return { kind: PORT_SUFFIX_PATTERN.test(address) ? 'invalidPort' : 'invalidHost' }
  }

  const url = new URL(VERBATIM_SCHEME + address)
  const host = url.hostname.toLowerCase()
  if (url.username || url.password) return { kind: 'unsupportedCredentials' }
  if (!isValidHost(host)) return { kind: 'invalidHost' }

  const path = url.pathname.length > 1 ? getDocumentPath(url.pathname) : null
  if (url.port === '') return { kind: 'ok', host, port: path ? HTTP_PORT : null, path }
  const port = Number(url.port)
  return port < MIN_PORT ? { kind: 'invalidPort' } : { kind: 'ok', host, port, path }
}
