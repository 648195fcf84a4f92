import { renderAppWithTraffic } from '../../dev/testing/renderAppWithTraffic'
import { pressByRole } from '../../dev/testing/screenActions'
import { buildRow } from '../../dev/testing/trafficFixtures'
import { SECOND_MS } from '../tools/time'

const TAB_NAMES = ['Map', 'Traffic', 'Sightings', 'Logbook', 'Reports']

const mockRenderedTabNames = new Set()

// Wraps each tab screen in a Profiler, which reports every render inside it. Jest fires no
// layout event, and without `initialLayout` the pager would unmount the hidden tabs.
jest.mock('@react-navigation/material-top-tabs', () => {
  const { Profiler } = require('react')
  const library = jest.requireActual('@react-navigation/material-top-tabs')
  const renderProfiler = ({ route, children }) => (
    <Profiler id={route.name} onRender={(tabName) => mockRenderedTabNames.add(tabName)}>
      {children}
    </Profiler>
  )
  return {
    ...library,
    createMaterialTopTabNavigator() {
      const Tabs = library.createMaterialTopTabNavigator()
      const Navigator = (props) => (
        <Tabs.Navigator {...props} initialLayout={{ width: 390 }} screenLayout={renderProfiler} />
      )
      return { ...Tabs, Navigator }
    }
  }
})

/** One more aircraft each second, so that every poll also commits a flight and a sighting. */
function createGrowingTraffic() {
  const rows = []
  return () => {
    rows.push(buildRow({ hex: (0x400000 + rows.length).toString(16), dbFlags: 1 }))
    return rows
  }
}

describe('the tabs', () => {
  it.each(TAB_NAMES)('render only %s during polls while it is shown', async (tabName) => {
    const app = await renderAppWithTraffic({ aircraftLists: [createGrowingTraffic()] })
    for (const name of [...TAB_NAMES, tabName]) await pressByRole(app, 'tab', name)
    await app.advanceClock(SECOND_MS)

    mockRenderedTabNames.clear()
    await app.advanceClock(12 * SECOND_MS, 4 * SECOND_MS)

    expect([...mockRenderedTabNames]).toEqual([tabName])
  })
})
