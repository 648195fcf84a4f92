import { Platform, StyleSheet } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { WebView } from 'react-native-webview'

import { MAP_COLORS } from '../styles/tokens'
import { convertPathToUrl } from './fileSystem'

// The library opens a URL that is not on this list in the system browser. With every origin
// listed, isMapPageRequest decides alone.
const ORIGIN_WHITELIST = ['*']

function getMapDirectoryUrl() {
  return Platform.OS === 'ios'
    ? convertPathToUrl(`${BlobUtil.fs.dirs.MainBundleDir}/map/`)
    : 'file:///android_asset/map/'
}

// Not an equality test, because WebKit can resolve symbolic links in the bundle path.
const isMapPageRequest = ({ url }) => url.startsWith('file:///') && url.endsWith('/map/index.html')

/** Shows the bundled map page. After `onProcessGone`, the parent must remount it. */
export function MapWebView({ ref, onMessage, onProcessGone, style }) {
  const directoryUrl = getMapDirectoryUrl()
  return (
    <WebView
      ref={ref}
      source={{ uri: `${directoryUrl}index.html` }}
      allowingReadAccessToURL={directoryUrl}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isMapPageRequest}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onProcessGone()}
      onRenderProcessGone={() => onProcessGone()}
      containerStyle={style}
      style={styles.webView}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      fraudulentWebsiteWarningEnabled={false}
      nestedScrollEnabled
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
    />
  )
}

const styles = StyleSheet.create({
  webView: { backgroundColor: MAP_COLORS.water }
})
