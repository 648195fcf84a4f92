import { setMaxListeners } from 'node:events'

import { createSimulatedClock } from '../../dev/testing/createSimulatedClock'
import {
  buildFeedDocument,
  createSimulatedNetwork,
  NO_ANSWER,
  NOT_FOUND,
  REFUSED
} from '../../dev/testing/createSimulatedNetwork'
import { findReceiverOfFeed } from './createFeedList'
import { discoverReceivers } from './discoverReceivers'
import { KNOWN_ENDPOINTS } from './endpoints'

const WIFI = { hasLocalNetwork: true, ipAddress: '192.168.1.7', subnetMask: '255.255.255.0' }
const LATENCY_MS = 50
const DEFAULT_FEED = { '8080/data/aircraft.json': buildFeedDocument() }

/** A host that serves `files`, keyed by port and path, and refuses connections to other ports. */
function createHost(files = {}) {
  return (url) => {
    const port = url.port || '80'
    const body = files[port + url.pathname]
    const isPortOpen = Object.keys(files).some((key) => key.startsWith(`${port}/`))
    const response = body ? { body } : isPortOpen ? NOT_FOUND : REFUSED
    return { ...response, delayMs: LATENCY_MS }
  }
}

/** Starts a scan of simulated `hosts`, keyed by last octet. `otherHost` answers for the rest. */
function startScan({ hosts = {}, otherHost = () => NO_ANSWER, os = 'ios', networkState = WIFI }) {
  const clock = createSimulatedClock()
  const network = createSimulatedNetwork(clock, (url) =>
    (hosts[url.hostname.split('.')[3]] ?? otherHost)(url)
  )
  const controller = new AbortController()
  // Each request in flight listens to the signal, and Node warns above 10 listeners.
  setMaxListeners(64, controller.signal)
  const scan = { clock, network, controller, progress: null, result: null }
  discoverReceivers({
    fetch: network.fetch,
    clock,
    os,
    networkState,
    signal: controller.signal,
    onProgress: (progress) => (scan.progress = progress)
  }).then((result) => (scan.result = result))
  return scan
}

async function runScan(options, durationMs = 30000) {
  const scan = startScan(options)
  await scan.clock.advance(durationMs)
  return scan
}

async function findFeeds(files) {
  return (await runScan({ hosts: { 42: createHost(files) } })).progress.feeds
}

/** 40 devices that refuse port 8080 and, as the slowest case, let every other port time out. */
function createFirewalledHosts() {
  const respond = (url) => (url.port === '8080' ? { ...REFUSED, delayMs: LATENCY_MS } : NO_ANSWER)
  return Object.fromEntries(Array.from({ length: 40 }, (_, index) => [index * 6 + 1, respond]))
}

describe('duration on a /24 whose absent hosts time out', () => {
  it('lists a receiver at the last address within 8 s', async () => {
    const { progress } = await runScan({ hosts: { 254: createHost(DEFAULT_FEED) } }, 8000)
    expect(progress.feeds).toMatchObject([{ id: '192.168.1.254:8080', aircraftCount: 3 }])
  })

  it('lists it within 8 s while other devices are being probed', async () => {
    const hosts = { ...createFirewalledHosts(), 254: createHost(DEFAULT_FEED) }
    expect((await runScan({ hosts }, 8000)).progress.feeds).toHaveLength(1)
  })

  it('ends within 30 s with 40 firewalled devices', async () => {
    const { result, progress } = await runScan({ hosts: createFirewalledHosts() }, 30000)
    expect([result.kind, progress.checkedCount]).toEqual(['finished', 254])
  })

  it('reports progress and results before the scan ends', async () => {
    const { progress } = await runScan({ hosts: { 9: createHost(DEFAULT_FEED) } }, 1000)
    expect(progress).toMatchObject({ checkedCount: 32, hostCount: 254, feeds: [{}] })
  })
})

describe('requests', () => {
  it('sends one to each absent host', async () => {
    expect((await runScan({})).network.requests).toHaveLength(254)
  })

  it('keeps at most 48 in flight', async () => {
    const { network } = await runScan({ hosts: createFirewalledHosts() })
    expect(network.peakInFlightCount).toBe(48)
  })

  it('sends no more after cancellation', async () => {
    const scan = await runScan({}, 1500)
    scan.controller.abort()
    await scan.clock.advance(30000)
    expect([scan.result.kind, scan.network.requests.length]).toEqual(['cancelled', 64])
  })

  it('sends none without a local network', async () => {
    const scan = await runScan({ networkState: { ...WIFI, hasLocalNetwork: false } })
    expect([scan.result.kind, scan.network.requests.length]).toEqual(['noLocalNetwork', 0])
  })

  it('sends none on a local network without an IPv4 address', async () => {
    const scan = await runScan({ networkState: { ...WIFI, ipAddress: null } })
    expect([scan.result.kind, scan.network.requests.length]).toEqual(['noSubnet', 0])
  })
})

describe('feeds', () => {
  it.each(KNOWN_ENDPOINTS)('finds one on port $port at $path', async ({ port, path }) => {
    const feeds = await findFeeds({ [port + path]: buildFeedDocument() })
    expect(feeds.map((feed) => feed.address)).toEqual([{ host: '192.168.1.42', port, path }])
  })

  it('ignores a web server that serves no aircraft', async () => {
    expect(await findFeeds({ '8080/data/aircraft.json': '<html>Printer</html>' })).toEqual([])
  })

  it('lists a decoder that is served on three ports once', async () => {
    const feeds = await findFeeds({
      ...DEFAULT_FEED,
      '80/skyaware/data/aircraft.json': buildFeedDocument(),
      '8504/data/aircraft.json': buildFeedDocument({ now: 1001, messages: 50900 })
    })
    expect(feeds.map((feed) => feed.id)).toEqual(['192.168.1.42:8080'])
  })

  it('lists the 978 MHz feed of the same host separately', async () => {
    const feeds = await findFeeds({
      ...DEFAULT_FEED,
      '8978/data/aircraft.json': buildFeedDocument()
    })
    expect(feeds.map((feed) => feed.feederName)).toEqual(['dump1090', 'SkyAware 978'])
  })

  it('lists two decoders of one host with unrelated counters separately', async () => {
    const secondFeed = { '1090/data/aircraft.json': buildFeedDocument({ messages: 9000000 }) }
    expect(await findFeeds({ ...DEFAULT_FEED, ...secondFeed })).toHaveLength(2)
  })

  it('names readsb on the default endpoint tar1090', async () => {
    const [feed] = await findFeeds({ ...DEFAULT_FEED, '8080/data/receiver.json': { readsb: true } })
    expect(feed.feederName).toBe('tar1090')
  })

  it('recognises a receiver that was added on another port of the feed', async () => {
    const [feed] = await findFeeds({
      ...DEFAULT_FEED,
      '8504/data/aircraft.json': buildFeedDocument()
    })
    const receivers = [{ id: 'roof', host: '192.168.1.42', port: 8504 }]
    expect(findReceiverOfFeed(feed, receivers).id).toBe('roof')
  })
})

describe('when every connection to port 8080 fails at once', () => {
  const otherHost = createHost()

  it('reports a denied permission on iOS', async () => {
    expect((await runScan({ otherHost })).result.kind).toBe('permissionDenied')
  })

  it('reports no denial on Android', async () => {
    expect((await runScan({ otherHost, os: 'android' })).result.kind).toBe('finished')
  })

  it('reports no denial when a receiver answers on another port', async () => {
    const hosts = { 42: createHost({ '80/tar1090/data/aircraft.json': buildFeedDocument() }) }
    expect((await runScan({ hosts, otherHost })).result.kind).toBe('finished')
  })
})
