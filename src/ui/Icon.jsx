import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { COLORS } from '../styles/tokens'

/** A decorative glyph: screen readers skip it. */
export function Icon({ name, size = 24, color = COLORS.textMuted, style }) {
  return <MaterialDesignIcons name={name} size={size} color={color} style={style} aria-hidden />
}
