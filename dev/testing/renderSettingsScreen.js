import { DAY_MS } from '../../src/tools/time'
import { NOW_MS, writeFlights } from './logbookFixtures'
import { renderApp } from './renderApp'
import { pressButtons } from './screenActions'
import { buildState } from './storedState'

/**
 * Opens Settings with one flight in the real logbook per age in `flightAgesDays`. Other options are
 * settings.
 */
export async function renderSettingsScreen({ flightAgesDays = [], device, ...settings } = {}) {
  const flights = flightAgesDays.map((ageDays) => ({ firstSeenAt: NOW_MS - ageDays * DAY_MS }))
  const app = await renderApp({
    state: buildState(settings),
    device,
    writeLogbook: (logbook) => writeFlights(logbook, flights)
  })
  await pressButtons(app, 'Settings')
  return app
}
