import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHome } from '../../store/settings'
import { SIZES } from '../../styles/tokens'
import { SECOND_MS } from '../../tools/time'
import {
  AppButton,
  EmptyState,
  LogbookGate,
  Screen,
  StackHeader,
  useLayout,
  useLogbookQuery
} from '../../ui'
import { EmptyLogbookActions } from '../components/EmptyLogbookActions'
import { LogbookQueryError } from '../components/LogbookQueryError'
import { DEFAULT_RANGE, RangePicker } from '../components/RangePicker'
import { SetHomeButton } from '../components/SetHomeButton'
import { CoverageContent } from './components/CoverageContent'

/** `route.params.range` is the initial range. */
export function CoverageScreen({ route }) {
  const { t } = useTranslation()
  const { isWide } = useLayout()
  const hasHome = useSelector(selectHome) !== null
  const [range, setRange] = useState(route.params?.range ?? DEFAULT_RANGE)
  const rangePicker = hasHome && (
    <View style={isWide ? styles.headerPicker : styles.picker}>
      <RangePicker range={range} onChange={setRange} />
    </View>
  )

  return (
    <Screen>
      <StackHeader title={t('reports.coverage.title')} right={isWide && rangePicker} />
      {!isWide && rangePicker}
      {hasHome ? (
        <LogbookGate>
          <RangeCoverage range={range} onShowAllTime={() => setRange('all')} />
        </LogbookGate>
      ) : (
        <EmptyState
          icon="home-map-marker"
          title={t('reports.coverage.noHome.title')}
          message={t('reports.coverage.noHome.message')}
        >
          <SetHomeButton />
        </EmptyState>
      )}
    </Screen>
  )
}

function hasPositions(coverage) {
  return coverage.receivers.some(({ farthest }) => farthest !== null)
}

function RangeCoverage({ range, onShowAllTime }) {
  const { t } = useTranslation()
  const loadCoverage = useCallback(
    async (logbook) => {
      const coverage = await logbook.getCoverage({ range })
      const hasAnyPosition =
        hasPositions(coverage) || hasPositions(await logbook.getCoverage({ range: 'all' }))
      return { ...coverage, hasAnyPosition }
    },
    [range]
  )
  const query = useLogbookQuery(loadCoverage, { refreshIntervalMs: 5 * SECOND_MS })
  const coverage = query.data

  if (query.error) return <LogbookQueryError onRetry={query.reload} />
  if (!coverage || hasPositions(coverage)) return <CoverageContent coverage={coverage} />
  const state = coverage.hasAnyPosition ? 'emptyRange' : 'empty'
  return (
    <EmptyState
      icon="radar"
      title={t(`reports.coverage.${state}.title`)}
      message={t(`reports.coverage.${state}.message`)}
    >
      {coverage.hasAnyPosition ? (
        <AppButton
          mode="tonal"
          label={t('reports.emptyRange.showAllTime')}
          onPress={onShowAllTime}
        />
      ) : (
        <EmptyLogbookActions />
      )}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SIZES.margin, paddingBottom: 4 },
  headerPicker: { width: SIZES.trafficPanel, marginRight: 12 }
})
