import { screen } from '@testing-library/react-native'

import { SECOND_MS } from '../../src/tools/time'
import { AIRCRAFT_PATH } from '../mockReceiver/createMockReceiver'
import { THREE_AIRCRAFT } from '../mockReceiver/threeAircraft'
import { createTestPlatform } from './createTestPlatform'
import { renderApp } from './renderApp'
import { buildState } from './storedState'

async function fetchRows({ fetch }, { host, port }) {
  const response = await fetch(`http://${host}:${port}${AIRCRAFT_PATH}`)
  return (await response.json()).aircraft
}

describe('the simulated traffic', () => {
  it('overlaps between two receivers', async () => {
    const { platform, startReceiver } = createTestPlatform()
    const firstRows = await fetchRows(platform, startReceiver())
    const secondRows = await fetchRows(platform, startReceiver())

    const firstHexes = new Set(firstRows.map(({ hex }) => hex))
    const isSharedValues = new Set(secondRows.map(({ hex }) => firstHexes.has(hex)))
    expect(isSharedValues).toContain(true)
    expect(secondRows).not.toHaveLength(firstRows.length)
  })

  it('has the same aircraft squawk 7700 on two receivers', async () => {
    const { platform, startReceiver } = createTestPlatform()
    const firstRows = await fetchRows(platform, startReceiver({ hasEmergency: true }))
    const secondRows = await fetchRows(platform, startReceiver({ hasEmergency: true }))

    const hexes = [...firstRows, ...secondRows]
      .filter(({ squawk }) => squawk === '7700')
      .map(({ hex }) => hex)
    expect(hexes).toEqual([expect.any(String), hexes[0]])
  })

  it("has only the specification's fields in that dialect", async () => {
    const { platform, startReceiver } = createTestPlatform()
    const rows = await fetchRows(platform, startReceiver({ dialect: 'specification' }))

    expect([...new Set(rows.flatMap(Object.keys))].sort().join(' ')).toBe(
      'alt_baro baro_rate flight gs hex lat lon rssi squawk track'
    )
  })
})

describe('renderApp', () => {
  it('polls a stored receiver once a second of simulated time', async () => {
    const testPlatform = createTestPlatform()
    const receiver = testPlatform.startReceiver({ aircraft: THREE_AIRCRAFT })
    const app = await renderApp({ testPlatform, state: buildState({ receivers: [receiver] }) })
    const initialCount = receiver.getRequestCount()

    await app.advanceClock(5 * SECOND_MS)

    expect(receiver.getRequestCount() - initialCount).toBe(5)
  })

  it('keeps the stored state across a restart', async () => {
    const app = await renderApp({ state: buildState() })

    await app.restart()

    expect(screen.getByRole('tab', { name: 'Traffic' })).toBeOnTheScreen()
  })
})
