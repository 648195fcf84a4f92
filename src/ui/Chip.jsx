import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { COLORS, SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/**
 * A 32 dp chip in a 48 dp target. `hasMenu` adds the arrow of a chip that opens a choice, and
 * `isRemovable` the cross of one that a press removes.
 */
export function Chip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  isRemovable = false,
  style,
  ...props
}) {
  const color = isSelected ? COLORS.onPrimaryContainer : COLORS.textSecondary
  return (
    <Touchable
      aria-selected={isSelected}
      android_ripple={null}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected, hasMenu && styles.withMenu]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={commonStyles.shrink}>
          {label}
        </AppText>
        {hasMenu && <Icon name="menu-down" size={22} color={color} />}
        {isRemovable && <Icon name="close" size={18} color={color} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: COLORS.chipBorder,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6
  },
  withMenu: { paddingLeft: 10, paddingRight: 4 },
  selected: { backgroundColor: COLORS.primaryContainer, borderColor: COLORS.primaryContainer }
})
