import { createTestPlatform } from './createTestPlatform'
import { writeFlights } from './logbookFixtures'
import { renderApp } from './renderApp'
import { pressByRole } from './screenActions'
import { buildState } from './storedState'

/**
 * Renders the app on the Reports tab, with the disabled receivers `receiver-1` (Rooftop) and
 * `receiver-2` (Garage). `flights` are overrides for `buildFlight`. Other options are settings.
 * The result has the app's own `logbookConnection`.
 */
export async function renderReportsScreen({
  flights = [],
  pollingPeriods,
  coverage,
  ...settings
} = {}) {
  const testPlatform = createTestPlatform()
  const receivers = [testPlatform.startReceiver(), testPlatform.startReceiver()].map(
    ({ record }) => ({ ...record, enabled: false })
  )
  const openDatabase = jest.spyOn(testPlatform.platform.database, 'open')
  const app = await renderApp({
    testPlatform,
    state: buildState({ receivers, ...settings }),
    async writeLogbook(logbook) {
      await writeFlights(
        logbook,
        flights.map((overrides) => ({ receiverIds: ['receiver-1'], ...overrides }))
      )
      await logbook.write({ pollingPeriods, coverage })
    }
  })
  await pressByRole(app, 'tab', 'Reports')
  const callIndex = openDatabase.mock.calls.findLastIndex(([name]) => name === 'logbook.sqlite')
  return { ...app, logbookConnection: await openDatabase.mock.results[callIndex].value }
}
