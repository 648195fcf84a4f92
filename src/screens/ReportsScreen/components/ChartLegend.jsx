import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText } from '../../../ui'
import { METER_HEIGHT } from './BarShapes'
import { Hatching } from './Hatching'

const SWATCH_SIZE = 12

function LegendItem({ label, children }) {
  return (
    <View aria-hidden style={styles.item}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {children}
      </Svg>
      <AppText variant="caption">{label}</AppText>
    </View>
  )
}

export function ChartLegend({ hasUnloggedBuckets, note }) {
  const { t } = useTranslation()
  return (
    <View style={[commonStyles.wrappingRow, styles.legend]}>
      <LegendItem label={t('reports.timeLogged')}>
        <Rect y={5} width={SWATCH_SIZE} height={METER_HEIGHT} rx={1} fill={COLORS.stale} />
      </LegendItem>
      {hasUnloggedBuckets && (
        <LegendItem label={t('reports.notLogged')}>
          <Hatching x={0} y={0} width={SWATCH_SIZE} height={SWATCH_SIZE} color={COLORS.stale} />
        </LegendItem>
      )}
      {note ? (
        <AppText variant="caption" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { columnGap: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  note: { marginLeft: 'auto' }
})
