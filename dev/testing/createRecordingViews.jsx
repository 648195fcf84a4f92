import { useEffect, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

const READY_MESSAGE = JSON.stringify({ type: 'ready' })

/**
 * The `MapWebView` and `DatePicker` of the test platform. Each renders a view with its own props,
 * so `fireEvent(screen.getByTestId('date-picker'), 'confirm', valueMs)` calls `onConfirm`.
 * `mapMessages` collects the text of every message to a map page.
 */
export function createRecordingViews() {
  const mapMessages = []

  function MapWebView({ ref, ...props }) {
    const onMessageRef = useRef(props.onMessage)
    useImperativeHandle(ref, () => ({ postMessage: (text) => mapMessages.push(text) }), [])
    useEffect(() => onMessageRef.current(READY_MESSAGE), [])
    return <View testID="map-web-view" {...props} />
  }

  function DatePicker(props) {
    return <View testID="date-picker" {...props} />
  }

  return { DatePicker, MapWebView, mapMessages }
}
