import { setTimeout as delay } from 'node:timers/promises'

import { act, render } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { App } from '../../src/App'
import { DEVICE_SIZES } from '../preview/device/deviceSizes'
import { createTestPlatform } from './createTestPlatform'
import { seedLogbook } from './seedLogbook'
import { splitDuration } from './splitDuration'
import { createStoredItems } from './storedState'

const PERSIST_DELAY_MS = 50

/** Lets redux-persist, which writes one slice per real timer tick, finish its writes. */
export function waitForPersistence() {
  return act(() => delay(PERSIST_DELAY_MS))
}

function applyWindowSize({ size, fontScale }) {
  const { width, height } = DEVICE_SIZES[size]
  const metrics = { width, height, fontScale, scale: 2 }
  Dimensions.set({ window: metrics, screen: metrics })
}

/**
 * Renders the real app and resolves once it has started. `state` holds stored slices, and without
 * it the install is fresh. `writeLogbook(logbook)` fills the logbook first. Pass `testPlatform` to
 * start mock receivers before the launch.
 */
export async function renderApp({
  state,
  writeLogbook,
  device: deviceState,
  testPlatform = createTestPlatform(deviceState)
} = {}) {
  const { platform, clock, device } = testPlatform
  const runAndSettle = (action) =>
    act(async () => {
      action()
      await clock.advance(0)
    })
  let view = null

  async function launchApp() {
    view = render(<App platform={platform} />)
    await runAndSettle(() => {})
  }

  for (const [key, value] of Object.entries(createStoredItems(state))) {
    await platform.settingsStorage.setItem(key, value)
  }
  if (writeLogbook) await seedLogbook(platform, writeLogbook)
  applyWindowSize(device.getState())
  await launchApp()

  return {
    ...testPlatform,
    getDevice: device.getState,
    pressNotification: (id) => runAndSettle(() => device.pressNotification(id)),

    setDevice: (changes) =>
      runAndSettle(() => {
        device.update(changes)
        applyWindowSize(device.getState())
      }),

    /** Runs the simulated clock, and renders after each `stepMs`. */
    async advanceClock(durationMs, stepMs) {
      for (const offsetMs of splitDuration(durationMs, stepMs)) {
        await act(() => clock.advance(offsetMs))
      }
    },

    /** Unmounts the app and launches it again on the same storage. */
    async restart() {
      await waitForPersistence()
      view.unmount()
      await clock.advance(0)
      await launchApp()
    }
  }
}
