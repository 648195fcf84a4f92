import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { MAP_COLORS } from '../../../styles/tokens'

const FADE_HEIGHT = 24

/**
 * Darkens the map behind a status bar of `height`, so that map labels do not mix with its icons.
 */
export function StatusBarShade({ height }) {
  if (height === 0) return null
  return (
    <Svg width="100%" height={height + FADE_HEIGHT} style={styles.shade} aria-hidden>
      <Defs>
        <LinearGradient id="statusBarShade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.3" stopColor={MAP_COLORS.water} stopOpacity={0.9} />
          <Stop offset="1" stopColor={MAP_COLORS.water} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarShade)" />
    </Svg>
  )
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' }
})
