import { createRoot } from 'react-dom/client'

import { App } from '../../src/App'
import { applyFontScale } from './device/applyFontScale'
import { createSessionDeviceStore } from './device/createDeviceStore'
import { SystemBars } from './device/SystemBars'
import { loadFonts } from './loadFonts'
import { createBrowserPlatform } from './platform/createBrowserPlatform'

const SECOND_TAB_MESSAGE =
  'The preview is already open in another tab, and only one tab can use its database. ' +
  'Close the other tab, then reload this one.'

async function startPage() {
  const device = createSessionDeviceStore()
  const appRoot = createRoot(document.getElementById('app'))
  const [browserPlatform] = await Promise.all([createBrowserPlatform(device), loadFonts()])
  if (!browserPlatform) {
    appRoot.render(<p className="notice">{SECOND_TAB_MESSAGE}</p>)
    return null
  }

  const { platform, controls } = browserPlatform

  function launchApp() {
    applyFontScale(device.getState().fontScale)
    createRoot(document.getElementById('system')).render(<SystemBars device={device} />)
    appRoot.render(<App platform={platform} />)
  }

  // With this parameter, a test seeds the storage first and then calls `launchApp`.
  if (location.search === '?deferLaunch') history.replaceState(null, '', location.pathname)
  else launchApp()

  return { ...controls, device, platform, launchApp }
}

window.previewPromise = startPage()
