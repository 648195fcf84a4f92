import { StyleSheet } from 'react-native'

import { COLORS, FONTS } from './tokens'

function createVariant(fontFamily, fontSize, lineHeight, color = COLORS.text) {
  return { fontFamily, fontSize, lineHeight, color, fontVariant: ['tabular-nums'] }
}

export const TEXT_VARIANTS = StyleSheet.create({
  clock: createVariant(FONTS.light, 64, 72),
  display: createVariant(FONTS.medium, 36, 42),
  wordmark: createVariant(FONTS.slab, 32, 42),
  tabTitle: createVariant(FONTS.medium, 24, 32),
  tile: createVariant(FONTS.medium, 22, 28),
  title: createVariant(FONTS.medium, 20, 26),
  value: createVariant(FONTS.medium, 16, 22),
  bodyLarge: createVariant(FONTS.regular, 16, 22),
  label: createVariant(FONTS.medium, 14, 20),
  body: createVariant(FONTS.regular, 14, 20, COLORS.textSecondary),
  caption: createVariant(FONTS.regular, 12, 16, COLORS.textMuted),
  captionStrong: createVariant(FONTS.medium, 12, 16, COLORS.textSecondary),
  overline: {
    ...createVariant(FONTS.medium, 11, 16, COLORS.textMuted),
    letterSpacing: 0.9,
    textTransform: 'uppercase'
  },
  badge: createVariant(FONTS.medium, 11, 16, COLORS.textSecondary),
  callsignLarge: createVariant(FONTS.monoBold, 24, 30),
  callsign: createVariant(FONTS.monoBold, 15, 20),
  monoCaption: createVariant(FONTS.mono, 12, 16, COLORS.textMuted)
})
