import { combineReducers, configureStore, createAction } from '@reduxjs/toolkit'
import { getStoredState, persistReducer, persistStore } from 'redux-persist'

import { alertsReducer } from './alerts'
import { receiversReducer } from './receivers'
import { settingsReducer } from './settings'
import { statusReducer } from './status'
import { trafficReducer } from './traffic'

export const SETTINGS_FORMAT_VERSION = 1

const STORAGE_KEY = 'root'
const STORED_SLICE_NAMES = ['settings', 'receivers', 'alerts']

/** Replaces the stored slices with those of the payload, as restoring a backup does. */
export const replaceStoredState = createAction('replaceStoredState')

export function selectStoredState(state) {
  return Object.fromEntries(STORED_SLICE_NAMES.map((name) => [name, state[name]]))
}

/**
 * Whether `storage` holds the stored slices of `state`. `persistor.flush` also resolves after a
 * failed write.
 */
export async function isStatePersisted(state, storage) {
  const storedState = (await getStoredState({ key: STORAGE_KEY, storage })) ?? {}
  return JSON.stringify(selectStoredState(storedState)) === JSON.stringify(selectStoredState(state))
}

const reduceSlices = combineReducers({
  alerts: alertsReducer,
  receivers: receiversReducer,
  settings: settingsReducer,
  status: statusReducer,
  traffic: trafficReducer
})

/** A field that `storedState` lacks keeps its value in `state`. */
function mergeStoredState(state, storedState) {
  const storedSlices = STORED_SLICE_NAMES.map((name) => [
    name,
    { ...state[name], ...storedState[name] }
  ])
  return { ...state, ...Object.fromEntries(storedSlices) }
}

function reduceRoot(state, action) {
  if (replaceStoredState.match(action)) return mergeStoredState(state, action.payload)
  return reduceSlices(state, action)
}

/**
 * `loadPromise` resolves once the stored state is in the store and rejects when it cannot be read.
 * Thunks receive `platform` as their third argument.
 */
export function createStore({ platform, onWriteFailure }) {
  const { settingsStorage } = platform
  let settleLoad
  const loadPromise = new Promise((resolve, reject) => (settleLoad = { resolve, reject }))

  // After a rejected or timed-out read, redux-persist would overwrite the stored state with the
  // defaults. The read therefore stays pending instead, and `timeout` is off.
  const readItem = (key) =>
    new Promise((resolve) => settingsStorage.getItem(key).then(resolve, settleLoad.reject))

  const persistConfig = {
    key: STORAGE_KEY,
    version: SETTINGS_FORMAT_VERSION,
    storage: { getItem: readItem, setItem: (key, text) => settingsStorage.setItem(key, text) },
    timeout: 0,
    whitelist: STORED_SLICE_NAMES,
    stateReconciler: (storedState, previousState, state) => mergeStoredState(state, storedState),
    writeFailHandler: onWriteFailure
  }
  const store = configureStore({
    reducer: persistReducer(persistConfig, reduceRoot),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        // Both development checks walk the whole traffic snapshot on every poll.
        immutableCheck: false,
        serializableCheck: false
      })
  })
  const persistor = persistStore(store, null, settleLoad.resolve)
  return { store, persistor, loadPromise }
}
