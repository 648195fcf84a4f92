import { Pressable } from 'react-native'

import { applyOpacity, COLORS } from '../styles/tokens'

const RIPPLE = { color: applyOpacity(COLORS.text, 0.12), foreground: true }
const CLIPPED_STYLE = { overflow: 'hidden' }
const PRESSED_STYLE = { opacity: 0.7 }

/** A `Pressable` that shows its pressed state. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      android_ripple={RIPPLE}
      style={({ pressed }) => [CLIPPED_STYLE, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  )
}
