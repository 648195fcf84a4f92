import 'leaflet/dist/leaflet.css'

import { createMapPage } from './createMapPage'
import { APP_MESSAGE, PAGE_MESSAGE, decodeMessage, encodeMessage } from './messages'
import './page.css'

function sendMessage(type, payload) {
  window.ReactNativeWebView.postMessage(encodeMessage(type, payload))
}

async function startPage() {
  // A canvas does not redraw its text when a font arrives later.
  await Promise.allSettled(Array.from(document.fonts, (font) => font.load()))
  const handleMessage = createMapPage(sendMessage)

  // react-native-webview dispatches on `document` on Android and on `window` on iOS.
  for (const target of [document, window]) {
    target.addEventListener('message', (event) => {
      const message = decodeMessage(event.data, APP_MESSAGE)
      if (message) handleMessage(message)
    })
  }
  sendMessage(PAGE_MESSAGE.ready)
}

window.addEventListener('load', startPage)
