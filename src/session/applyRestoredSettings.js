import { confirmRestoredSettings } from '../logbook'
import { isStatePersisted, parseBackupSettings, replaceStoredState } from '../store'

/**
 * Writes the `restoredSettings` of `openLogbook` into the store. The logbook returns them again at
 * each opening until they have been read back from persistent storage.
 */
export async function applyRestoredSettings({ platform, store, persistor }, restoredSettings) {
  const { kind, storedState } = parseBackupSettings(restoredSettings)
  if (kind !== 'ok') return
  store.dispatch(replaceStoredState(storedState))
  const restoredState = store.getState()
  await persistor.flush()
  if (await isStatePersisted(restoredState, platform.settingsStorage)) {
    await confirmRestoredSettings(platform.database)
  }
}
