import { SECOND_MS } from '../../src/tools/time'
import { THREE_AIRCRAFT } from '../mockReceiver/threeAircraft'
import { createTestPlatform } from './createTestPlatform'
import { renderApp } from './renderApp'
import { pressButtons } from './screenActions'
import { buildState } from './storedState'

/**
 * Opens the Receivers screen with one mock receiver, `roof`, that serves three aircraft. `roof`
 * overrides its options, and `isStored: false` leaves it out of the app's list.
 */
export async function renderReceiversScreen({
  roof: options,
  isStored = true,
  device,
  settings
} = {}) {
  const testPlatform = createTestPlatform(device)
  const roof = testPlatform.startReceiver({ aircraft: THREE_AIRCRAFT, ...options })
  const state = buildState({ receivers: isStored ? [roof] : [], ...settings })
  const app = await renderApp({ testPlatform, state })
  await openReceiversScreen(app)
  await app.advanceClock(SECOND_MS)
  return { app, roof }
}

/** Navigates from any tab. */
export function openReceiversScreen(app) {
  return pressButtons(app, 'Settings', /^Receivers/)
}
