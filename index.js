import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createPhonePlatform } from './src/platform'

// Created at module load: a notification press can start the runtime before any component mounts.
const platform = createPhonePlatform()

function PhoneApp() {
  return createElement(App, { platform })
}

AppRegistry.registerComponent(appName, () => PhoneApp)
