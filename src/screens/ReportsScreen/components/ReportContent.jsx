import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SIZES } from '../../../styles/tokens'
import { Card, ListCard, ListRow, useLayout } from '../../../ui'
import { HeadlineTiles } from './HeadlineTiles'
import { RecordList } from './RecordList'
import { ReportCharts } from './ReportCharts'
import { TopLists } from './TopLists'

export const TWO_COLUMN_MIN_WIDTH = 760
const CHART_CARD_HEIGHT = 210

/**
 * The cards of a `report` with flights. While it is undefined, blank cards keep their positions.
 */
export function ReportContent({ report }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const paddingBottom = SIZES.margin + useSafeAreaInsets().bottom
  const hasTwoColumns = useLayout().width >= TWO_COLUMN_MIN_WIDTH
  const sectionStyle = [styles.stack, hasTwoColumns && styles.columns]
  const columnStyle = hasTwoColumns && styles.column
  const openCoverage = () => navigation.navigate('Coverage', { range: report?.range })

  return (
    <ScrollView
      aria-busy={!report}
      contentContainerStyle={[styles.stack, styles.content, { paddingBottom }]}
    >
      <HeadlineTiles report={report} onOpenCoverage={openCoverage} />
      <View style={sectionStyle}>
        {report ? (
          <ReportCharts report={report} chartStyle={columnStyle} />
        ) : (
          <>
            <Card style={[styles.blankChart, columnStyle]} />
            <Card style={[styles.blankChart, columnStyle]} />
          </>
        )}
      </View>
      {report && (
        <View style={sectionStyle}>
          <TopLists report={report} style={columnStyle} />
          <View style={[styles.stack, columnStyle]}>
            <RecordList records={report.records} />
            <ListCard>
              <ListRow
                icon="radar"
                title={t('reports.coverage.title')}
                description={t('reports.coverage.description')}
                onPress={openCoverage}
              />
            </ListCard>
          </View>
        </View>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.margin },
  stack: { gap: 8 },
  columns: { flexDirection: 'row' },
  column: { width: '50%', flexShrink: 1 },
  blankChart: { height: CHART_CARD_HEIGHT }
})
