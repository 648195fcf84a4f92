import fc from 'fast-check'

import { getDocumentUrl } from './endpoints'
import { parseReceiverAddress } from './parseReceiverAddress'
import { validateAddress } from './validateReceiver'

const FUZZ_OPTIONS = { seed: 1090, numRuns: 2000 }
const TAR1090_PATH = '/tar1090/data/aircraft.json'
const FRAGMENTS = ['http://', 'pi', 'Local', '192.168.1.', '20', '0', '0x7f', '8080', 'a.json', 'é']

const addressLikeText = fc
  .array(fc.constantFrom(...FRAGMENTS, ...'..::///-_@[]?#%\\ \t'), { maxLength: 7 })
  .map((fragments) => fragments.join(''))

describe('parseReceiverAddress', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20', null, null],
    ['  PiAware.Local ', 'piaware.local', null, null],
    ['adsb_roof', 'adsb_roof', null, null],
    ['192.168.1.20:8080', '192.168.1.20', 8080, null],
    ['pi.lan:80', 'pi.lan', 80, null],
    ['HTTP://PI.LOCAL/', 'pi.local', null, null],
    ['http://pi.local/tar1090/', 'pi.local', 80, TAR1090_PATH],
    ['pi.local/tar1090', 'pi.local', 80, TAR1090_PATH],
    ['pi.local/tar1090/data/', 'pi.local', 80, TAR1090_PATH],
    ['pi.local/tar1090/?icao=4840d6#map', 'pi.local', 80, TAR1090_PATH],
    ['pi.local:8080/gmap.html', 'pi.local', 8080, '/data/aircraft.json'],
    ['http://pi.local:8080/data.json', 'pi.local', 8080, '/data.json']
  ])('reads %j', (text, host, port, path) => {
    expect(parseReceiverAddress(text)).toEqual({ kind: 'ok', host, port, path })
  })

  it.each([
    ['  ', 'missingHost'],
    ['http://', 'missingHost'],
    ['192.168.1', 'invalidHost'],
    ['192.168.1.256', 'invalidHost'],
    ['192.168.1.020', 'invalidHost'],
    ['192,168,1,20', 'invalidHost'],
    ['8080', 'invalidHost'],
    ['my pi', 'invalidHost'],
    ['pi..local', 'invalidHost'],
    ['-pi.local', 'invalidHost'],
    ['/data/aircraft.json', 'invalidHost'],
    ['pi.local:0', 'invalidPort'],
    ['pi.local:65536', 'invalidPort'],
    ['pi.local:http', 'invalidPort'],
    ['https://pi.local', 'unsupportedScheme'],
    ['pi:raspberry@pi.local', 'unsupportedCredentials'],
    ['fe80::1', 'unsupportedIpv6'],
    ['http://[fe80::1]:8080/', 'unsupportedIpv6']
  ])('rejects %j as %s', (text, kind) => {
    expect(parseReceiverAddress(text)).toEqual({ kind })
  })

  it('returns a result for any text', () => {
    const anyText = fc.oneof(addressLikeText, fc.string({ unit: 'binary' }), fc.webUrl())
    const property = fc.property(anyText, (text) => 'kind' in parseReceiverAddress(text))
    fc.assert(property, FUZZ_OPTIONS)
  })

  it('accepts only addresses whose request goes to the host and port that it reports', () => {
    const property = fc.property(addressLikeText, addressLikeText, (host, path) => {
      const { address } = validateAddress({ host, port: 8080, path })
      if (!address) return
      const url = new URL(getDocumentUrl(address))
      expect([url.hostname, Number(url.port || 80)]).toEqual([address.host, address.port])
    })
    fc.assert(property, FUZZ_OPTIONS)
  })

  it('reads back the document URL of any IPv4 address and port', () => {
    const property = fc.property(fc.ipV4(), fc.integer({ min: 1, max: 65535 }), (host, port) => {
      const address = { host, port, path: TAR1090_PATH }
      expect(parseReceiverAddress(getDocumentUrl(address))).toEqual({ kind: 'ok', ...address })
    })
    fc.assert(property, FUZZ_OPTIONS)
  })
})
