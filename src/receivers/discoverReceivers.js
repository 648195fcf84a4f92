import pLimit from 'p-limit'

import { createFeedList } from './createFeedList'
import { KNOWN_ENDPOINTS } from './endpoints'
import { fetchAircraftDocument } from './fetchAircraftDocument'
import { fetchReceiverInfo } from './fetchReceiverInfo'
import { listSubnetHosts } from './listSubnetHosts'
import { isPortClosed, probeHost } from './probeHost'

// 254 hosts take 8 rounds of 1 s. Android's HTTP client runs 64 requests at a time and queues the
// rest, so both limits together leave room for polling.
const SCAN_CONCURRENCY = 32
const SCAN_TIMEOUT_MS = 1000
const PROBE_CONCURRENCY = 16

const [SCAN_ENDPOINT, ...OTHER_ENDPOINTS] = KNOWN_ENDPOINTS

// readsb has no web server, so on the default endpoint it runs behind tar1090.
const READSB_ENDPOINT = { ...SCAN_ENDPOINT, feederName: 'tar1090' }

/**
 * Scans the subnet of `networkState` for receivers, and calls
 * `onProgress({ checkedCount, hostCount, feeds })` at the start and after every change.
 *
 * Resolves to `{ kind }`: `finished`, `cancelled` (through `signal`), `noLocalNetwork`, `noSubnet`
 * (no IPv4 address) or `permissionDenied`. iOS reports a denied local network permission only by
 * failing every connection at once, whereas a real subnet has absent hosts that time out.
 */
export async function discoverReceivers({ fetch, clock, os, networkState, signal, onProgress }) {
  if (!networkState.hasLocalNetwork) return { kind: 'noLocalNetwork' }
  const hosts = listSubnetHosts(networkState)
  if (hosts.length === 0) return { kind: 'noSubnet' }

  const requestOptions = { fetch, clock, signal }
  const scanOptions = { ...requestOptions, timeoutMs: SCAN_TIMEOUT_MS }
  const scheduleScan = pLimit(SCAN_CONCURRENCY)
  const scheduleProbe = pLimit(PROBE_CONCURRENCY)
  const feedList = createFeedList()
  let checkedCount = 0

  function reportProgress() {
    if (signal.aborted) return
    onProgress({ checkedCount, hostCount: hosts.length, feeds: feedList.getFeeds() })
  }

  function addMatch(match) {
    feedList.addMatch(match)
    reportProgress()
  }

  async function probePresentHost(address, scanResult) {
    if (scanResult.kind === 'ok') {
      const { isReadsb } = await fetchReceiverInfo({ ...scanOptions, address })
      const endpoint = isReadsb ? READSB_ENDPOINT : SCAN_ENDPOINT
      addMatch({ address, endpoint, document: scanResult })
    }

    const isScanPortSettled = scanResult.kind === 'ok' || isPortClosed(scanResult)
    const probes = probeHost({
      ...requestOptions,
      host: address.host,
      endpoints: OTHER_ENDPOINTS.filter(({ port }) => !isScanPortSettled || port !== address.port),
      schedule: scheduleProbe
    })
    for (const probe of probes) {
      const match = await probe
      if (match) addMatch(match)
    }
  }

  // An absent host times out. A present one answers, or refuses the connection, at once.
  async function checkHost(host) {
    const address = { host, port: SCAN_ENDPOINT.port, path: SCAN_ENDPOINT.path }
    const scanResult = await scheduleScan(() => fetchAircraftDocument({ ...scanOptions, address }))
    if (scanResult.kind !== 'timeout') await probePresentHost(address, scanResult)
    checkedCount += 1
    reportProgress()
    return scanResult.kind
  }

  reportProgress()
  const resultKinds = await Promise.all(hosts.map(checkHost))
  if (signal.aborted) return { kind: 'cancelled' }

  const hasNoAnswer = resultKinds.every((kind) => kind === 'connectionFailed')
  const isDenied = os === 'ios' && hasNoAnswer && feedList.getFeeds().length === 0
  return { kind: isDenied ? 'permissionDenied' : 'finished' }
}
