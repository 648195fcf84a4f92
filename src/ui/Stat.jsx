import { StyleSheet, View } from 'react-native'

import { MISSING_VALUE } from '../i18n'
import { AppText } from './AppText'
import { useLayout } from './hooks/useLayout'
import { ValueText } from './ValueText'

/** A caption above a value, read as one item by screen readers. A null `text` is a dash. */
export function Stat({ label, text, style, children, ...valueProps }) {
  return (
    <View accessible style={style}>
      <AppText variant="caption">{label}</AppText>
      {children ?? <ValueText text={text ?? MISSING_VALUE} {...valueProps} />}
    </View>
  )
}

/**
 * Lays out `stats` (props of `Stat`, plus `columnSpan`) in three columns, or two with large text.
 */
export function StatGrid({ stats }) {
  const columnCount = useLayout().hasLargeText ? 2 : 3
  return (
    <View style={styles.grid}>
      {stats.map(({ columnSpan = 1, ...statProps }) => {
        const width = `${Math.floor(Math.min(1, columnSpan / columnCount) * 100)}%`
        return <Stat key={statProps.label} style={[styles.cell, { width }]} {...statProps} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { paddingRight: 4 }
})
