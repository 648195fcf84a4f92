import { createSimulatedClock } from '../../dev/testing/createSimulatedClock'
import {
  buildFeedDocument,
  createSimulatedNetwork,
  NO_ANSWER,
  NOT_FOUND,
  REFUSED
} from '../../dev/testing/createSimulatedNetwork'
import { findAlternativeEndpoint } from './probeHost'

const FAILED_ADDRESS = { host: 'pi.test', port: 8080, path: '/data/aircraft.json' }

async function probeSimulatedHost(respond) {
  const clock = createSimulatedClock()
  const { fetch, requests } = createSimulatedNetwork(clock, respond)
  const match = findAlternativeEndpoint({ fetch, clock, failedAddress: FAILED_ADDRESS })
  await clock.advance(2000)
  return { match: await match, requests }
}

describe('findAlternativeEndpoint', () => {
  it('finds the known path that answers', async () => {
    const { match } = await probeSimulatedHost((url) =>
      url.pathname.startsWith('/skyaware/') ? { body: buildFeedDocument() } : NOT_FOUND
    )
    expect(match.address).toEqual({
      host: 'pi.test',
      port: 80,
      path: '/skyaware/data/aircraft.json'
    })
  })

  it('prefers the more common endpoint to the faster one', async () => {
    const { match } = await probeSimulatedHost((url) => ({
      body: buildFeedDocument(),
      delayMs: url.port === '8978' ? 0 : 500
    }))
    expect(match.endpoint.feederName).toBe('tar1090')
  })

  it('returns null within 2 s when the host does not answer', async () => {
    expect((await probeSimulatedHost(() => NO_ANSWER)).match).toBeNull()
  })

  it('sends one request to each closed port', async () => {
    expect((await probeSimulatedHost(() => REFUSED)).requests).toHaveLength(5)
  })
})
