import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { applyOpacity, COLORS } from '../../../styles/tokens'
import { AppText, Card, ChartFrame, Touchable } from '../../../ui'
import { findBusiestIndex, isBucketLogged } from '../buckets'
import { describeLoggedTime } from '../describeLoggedTime'
import { BarShapes } from './BarShapes'
import { ChartLegend } from './ChartLegend'

const PLOT_HEIGHT = 112

/**
 * A card with one bar for each of `buckets`, which have a `period` and an `axisLabel`. Its callout
 * shows the busiest bucket, or the one that the user tapped.
 */
export function BarChart({ title, busiestLabel, note, buckets, style }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const [tappedPeriod, setTappedPeriod] = useState(null)
  const busiestIndex = findBusiestIndex(buckets)
  const tappedIndex = buckets.findIndex(({ period }) => period === tappedPeriod)
  const selectedIndex = tappedIndex === -1 ? busiestIndex : tappedIndex
  const selected = buckets[selectedIndex]

  const describeValue = (bucket) =>
    isBucketLogged(bucket)
      ? t('common.flightCount', { count: bucket.flightCount })
      : t('reports.notLogged')
  const describeBucket = (bucket) =>
    t('reports.barLabel', { name: bucket.period, value: describeValue(bucket) })
  const summary = t('reports.chartSummary', {
    title,
    busiest: describeBucket(buckets[busiestIndex]),
    loggedCount: buckets.filter(isBucketLogged).length,
    count: buckets.length
  })

  return (
    <Card style={[styles.card, style]}>
      <View>
        <View style={styles.captions}>
          <AppText variant="caption">
            {tappedIndex === -1 ? busiestLabel : describeLoggedTime(selected, t, formatters)}
          </AppText>
          <AppText variant="caption" role="heading">
            {title}
          </AppText>
        </View>
        <View accessible aria-live="polite" style={styles.callout}>
          <AppText variant="title">{selected.period}</AppText>
          <AppText variant="label" color={COLORS.primary}>
            {describeValue(selected)}
          </AppText>
        </View>
      </View>
      <View>
        <ChartFrame summary={summary} style={styles.plot}>
          {({ width, height }) => (
            <BarShapes
              buckets={buckets}
              selectedIndex={selectedIndex}
              width={width}
              height={height}
            />
          )}
        </ChartFrame>
        <View style={[StyleSheet.absoluteFill, styles.targets]}>
          {buckets.map((bucket, index) => (
            <Touchable
              key={bucket.period}
              aria-label={describeBucket(bucket)}
              aria-selected={index === tappedIndex}
              onPress={() => setTappedPeriod(index === tappedIndex ? null : bucket.period)}
              style={[commonStyles.fill, index === tappedIndex && styles.tapped]}
            />
          ))}
        </View>
      </View>
      <ChartLegend hasUnloggedBuckets={!buckets.every(isBucketLogged)} note={note} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8
  },
  callout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  plot: { height: PLOT_HEIGHT },
  targets: { flexDirection: 'row' },
  tapped: { backgroundColor: applyOpacity(COLORS.primary, 0.1), borderRadius: 4 }
})
