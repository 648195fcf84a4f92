import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS } from '../styles/tokens'

/** The root of a screen: clears the top and side insets. Its content handles the bottom inset. */
export function Screen({ children }) {
  const insets = useSafeAreaInsets()
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
  return <View style={[styles.screen, padding]}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background }
})
