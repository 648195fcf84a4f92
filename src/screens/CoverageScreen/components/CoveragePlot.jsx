import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { getCompassPoint } from '../../../tools/geo'
import { AppText, Card, ChartFrame } from '../../../ui'
import { PolarShapes } from './PolarShapes'

/** The outlines of `seriesList` on a polar plot. `period` names the dates that they cover. */
export function CoveragePlot({ seriesList, period, plotStyle, style }) {
  const { t } = useTranslation()
  const { formatWithUnit } = useFormatters()
  const receiverSummaries = seriesList.map(({ name, farthest }) =>
    t('reports.coverage.receiverSummary', {
      name,
      distance: formatWithUnit('distance', farthest.distanceNm),
      direction: getCompassPoint(farthest.bearingDeg)
    })
  )

  return (
    <Card style={[styles.card, style]}>
      <View style={[commonStyles.wrappingRow, styles.header]}>
        <AppText variant="label" role="heading">
          {t('reports.coverage.plotTitle')}
        </AppText>
        <AppText variant="caption">{period}</AppText>
      </View>
      <ChartFrame
        summary={[t('reports.coverage.plotSummary'), ...receiverSummaries].join(' ')}
        style={plotStyle}
      >
        {({ width, height }) => (
          <PolarShapes seriesList={seriesList} width={width} height={height} />
        )}
      </ChartFrame>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 4 },
  header: { justifyContent: 'space-between' }
})
