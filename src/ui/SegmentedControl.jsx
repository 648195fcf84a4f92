import { StyleSheet, View } from 'react-native'

import { COLORS, SIZES } from '../styles/tokens'
import { AppText, DENSE_MAX_FONT_SCALE } from './AppText'
import { Touchable } from './Touchable'

/**
 * `options` are `{ value, label, accessibilityLabel? }`. Segments are 40 dp in a 48 dp target. In a
 * row, set `fitsContent` or a `flexBasis`: Yoga otherwise gives the control the row's full width.
 */
export function SegmentedControl({ options, value, onChange, label, fitsContent = false, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            android_ripple={null}
            onPress={() => onChange(option.value)}
            style={[styles.target, !fitsContent && styles.growing]}
          >
            <View
              style={[
                styles.segment,
                index === 0 && styles.first,
                index === options.length - 1 && styles.last,
                isSelected && styles.selected
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? COLORS.onPrimaryContainer : COLORS.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  target: { flexShrink: 1, minWidth: SIZES.touchTarget, paddingVertical: 4 },
  growing: { flexGrow: 1 },
  segment: {
    minHeight: 40,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: COLORS.chipBorder
  },
  first: { borderLeftWidth: 1, borderTopLeftRadius: 20, borderBottomLeftRadius: 20 },
  last: { borderTopRightRadius: 20, borderBottomRightRadius: 20 },
  selected: { backgroundColor: COLORS.primaryContainer }
})
