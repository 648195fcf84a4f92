import { StyleSheet } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { COLORS, SIZES } from '../styles/tokens'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** `mode` is `plain`, `tonal` or `floating`. `label` is read by screen readers. */
export function IconButton({ icon, label, mode = 'plain', color, disabled, style, ...props }) {
  const modeColor = mode === 'tonal' ? COLORS.onPrimaryContainer : COLORS.textSecondary
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, MODE_STYLES[mode], disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? modeColor} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center'
  },
  tonal: { backgroundColor: COLORS.primaryContainer },
  disabled: { opacity: 0.38 }
})

const MODE_STYLES = { tonal: styles.tonal, floating: commonStyles.floating }
