import { isProxyRequestAllowed } from './requestPolicy'

const LOOPBACK_URL = 'http://127.0.0.1:8080/data/aircraft.json'

function buildRequest({ method = 'GET', host = '127.0.0.1:5173', site = 'same-origin' } = {}) {
  return { method, headers: { host, 'sec-fetch-site': site } }
}

describe('isProxyRequestAllowed', () => {
  it.each([LOOPBACK_URL, 'http://127.0.0.42/data.json', 'http://localhost:8080/data.json'])(
    'allows the loopback target %s',
    (targetUrl) => {
      expect(isProxyRequestAllowed(buildRequest(), targetUrl)).toBe(true)
    }
  )

  it.each([
    ['another address', 'http://192.0.2.1/data/aircraft.json'],
    ['another host name', 'http://pi.test/data/aircraft.json'],
    ['a host name that starts like loopback', 'http://127.0.0.1.pi.test/data/aircraft.json'],
    ['loopback as the user name', 'http://127.0.0.1@pi.test/data/aircraft.json'],
    ['a path that is not JSON', 'http://127.0.0.1:8080/index.html?name=.json'],
    ['another protocol', 'https://127.0.0.1/data/aircraft.json'],
    ['text that is no URL', 'aircraft.json'],
    ['a missing target', null]
  ])('refuses %s', (description, targetUrl) => {
    expect(isProxyRequestAllowed(buildRequest(), targetUrl)).toBe(false)
  })

  it.each([
    ['a POST request', { method: 'POST' }],
    ['a request from another site', { site: 'cross-site' }],
    ['a request from another port', { site: 'same-site' }],
    ['a request without Sec-Fetch-Site', { site: null }],
    ['a request to a host name that is not loopback', { host: 'preview.test:5173' }]
  ])('refuses %s', (description, overrides) => {
    expect(isProxyRequestAllowed(buildRequest(overrides), LOOPBACK_URL)).toBe(false)
  })

  it('allows receiverHost in any case', () => {
    expect(isProxyRequestAllowed(buildRequest(), 'http://pi.test/data.json', 'PI.test')).toBe(true)
  })

  it('refuses other hosts when receiverHost is set', () => {
    expect(isProxyRequestAllowed(buildRequest(), 'http://a.test/data.json', 'pi.test')).toBe(false)
  })
})
