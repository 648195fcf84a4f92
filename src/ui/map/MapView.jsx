import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  APP_MESSAGE,
  PAGE_MESSAGE,
  decodeMessage,
  encodeMessage,
  encodeTrackMessage,
  encodeTrafficMessage
} from '../../mapPage/messages'
import { usePlatform } from '../../session'
import { MAP_COLORS } from '../../styles/tokens'
import { subscribeToTraffic } from './subscribeToTraffic'

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
const NO_TRAFFIC_MESSAGE = encodeTrafficMessage({ aircraft: [], nowMs: 0 })
const LABEL_KEYS = ['attribution', 'military', 'squawk', 'ground', 'north', 'east', 'south', 'west']

/**
 * The map page in its WebView. `insets` is the border covered by native views: `initialCenter`,
 * `moveTo` and `onCenterChange` refer to the centre of the area inside it. `onCenterChange` reports
 * only the user's gestures. Updates of `trafficSource` reach the page without a render.
 */
export function MapView({
  ref,
  style,
  accessibilityLabel,
  isVisible = true,
  home = null,
  units,
  languageTag,
  insets,
  trafficSource,
  selectedHex = null,
  showsCompass = false,
  track,
  trackMarker = null,
  coverageOutlines,
  initialCenter = null,
  onSelect,
  onTap,
  onCenterChange
}) {
  const { MapWebView } = usePlatform()
  const { t } = useTranslation()
  const webViewRef = useRef(null)
  // The last position that the user or `moveTo` chose; a page that loads later starts there.
  const requestedViewRef = useRef(null)
  const [webViewKey, setWebViewKey] = useState(0)
  // A new object after each load of the page, so that every effect below sends its message again.
  const [loadedPage, setLoadedPage] = useState(null)
  const page = isVisible ? loadedPage : null

  const trackMessage = useMemo(() => encodeTrackMessage(track ?? []), [track])
  const coverageMessage = useMemo(
    () => encodeMessage(APP_MESSAGE.coverage, { outlines: coverageOutlines ?? [] }),
    [coverageOutlines]
  )
  const optionsMessage = encodeMessage(APP_MESSAGE.options, {
    home,
    units,
    languageTag,
    words: Object.fromEntries(LABEL_KEYS.map((key) => [key, t(`map.${key}`)])),
    insets: { ...NO_INSETS, ...insets },
    selectedHex,
    showsCompass,
    initialCenter
  })

  // The page chooses its first view when the options arrive, so they follow the content.
  usePageMessage(page, trackMessage)
  usePageMessage(page, encodeMessage(APP_MESSAGE.trackMarker, { marker: trackMarker }))
  usePageMessage(page, coverageMessage)
  useEffect(() => {
    if (page && trafficSource) return subscribeToTraffic(trafficSource, page.sendMessage)
    page?.sendMessage(NO_TRAFFIC_MESSAGE)
  }, [page, trafficSource])
  usePageMessage(page, optionsMessage)
  usePageMessage(isVisible ? null : loadedPage, encodeMessage(APP_MESSAGE.pause))

  useImperativeHandle(ref, () => ({
    recenter() {
      requestedViewRef.current = null
      loadedPage?.sendMessage(encodeMessage(APP_MESSAGE.recenter))
    },
    moveTo({ lat, lon, zoom }) {
      requestedViewRef.current = { lat, lon, zoom }
      loadedPage?.sendMessage(encodeMessage(APP_MESSAGE.moveTo, requestedViewRef.current))
    }
  }))

  function handleMessage(text) {
    const message = decodeMessage(text, PAGE_MESSAGE)
    if (message?.type === PAGE_MESSAGE.ready) {
      const sendMessage = (appMessage) => webViewRef.current?.postMessage(appMessage)
      if (requestedViewRef.current)
        sendMessage(encodeMessage(APP_MESSAGE.moveTo, requestedViewRef.current))
      setLoadedPage({ sendMessage })
    } else if (message?.type === PAGE_MESSAGE.tap) {
      onSelect?.(message.hex)
      onTap?.()
    } else if (message?.type === PAGE_MESSAGE.move) {
      const { lat, lon, zoom } = message
      requestedViewRef.current = { lat, lon, zoom }
      onCenterChange?.({ lat, lon })
    }
  }

  function handleProcessGone() {
    setLoadedPage(null)
    setWebViewKey((key) => key + 1)
  }

  return (
    <View
      style={[styles.container, style]}
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    >
      <MapWebView
        key={webViewKey}
        ref={webViewRef}
        style={styles.webView}
        onMessage={handleMessage}
        onProcessGone={handleProcessGone}
      />
    </View>
  )
}

/** Sends `text` whenever it or `page` changes, unless `page` is null. */
function usePageMessage(page, text) {
  useEffect(() => {
    page?.sendMessage(text)
  }, [page, text])
}

const styles = StyleSheet.create({
  container: { backgroundColor: MAP_COLORS.water, overflow: 'hidden' },
  webView: { flex: 1, backgroundColor: MAP_COLORS.water }
})
