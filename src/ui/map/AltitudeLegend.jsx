import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ALTITUDE_BANDS, COLORS, FONTS, GROUND_COLOR, applyOpacity } from '../../styles/tokens'
import { convertToDisplayUnit, getUnitSymbol } from '../../tools/units'
import { AppText } from '../AppText'

const MAX_FONT_SCALE = 1.15

/** The colour of each altitude band, with its ceiling in thousands of the selected `units`. */
export function AltitudeLegend({ units, style }) {
  const { t } = useTranslation()
  const unit = getUnitSymbol('altitude', units)
  const ceilings = ALTITUDE_BANDS.slice(0, -1).map(
    ({ ceilingFt }) => Math.round(convertToDisplayUnit(ceilingFt, 'altitude', units) / 100) * 100
  )
  const highest = ceilings[ceilings.length - 1]
  const labels = [
    t('map.ground'),
    ...ceilings.map((ceiling) => t('map.legendBelow', { thousands: ceiling / 1000 })),
    t('map.legendAbove', { thousands: highest / 1000, unit })
  ]
  const colors = [GROUND_COLOR, ...ALTITUDE_BANDS.map(({ color }) => color)]

  return (
    <View
      style={[styles.legend, style]}
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('map.legendSummary', { lowest: ceilings[0], highest, unit })}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.band}>
          <View style={[styles.bar, { backgroundColor: colors[index] }]} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: 2,
    paddingHorizontal: 10,
    paddingTop: 6,
    paddingBottom: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: COLORS.floatingBorder,
    backgroundColor: applyOpacity(COLORS.floating, 0.94)
  },
  band: { minWidth: 26, gap: 3 },
  bar: { height: 4, borderRadius: 2 },
  label: {
    paddingHorizontal: 1,
    fontFamily: FONTS.condensed,
    fontSize: 10,
    lineHeight: 13,
    textAlign: 'center'
  }
})
