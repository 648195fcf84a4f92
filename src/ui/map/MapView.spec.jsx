import { act, render } from '@testing-library/react-native'
import { createRef, useImperativeHandle } from 'react'
import { I18nextProvider } from 'react-i18next'

import { MAP_HOME, MAP_NOW_MS, buildMapAircraft } from '../../../dev/testing/mapFixtures'
import { createI18n } from '../../i18n/createI18n'
import { PlatformContext } from '../../session/PlatformContext'
import { MapView } from './MapView'

const FULL_STATE_TYPES = ['track', 'trackMarker', 'coverage', 'traffic', 'options']

function createTrafficSource() {
  const listeners = new Set()
  let nowMs = MAP_NOW_MS
  return {
    timeScale: 1,
    getAircraft: () => [buildMapAircraft()],
    getTrails: () => new Map(),
    getNowMs: () => nowMs,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    advanceTime(stepMs) {
      nowMs += stepMs
      listeners.forEach((listener) => listener())
    }
  }
}

/** Renders a MapView whose page has not sent `ready` yet. */
function renderMapView(initialProps) {
  const messages = []
  const webView = { mountCount: 0, renderCount: 0 }
  const mapRef = createRef()
  const trafficSource = createTrafficSource()
  const i18n = createI18n('en-US')

  function MapWebView({ ref, ...props }) {
    Object.assign(webView, props, { renderCount: webView.renderCount + 1 })
    useImperativeHandle(ref, () => {
      webView.mountCount++
      return { postMessage: (text) => messages.push(JSON.parse(text)) }
    }, [])
    return null
  }

  const platform = { MapWebView }
  const baseProps = { home: MAP_HOME, units: 'imperial', languageTag: 'en-US', trafficSource }
  const createElement = (props) => (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <MapView ref={mapRef} {...baseProps} {...initialProps} {...props} />
      </I18nextProvider>
    </PlatformContext>
  )
  const { rerender } = render(createElement())
  return {
    mapRef,
    trafficSource,
    webView,
    setProps: (props) => rerender(createElement(props)),
    receiveMessage: (message) => act(() => webView.onMessage(JSON.stringify(message))),
    takeMessages: () => messages.splice(0),
    takeTypes: () => messages.splice(0).map(({ type }) => type)
  }
}

function renderLoadedMapView(props) {
  const view = renderMapView(props)
  view.receiveMessage({ type: 'ready' })
  view.takeMessages()
  return view
}

describe('loading', () => {
  it('sends nothing before the page is ready', () => {
    const view = renderMapView()
    view.trafficSource.advanceTime(1000)
    expect(view.takeTypes()).toEqual([])
  })

  it('sends the whole state when the page is ready', () => {
    const view = renderMapView()
    view.receiveMessage({ type: 'ready' })
    expect(view.takeTypes()).toEqual(FULL_STATE_TYPES)
  })

  it('delivers a moveTo that was called before the page was ready', () => {
    const view = renderMapView()
    view.mapRef.current.moveTo({ lat: 1, lon: 2, zoom: 9 })
    view.receiveMessage({ type: 'ready' })
    expect(view.takeMessages()[0]).toEqual({ type: 'moveTo', lat: 1, lon: 2, zoom: 9 })
  })

  it('mounts a new WebView when its process is gone', () => {
    const view = renderLoadedMapView()
    act(() => view.webView.onProcessGone())
    expect(view.webView.mountCount).toBe(2)
  })

  it('restores the position and the whole state in the new WebView', () => {
    const view = renderLoadedMapView()
    view.receiveMessage({ type: 'move', lat: 1, lon: 2, zoom: 9 })
    act(() => view.webView.onProcessGone())
    view.receiveMessage({ type: 'ready' })
    expect(view.takeTypes()).toEqual(['moveTo', ...FULL_STATE_TYPES])
  })
})

describe('traffic', () => {
  it('is sent without trails on an update', () => {
    const view = renderLoadedMapView()
    view.trafficSource.advanceTime(1000)
    expect(view.takeMessages()).toMatchObject([{ type: 'traffic', trailRows: null }])
  })

  it('causes no render', () => {
    const view = renderLoadedMapView()
    view.webView.renderCount = 0
    act(() => view.trafficSource.advanceTime(1000))
    expect(view.webView.renderCount).toBe(0)
  })

  it.each([-1000, 60000])('is sent with trails after a time step of %d ms', (stepMs) => {
    const view = renderLoadedMapView()
    view.trafficSource.advanceTime(stepMs)
    expect(view.takeMessages()).toMatchObject([{ type: 'traffic', trailRows: [[]] }])
  })

  it('is sent with trails for a new source', () => {
    const view = renderLoadedMapView()
    view.setProps({ trafficSource: createTrafficSource() })
    expect(view.takeMessages()).toMatchObject([{ type: 'traffic', trailRows: [[]] }])
  })
})

describe('visibility', () => {
  it('sends only a pause while hidden', () => {
    const view = renderLoadedMapView()
    view.setProps({ isVisible: false })
    view.setProps({ isVisible: false, selectedHex: 'a1b2c3' })
    view.trafficSource.advanceTime(1000)
    expect(view.takeTypes()).toEqual(['pause'])
  })

  it('sends the whole state when visible again', () => {
    const view = renderLoadedMapView({ isVisible: false })
    view.setProps({ isVisible: true })
    expect(view.takeTypes()).toEqual(FULL_STATE_TYPES)
  })
})

describe('props', () => {
  it('sends a changed selection', () => {
    const view = renderLoadedMapView()
    view.setProps({ selectedHex: 'a1b2c3' })
    expect(view.takeMessages()).toMatchObject([{ type: 'options', selectedHex: 'a1b2c3' }])
  })

  it('sends nothing for equal values in new objects', () => {
    const view = renderLoadedMapView({ insets: { top: 8 } })
    view.setProps({ insets: { top: 8 }, home: { ...MAP_HOME } })
    expect(view.takeTypes()).toEqual([])
  })

  it('calls onSelect with the tapped aircraft', () => {
    const onSelect = jest.fn()
    renderLoadedMapView({ onSelect }).receiveMessage({ type: 'tap', hex: 'a1b2c3' })
    expect(onSelect.mock.calls).toEqual([['a1b2c3']])
  })

  it('calls onCenterChange at the end of a gesture', () => {
    const onCenterChange = jest.fn()
    renderLoadedMapView({ onCenterChange }).receiveMessage({
      type: 'move',
      lat: 1,
      lon: 2,
      zoom: 9
    })
    expect(onCenterChange.mock.calls).toEqual([[{ lat: 1, lon: 2 }]])
  })
})
