import { StyleSheet } from 'react-native'
import { FAB } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS, SIZES } from '../styles/tokens'

/** The bottom padding that lets scrolling content clear the button. */
export const FAB_CLEARANCE = 88

export function FloatingActionButton({ icon, label, onPress }) {
  const insets = useSafeAreaInsets()
  const position = { bottom: insets.bottom + SIZES.margin, right: insets.right + SIZES.margin }
  return (
    <FAB
      icon={icon}
      label={label}
      color={COLORS.onPrimary}
      labelMaxFontSizeMultiplier={1.5}
      onPress={onPress}
      style={[styles.button, position]}
    />
  )
}

const styles = StyleSheet.create({
  button: { position: 'absolute', backgroundColor: COLORS.primary }
})
