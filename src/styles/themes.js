import { DarkTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme } from 'react-native-paper'

import { applyOpacity, COLORS, FONTS } from './tokens'

// Each weight is a font file of its own, so `fontWeight` stays normal; Android would synthesise it.
const paperFonts = Object.fromEntries(
  Object.entries(MD3DarkTheme.fonts).map(([variant, { fontWeight }]) => [
    variant,
    { fontFamily: fontWeight === '500' ? FONTS.medium : FONTS.regular, fontWeight: 'normal' }
  ])
)

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: paperFonts }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.primary,
    onPrimary: COLORS.onPrimary,
    primaryContainer: COLORS.primaryContainer,
    onPrimaryContainer: COLORS.onPrimaryContainer,
    secondary: COLORS.primary,
    secondaryContainer: COLORS.primaryContainer,
    onSecondaryContainer: COLORS.onPrimaryContainer,
    background: COLORS.background,
    onBackground: COLORS.text,
    surface: COLORS.surface,
    onSurface: COLORS.text,
    surfaceVariant: COLORS.outline,
    onSurfaceVariant: COLORS.textMuted,
    surfaceDisabled: applyOpacity(COLORS.text, 0.08),
    onSurfaceDisabled: COLORS.stale,
    outline: COLORS.fieldBorder,
    outlineVariant: COLORS.outline,
    error: COLORS.danger,
    inverseSurface: COLORS.floatingBorder,
    inverseOnSurface: COLORS.text,
    inversePrimary: COLORS.primary,
    backdrop: applyOpacity(COLORS.shadow, 0.64),
    elevation: {
      level0: COLORS.transparent,
      level1: COLORS.surface,
      level2: COLORS.raised,
      level3: COLORS.raised,
      level4: COLORS.raised,
      level5: COLORS.raised
    }
  }
}

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.background,
    card: COLORS.surface,
    text: COLORS.text,
    border: COLORS.outline,
    notification: COLORS.danger
  }
}
