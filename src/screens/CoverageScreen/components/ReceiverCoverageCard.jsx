import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { getCompassPoint } from '../../../tools/geo'
import { AppText, Card, Icon, Stat, Touchable, useLayout } from '../../../ui'
import { SeriesPath } from './SeriesPath'

const SWATCH_WIDTH = 32
const COLUMN_WIDTHS = { farthest: '28%', average: '20%', flightsHeard: '26%', exclusive: '25%' }

/** The figures of one receiver. Its heading is the legend entry, and shows or hides its outline. */
export function ReceiverCoverageCard({ series, isShown, onToggle }) {
  const { t } = useTranslation()
  const { formatMeasurement, formatNumber } = useFormatters()
  const { hasLargeText } = useLayout()
  const { name, farthest, averageNm, flightCount, exclusiveFlightCount } = series
  const { text, unit } = formatMeasurement('distance', farthest?.distanceNm ?? null)
  const stats = {
    farthest: { text, unit: farthest && `${unit} ${getCompassPoint(farthest.bearingDeg)}` },
    average: formatMeasurement('distance', averageNm),
    flightsHeard: { text: formatNumber(flightCount) },
    exclusive: { text: formatNumber(exclusiveFlightCount) }
  }

  return (
    <Card testID={`coverage-${series.receiverId}`} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isShown}
        onPress={onToggle}
        style={[commonStyles.row, styles.header]}
      >
        <Svg width={SWATCH_WIDTH} height={4} aria-hidden>
          <SeriesPath series={series} d={`M1 2H${SWATCH_WIDTH - 1}`} />
        </Svg>
        <AppText variant="value" style={commonStyles.fill}>
          {name}
        </AppText>
        <Icon
          name={isShown ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isShown ? COLORS.primary : COLORS.textMuted}
        />
      </Touchable>
      <View style={styles.statsInset}>
        <View style={styles.stats}>
          {Object.entries(stats).map(([key, value]) => (
            <Stat
              key={key}
              label={t(`reports.coverage.${key}`)}
              style={[styles.stat, { minWidth: hasLargeText ? '50%' : COLUMN_WIDTHS[key] }]}
              {...value}
            />
          ))}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 12, overflow: 'hidden' },
  header: { minHeight: SIZES.touchTarget, paddingHorizontal: SIZES.margin, paddingVertical: 4 },
  // Not on `stats`: Yoga ignores the padding of a wrapping row when it resolves a percentage
  // `minWidth`.
  statsInset: { paddingLeft: SIZES.margin, paddingRight: 8 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  stat: { flexGrow: 1, paddingRight: 4 }
})
