import { SECOND_MS } from '../../src/tools/time'
import { THREE_AIRCRAFT } from '../mockReceiver/threeAircraft'
import { createTestPlatform } from './createTestPlatform'
import { renderApp } from './renderApp'
import { buildState } from './storedState'

/**
 * Renders the app after its first polls of one mock receiver per list in `aircraftLists`.
 * Other options are settings. The result has the mock `receivers`.
 */
export async function renderAppWithTraffic({
  aircraftLists = [THREE_AIRCRAFT],
  device,
  ...settings
} = {}) {
  const testPlatform = createTestPlatform(device)
  const receivers = aircraftLists.map((aircraft) => testPlatform.startReceiver({ aircraft }))
  const app = await renderApp({ testPlatform, state: buildState({ receivers, ...settings }) })
  await app.advanceClock(2 * SECOND_MS)
  return { ...app, receivers }
}
