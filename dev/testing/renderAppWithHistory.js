import { fireEvent, screen } from '@testing-library/react-native'

import { createTestPlatform } from './createTestPlatform'
import { writeHistory } from './historyFixtures'
import { renderApp } from './renderApp'
import { pressByRole } from './screenActions'
import { buildState } from './storedState'

/**
 * Returns `failQueries(pattern)`, which rejects the reads whose SQL matches, until null is passed.
 */
function interceptQueries(database) {
  const { open } = database
  let failingPattern = null
  database.open = async (fileName) => {
    const connection = await open(fileName)
    const query = (sql, params) =>
      failingPattern?.test(sql)
        ? Promise.reject(new Error('disk I/O error'))
        : connection.query(sql, params)
    return { ...connection, query }
  }
  return (pattern) => (failingPattern = pattern)
}

/**
 * Renders the tab `tabName` on a logbook with `entries` of `writeHistory`. The result has the mock
 * `receiver`, which hears nothing at first, and `failQueries`. Other options are settings.
 */
export async function renderAppWithHistory(tabName, entries, settings) {
  const testPlatform = createTestPlatform()
  const failQueries = interceptQueries(testPlatform.platform.database)
  const receiver = testPlatform.startReceiver({ aircraft: [] })
  const app = await renderApp({
    testPlatform,
    state: buildState({ receivers: [receiver], ...settings }),
    writeLogbook: writeHistory(testPlatform.clock.getNowMs(), entries)
  })
  await pressByRole(app, 'tab', tabName)
  await app.advanceClock(1)
  return { ...app, receiver, failQueries }
}

/** Renders the detail of the first of `entries`, which must have a callsign. */
export async function renderFlightDetail(entries, settings) {
  const app = await renderAppWithHistory('Logbook', entries, settings)
  await pressByRole(app, 'button', new RegExp(`^${entries[0].callsign},`))
  await app.advanceClock(1)
  return app
}

export async function scrollFeedTo(app, offset) {
  fireEvent.scroll(screen.getByTestId('flight-feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 100_000 },
      layoutMeasurement: { width: 400, height: 900 }
    }
  })
  await app.advanceClock(1)
}
