import { StyleSheet, View } from 'react-native'

import { applyOpacity, COLORS } from '../styles/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'

export function Badge({ label, icon, color = COLORS.textSecondary }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4
  }
})
