import { StyleSheet, View } from 'react-native'

import { applyOpacity, COLORS } from '../styles/tokens'
import { Icon } from './Icon'

/** A rounded square tinted with `color`, around `icon` or `children`. */
export function IconTile({ icon, color = COLORS.textSecondary, size = 40, style, children }) {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: applyOpacity(color, 0.12)
  }
  return (
    <View style={[styles.tile, tileStyle, style]}>
      {icon ? <Icon name={icon} size={size * 0.55} color={color} /> : children}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
})
