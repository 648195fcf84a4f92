import { version } from '../../../package.json'
import { DatePicker } from './DatePicker'
import { MapWebView } from './MapWebView'
import { createActivityTracker } from './createActivityTracker'
import { createAdjustableClock } from './createAdjustableClock'
import { createBrowserFiles } from './createBrowserFiles'
import { createDeviceFetch } from './createDeviceFetch'
import { createDeviceServices } from './createDeviceServices'
import { requestThroughProxy } from './requestThroughProxy'
import { simulateFullDisk } from './simulateFullDisk'
import { startBrowserDatabase } from './startBrowserDatabase'

const settingsStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key)
}

const locale = {
  getLanguageTag: () => navigator.language,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12
}

/**
 * Returns the `platform` of the preview and the `controls` that tests use on it, or null when
 * another tab holds the database.
 */
export async function createBrowserPlatform(device) {
  const { trackCalls, waitUntilIdle } = createActivityTracker()
  const storage = await startBrowserDatabase(trackCalls)
  if (!storage) return null

  const { clock, advanceClock } = createAdjustableClock(device)
  const { fetch, requestedUrls } = createDeviceFetch(device, trackCalls(requestThroughProxy))

  return {
    platform: {
      ...createDeviceServices(device),
      appVersion: version,
      clock,
      database: simulateFullDisk(storage.database, device),
      fetch,
      files: createBrowserFiles(storage),
      locale,
      settingsStorage,
      DatePicker,
      MapWebView
    },
    controls: { advanceClock, requestedUrls, waitUntilIdle, writeFile: storage.writeFile }
  }
}
