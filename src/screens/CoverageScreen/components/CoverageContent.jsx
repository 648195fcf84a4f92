import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectSettings, updateSettings } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { AppText, Icon, ListCard, SwitchRow, useLayout } from '../../../ui'
import { useReceiverNames } from '../../components/useReceiverNames'
import { buildCoverageSeries } from '../coverageSeries'
import { describeWeakestDirections } from '../weakestDirection'
import { CoveragePlot } from './CoveragePlot'
import { ReceiverCoverageCard } from './ReceiverCoverageCard'

/** The plot and the receivers of `coverage`. While it is undefined, only the plot's grid shows. */
export function CoverageContent({ coverage }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const { formatDate } = useFormatters()
  const { isLandscape, isWide } = useLayout()
  const receiverNames = useReceiverNames()
  const { showsCoverageOutline } = useSelector(selectSettings)
  const [hiddenById, setHiddenById] = useState({})

  const seriesList = coverage ? buildCoverageSeries(coverage.receivers, receiverNames) : []
  const plotted = seriesList.filter(
    ({ receiverId, farthest }) => farthest && !hiddenById[receiverId]
  )
  const hint = describeWeakestDirections(plotted, t)
  const bottomPadding = { paddingBottom: SIZES.margin + insets.bottom }
  const plotProps = {
    seriesList: plotted,
    period: coverage
      ? t('reports.coverage.since', { date: formatDate(coverage.fromMs) })
      : t('common.loading')
  }

  const details = coverage && (
    <>
      {seriesList.map((series) => (
        <ReceiverCoverageCard
          key={series.receiverId}
          series={series}
          isShown={!hiddenById[series.receiverId]}
          onToggle={() =>
            setHiddenById({ ...hiddenById, [series.receiverId]: !hiddenById[series.receiverId] })
          }
        />
      ))}
      {hint && (
        <View style={styles.hint}>
          <Icon name="lightbulb-outline" size={16} />
          <AppText variant="caption" style={commonStyles.fill}>
            {hint}
          </AppText>
        </View>
      )}
      <ListCard>
        <SwitchRow
          icon="map-outline"
          title={t('reports.coverage.showOnMap')}
          description={t('reports.coverage.showOnMapDescription')}
          isOn={showsCoverageOutline}
          onChange={(isOn) => dispatch(updateSettings({ showsCoverageOutline: isOn }))}
        />
      </ListCard>
    </>
  )

  if (isWide && isLandscape) {
    return (
      <View style={styles.columns}>
        <View style={[commonStyles.fill, bottomPadding]}>
          <CoveragePlot {...plotProps} style={commonStyles.fill} plotStyle={commonStyles.fill} />
        </View>
        <ScrollView style={styles.sideColumn} contentContainerStyle={[styles.stack, bottomPadding]}>
          {details}
        </ScrollView>
      </View>
    )
  }
  return (
    <ScrollView
      contentContainerStyle={[
        commonStyles.contentColumn,
        styles.stack,
        styles.inset,
        bottomPadding
      ]}
    >
      <CoveragePlot {...plotProps} plotStyle={styles.squarePlot} />
      {details}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  inset: { paddingHorizontal: SIZES.margin },
  columns: { flex: 1, flexDirection: 'row', gap: 8, paddingHorizontal: SIZES.margin },
  sideColumn: { flexGrow: 0, width: SIZES.trafficPanel },
  squarePlot: { width: '100%', maxWidth: 520, maxHeight: 520, aspectRatio: 1, alignSelf: 'center' },
  hint: { flexDirection: 'row', gap: 8, paddingVertical: 4 }
})
