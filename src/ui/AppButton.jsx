import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { COLORS, SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const MODE_TEXT_COLORS = {
  primary: COLORS.onPrimary,
  tonal: COLORS.onPrimaryContainer,
  outlined: COLORS.primary,
  text: COLORS.primary
}

/** `mode` is `primary`, `tonal`, `outlined` or `text`. A long `label` wraps. */
export function AppButton({
  label,
  icon,
  mode = 'primary',
  color = MODE_TEXT_COLORS[mode],
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[mode], disabled && styles.disabled, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: COLORS.primary },
  tonal: { backgroundColor: COLORS.primaryContainer },
  outlined: { borderWidth: 1, borderColor: COLORS.fieldBorder },
  text: { paddingHorizontal: 12 },
  disabled: { opacity: 0.38 }
})
