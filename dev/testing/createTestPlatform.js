import { rmSync } from 'node:fs'
import path from 'node:path'
import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import { cleanup } from '@testing-library/react-native'

import { version } from '../../package.json'
import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { REFERENCE_PATH } from '../mockReceiver/createTrafficSource'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { createNodeFiles } from '../node/createNodeFiles'
import { createDeviceStore } from '../preview/device/createDeviceStore'
import { createDeviceServices } from '../preview/platform/createDeviceServices'
import { simulateFullDisk } from '../preview/platform/simulateFullDisk'
import { createMockNetwork } from './createMockNetwork'
import { createRecordingViews } from './createRecordingViews'
import { createSimulatedClock } from './createSimulatedClock'

const teardownCallbacks = []

afterEach(async () => {
  cleanup()
  await flushMicrotasks()
  teardownCallbacks.splice(0).forEach((tearDown) => tearDown())
})

function createMemoryStorage() {
  const items = new Map()
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key)
  }
}

function createSettingsStorage() {
  const storage = createMemoryStorage()
  return {
    getItem: async (key) => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async (key) => storage.removeItem(key)
  }
}

/**
 * A `platform` for one Jest test, on real SQLite files, a simulated clock and mock receivers.
 * `deviceState` overrides keys of the device store. Everything is released after the test.
 */
export function createTestPlatform(deviceState = {}) {
  const directory = createTemporaryDirectory()
  const databaseDirectory = path.join(directory, 'databases')
  const clock = createSimulatedClock()
  const device = createDeviceStore(createMemoryStorage())
  device.update(deviceState)

  const { fetch, close, ...networkControls } = createMockNetwork(device, clock)
  const { mapMessages, ...views } = createRecordingViews()
  const database = createNodeDatabase({
    directory: databaseDirectory,
    referencePath: REFERENCE_PATH
  })
  const getPickedPath = jest.fn(() => null)
  const files = createNodeFiles({ databaseDirectory, outputDirectory: directory, getPickedPath })

  teardownCallbacks.push(() => {
    close()
    rmSync(directory, { recursive: true })
  })

  return {
    platform: {
      ...createDeviceServices(device),
      ...views,
      appVersion: version,
      clock,
      database: simulateFullDisk(database, device),
      fetch,
      files,
      locale: { getLanguageTag: () => 'en-US', uses24HourClock: () => true },
      settingsStorage: createSettingsStorage()
    },
    ...networkControls,
    clock,
    databaseDirectory,
    device,
    getPickedPath,
    mapMessages,
    sharedFiles: files.sharedFiles
  }
}
