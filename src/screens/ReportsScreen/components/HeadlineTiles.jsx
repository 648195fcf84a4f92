import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MISSING_VALUE, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { AppText, Card, Icon, Stat } from '../../../ui'
import { describeLoggedTime } from '../describeLoggedTime'

/** The totals and the logged time of `report`, at the same size while `report` is undefined. */
export function HeadlineTiles({ report, onOpenCoverage }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { formatMeasurement, formatNumber, formatWithUnit } = formatters
  const maxRangeNm = report?.maxRangeNm ?? null
  const formatCount = (name) => (report ? formatNumber(report[name]) : MISSING_VALUE)

  return (
    <>
      <View style={styles.tiles}>
        <Card style={styles.tile}>
          <Stat label={t('reports.flights')} variant="tile" text={formatCount('flightCount')} />
        </Card>
        <Card style={styles.tile}>
          <Stat label={t('reports.airframes')} variant="tile" text={formatCount('airframeCount')} />
        </Card>
        <Card
          aria-label={t('reports.openCoverage', {
            distance: formatWithUnit('distance', maxRangeNm)
          })}
          onPress={onOpenCoverage}
          style={styles.tile}
        >
          <Stat
            label={t('reports.maxRange')}
            variant="tile"
            {...formatMeasurement('distance', maxRangeNm)}
          />
          <Icon name="chevron-right" size={18} style={styles.chevron} />
        </Card>
      </View>
      <View style={[commonStyles.row, styles.loggedTime]}>
        <Icon name="clock-outline" size={16} />
        <AppText variant="caption" style={commonStyles.shrink}>
          {report ? describeLoggedTime(report, t, formatters) : t('common.loading')}
        </AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 12, paddingVertical: 10 },
  chevron: { position: 'absolute', top: 9, right: 6 },
  loggedTime: { paddingHorizontal: 12, gap: 6 }
})
