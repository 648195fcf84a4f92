import { http, HttpResponse } from 'msw'
import { setupServer } from 'msw/native'

import { createSimulatedClock } from '../../dev/testing/createSimulatedClock'
import {
  buildFeedDocument,
  createSimulatedNetwork,
  NO_ANSWER
} from '../../dev/testing/createSimulatedNetwork'
import { fetchAircraftDocument } from './fetchAircraftDocument'
import { fetchReceiverInfo } from './fetchReceiverInfo'

const ADDRESS = { host: 'pi.test', port: 8080, path: '/tar1090/data/aircraft.json' }

const server = setupServer()
beforeAll(() => server.listen({ onUnhandledRequest: 'error' }))
afterEach(() => server.resetHandlers())
afterAll(() => server.close())

function serveFile(fileName, resolver) {
  server.use(http.get(`http://pi.test:8080/tar1090/data/${fileName}`, resolver))
  return { fetch, clock: createSimulatedClock(), address: ADDRESS }
}

function startSimulatedRequest(response, signal) {
  const clock = createSimulatedClock()
  const { fetch, requests } = createSimulatedNetwork(clock, () => response)
  const result = fetchAircraftDocument({ fetch, clock, address: ADDRESS, signal })
  return { clock, requests, result }
}

describe('fetchAircraftDocument', () => {
  it('returns the parsed document', async () => {
    const options = serveFile('aircraft.json', () => HttpResponse.json(buildFeedDocument()))
    expect((await fetchAircraftDocument(options)).reports).toHaveLength(3)
  })

  it('ignores a byte order mark that fetch did not remove', async () => {
    const response = { ok: true, headers: new Headers(), text: async () => '\uFEFF{"aircraft":[]}' }
    const options = { fetch: async () => response, clock: createSimulatedClock(), address: ADDRESS }
    expect((await fetchAircraftDocument(options)).kind).toBe('ok')
  })

  it('disables HTTP caches', async () => {
    let cacheControl
    const options = serveFile('aircraft.json', ({ request }) => {
      cacheControl = request.headers.get('Cache-Control')
      return HttpResponse.json([])
    })
    await fetchAircraftDocument(options)
    expect(cacheControl).toBe('no-cache, no-store')
  })

  it.each([
    [{ kind: 'connectionFailed' }, () => HttpResponse.error()],
    [{ kind: 'httpError', statusCode: 404 }, () => new HttpResponse(null, { status: 404 })],
    [{ kind: 'html' }, () => HttpResponse.html('<!doctype html><title>Router</title>')],
    [{ kind: 'invalidJson' }, () => HttpResponse.text('{"now":1,"aircraft":[{"he')],
    [{ kind: 'noAircraftList' }, () => HttpResponse.json({ version: '9.0' })]
  ])('returns the failure %j', async (expectedFailure, resolver) => {
    const options = serveFile('aircraft.json', resolver)
    expect(await fetchAircraftDocument(options)).toEqual(expectedFailure)
  })

  it.each([
    ['headers', NO_ANSWER],
    ['body', { delayMs: 3000, bodyDelayMs: 3000, body: [] }]
  ])('times out after 5 s of waiting for the %s', async (_part, response) => {
    const { clock, result } = startSimulatedRequest(response)
    await clock.advance(5000)
    expect(await result).toEqual({ kind: 'timeout', timeoutMs: 5000 })
  })

  it('aborts the request on timeout', async () => {
    const { clock, requests } = startSimulatedRequest(NO_ANSWER)
    await clock.advance(5000)
    expect(requests[0].signal.aborted).toBe(true)
  })

  it('refuses an oversized Content-Length without reading the body', async () => {
    const response = { headers: { 'Content-Length': '10000001' }, bodyDelayMs: Infinity }
    const { result } = startSimulatedRequest(response)
    expect(await result).toEqual({ kind: 'tooLarge', limitBytes: 10000000 })
  })

  it('is cancelled through its signal', async () => {
    const controller = new AbortController()
    const { result } = startSimulatedRequest(NO_ANSWER, controller.signal)
    controller.abort()
    expect(await result).toEqual({ kind: 'cancelled' })
  })
})

describe('fetchReceiverInfo', () => {
  it('reads the position from the directory of the document', async () => {
    const body = { lat: 51.99, lon: 4.375, readsb: true }
    const options = serveFile('receiver.json', () => HttpResponse.json(body))
    expect(await fetchReceiverInfo(options)).toEqual({
      position: { lat: 51.99, lon: 4.375 },
      isReadsb: true
    })
  })

  it.each([
    '{}',
    'null',
    '<html>',
    '{"lat":0,"lon":0}',
    '{"lat":91,"lon":4}',
    '{"lat":"1","lon":4}'
  ])('finds no position in %s', async (body) => {
    const options = serveFile('receiver.json', () => HttpResponse.text(body))
    expect((await fetchReceiverInfo(options)).position).toBeNull()
  })

  it('finds no position when the file is missing', async () => {
    const options = serveFile('receiver.json', () => new HttpResponse(null, { status: 404 }))
    expect((await fetchReceiverInfo(options)).position).toBeNull()
  })
})
