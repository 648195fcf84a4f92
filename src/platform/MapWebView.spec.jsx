import { render } from '@testing-library/react-native'
import { createRef } from 'react'
import { WebView } from 'react-native-webview'

import { setOperatingSystem } from '../../dev/testing/native/setOperatingSystem'
import { MapWebView } from './MapWebView'

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }))
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { MainBundleDir: '/var/Radar.app' } } }))

function renderWebViewProps(props = {}) {
  render(<MapWebView {...props} />)
  return WebView.mock.lastCall[0]
}

it.each([
  ['android', 'file:///android_asset/map/index.html'],
  ['ios', 'file:///var/Radar.app/map/index.html']
])('loads the bundled page on %s', (os, expectedUri) => {
  setOperatingSystem(os)

  expect(renderWebViewProps().source).toEqual({ uri: expectedUri })
})

it('limits file access to the map directory on iOS', () => {
  setOperatingSystem('ios')

  expect(renderWebViewProps().allowingReadAccessToURL).toBe('file:///var/Radar.app/map/')
})

it.each([
  ['file:///private/var/Radar.app/map/index.html', true],
  ['file:///var/Radar.app/Info.plist', false],
  ['https://example.com/map/index.html', false]
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected)
})

it('passes the text of a page message to onMessage', () => {
  const onMessage = jest.fn()

  renderWebViewProps({ onMessage }).onMessage({ nativeEvent: { data: '{"type":"ready"}' } })

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}')
})

it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])('reports %s', (eventName) => {
  const onProcessGone = jest.fn()

  renderWebViewProps({ onProcessGone })[eventName]({ nativeEvent: {} })

  expect(onProcessGone).toHaveBeenCalledTimes(1)
})

it('exposes the WebView, which has postMessage, through ref', () => {
  const ref = createRef()

  expect(renderWebViewProps({ ref }).ref).toBe(ref)
})
