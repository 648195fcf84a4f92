import { useEffect, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

import { GENERATED_ASSETS_PATH } from '../routes'

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 }

/** Loads the built map page in an iframe, with the message channel of the iOS WebView. */
export function MapWebView({ ref, onMessage, style }) {
  const frameRef = useRef(null)
  const onMessageRef = useRef(onMessage)

  useEffect(() => {
    onMessageRef.current = onMessage
  })

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frameRef.current?.contentWindow.postMessage(text) }),
    []
  )

  function installChannel() {
    frameRef.current.contentWindow.ReactNativeWebView = {
      postMessage: (text) => setTimeout(() => onMessageRef.current(text))
    }
  }

  return (
    <View style={[{ flexGrow: 1 }, style]}>
      <iframe
        ref={frameRef}
        title="Map page"
        src={`${GENERATED_ASSETS_PATH}/map/index.html`}
        style={FRAME_STYLE}
        onLoad={installChannel}
      />
    </View>
  )
}
