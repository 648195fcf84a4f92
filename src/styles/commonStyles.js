import { StyleSheet } from 'react-native'

import { applyOpacity, COLORS, SIZES } from './tokens'

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 8 },
  centeredText: { textAlign: 'center' },
  divider: { height: 1, backgroundColor: COLORS.outline },
  /** Keeps a column readable on a tablet. */
  contentColumn: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
  /** A surface that lies over the map. */
  floating: {
    backgroundColor: COLORS.floating,
    borderColor: COLORS.floatingBorder,
    borderWidth: 1,
    boxShadow: `0 4px 14px ${applyOpacity(COLORS.shadow, 0.4)}`
  }
})
