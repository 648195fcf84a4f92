import { KNOWN_ENDPOINTS } from './endpoints'
import { fetchAircraftDocument } from './fetchAircraftDocument'

const PROBE_TIMEOUT_MS = 2000

/** Whether `result` shows that no HTTP server listens on the port, whatever the path. */
export function isPortClosed(result) {
  return result.kind === 'connectionFailed' || result.kind === 'timeout'
}

async function probePort({ host, endpoints, ...requestOptions }) {
  for (const endpoint of endpoints) {
    const address = { host, port: endpoint.port, path: endpoint.path }
    const options = { ...requestOptions, address, timeoutMs: PROBE_TIMEOUT_MS }
    const result = await fetchAircraftDocument(options)
    if (result.kind === 'ok') return { address, endpoint, document: result }
    if (isPortClosed(result)) break
  }
  return null
}

/**
 * Probes `endpoints` on `host`: ports concurrently, each through `schedule(task)`, and the paths of
 * a port in order. Returns one promise per port, in the order of `endpoints`, of the first match
 * `{ address, endpoint, document }` or null.
 */
export function probeHost({ endpoints, schedule = (task) => task(), ...options }) {
  const ports = [...new Set(endpoints.map(({ port }) => port))]
  return ports.map((port) => {
    const portEndpoints = endpoints.filter((endpoint) => endpoint.port === port)
    return schedule(() => probePort({ ...options, endpoints: portEndpoints }))
  })
}

/** Resolves to the most common known endpoint that answers on the host of `failedAddress`, or null. */
export async function findAlternativeEndpoint({ failedAddress, ...requestOptions }) {
  const endpoints = KNOWN_ENDPOINTS.filter(
    ({ port, path }) => port !== failedAddress.port || path !== failedAddress.path
  )
  for (const probe of probeHost({ ...requestOptions, host: failedAddress.host, endpoints })) {
    const match = await probe
    if (match) return match
  }
  return null
}
