import { createI18n } from '../i18n'
import { createStore } from '../store'
import { showToast } from '../store/status'
import { createSession } from './createSession'

/** The objects with the lifetime of the app: `i18n`, `store` and `session`. */
export function createRuntime(platform) {
  const i18n = createI18n(platform.locale.getLanguageTag())
  const { store, persistor, loadPromise } = createStore({
    platform,
    onWriteFailure: () => store.dispatch(showToast({ message: i18n.t('common.settingsNotSaved') }))
  })
  const session = createSession({ platform, store, persistor, i18n })
  return { i18n, store, loadPromise, session }
}
