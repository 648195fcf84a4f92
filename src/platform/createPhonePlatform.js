import AsyncStorage from '@react-native-async-storage/async-storage'
import { Linking, Platform } from 'react-native'
import { getVersion } from 'react-native-device-info'

import { systemClock } from '../tools/systemClock'
import { AndroidDatePicker } from './AndroidDatePicker'
import { appState } from './appState'
import { createDatabase } from './database/createDatabase'
import { createDisplay } from './createDisplay'
import { createFiles } from './createFiles'
import { createNetwork } from './createNetwork'
import { createNotifications } from './createNotifications'
import { IosDatePicker } from './IosDatePicker'
import { locale } from './locale'
import { location } from './location'
import { MapWebView } from './MapWebView'

/** Returns the native services of the app. Call it once per JavaScript runtime. */
export function createPhonePlatform() {
  return {
    os: Platform.OS,
    appVersion: getVersion(),
    fetch: (url, init) => fetch(url, init),
    openSettings: () => Linking.openSettings(),
    clock: systemClock,
    appState,
    locale,
    // Unlike a store from createAsyncStorage, the default store is excluded from iCloud backup.
    settingsStorage: AsyncStorage,
    network: createNetwork(),
    location,
    notifications: createNotifications(AsyncStorage),
    display: createDisplay(),
    database: createDatabase(),
    files: createFiles(),
    MapWebView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker
  }
}
