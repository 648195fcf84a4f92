import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { MAP_PAGE_DIRECTORY } from '../../scripts/buildMapPage'
import words from '../../src/i18n/resources/en/map.json'
import { APP_MESSAGE, encodeMessage } from '../../src/mapPage/messages'

// The target on which react-native-webview dispatches the app's messages.
const MESSAGE_TARGETS = { android: 'document', ios: 'window' }
const NEXT_FRAME_EXPRESSION =
  'new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))'

const DEFAULT_OPTIONS = {
  home: null,
  units: 'imperial',
  languageTag: 'en-US',
  words,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  selectedHex: null,
  showsCompass: false,
  initialCenter: null
}

/**
 * Loads the built map page from file:// into the Playwright `page`, with the message channel of
 * `os`, and resolves when it is ready. `messages` collects what the page sends, decoded.
 */
export async function loadMapPage(page, { os = 'android', directory = MAP_PAGE_DIRECTORY } = {}) {
  const messages = []
  let resolveReady
  const readyPromise = new Promise((resolve) => (resolveReady = resolve))
  await page.exposeFunction('postMessageToApp', (text) => {
    messages.push(JSON.parse(text))
    resolveReady()
  })
  await page.addInitScript('window.ReactNativeWebView = { postMessage: postMessageToApp }')
  await page.goto(pathToFileURL(join(directory, 'index.html')).href)
  await readyPromise
  const session = await page.context().newCDPSession(page)

  /** Delivers `text` as a script, as the WebView does, and resolves after the next frame. */
  async function sendMessage(text) {
    const event = `new MessageEvent('message', { data: ${JSON.stringify(text)} })`
    await session.send('Runtime.evaluate', {
      expression: `${MESSAGE_TARGETS[os]}.dispatchEvent(${event}); ${NEXT_FRAME_EXPRESSION}`,
      awaitPromise: true
    })
  }

  function sendOptions(options) {
    return sendMessage(encodeMessage(APP_MESSAGE.options, { ...DEFAULT_OPTIONS, ...options }))
  }

  return { messages, sendMessage, sendOptions }
}
