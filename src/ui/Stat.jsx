import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'
import { useLayout } from './hooks/useLayout'
import { ValueText } from './ValueText'

/** A caption above a value, read as one item by screen readers. */
export function Stat({ label, style, children, ...valueProps }) {
  return (
    <View accessible style={style}>
      <AppText variant="caption">{label}</AppText>
      {children ?? <ValueText {...valueProps} />}
    </View>
  )
}

/** Lays out `stats` (props of `Stat`, plus `isWide` for a whole row) in three columns, or two with large text. */
export function StatGrid({ stats }) {
  const { hasLargeText } = useLayout()
  const columnStyle = hasLargeText ? styles.half : styles.third
  return (
    <View style={styles.grid}>
      {stats.map(({ isWide, ...statProps }) => (
        <Stat key={statProps.label} style={isWide ? styles.whole : columnStyle} {...statProps} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  third: { width: '33.3%', paddingRight: 4 },
  half: { width: '50%', paddingRight: 4 },
  whole: { width: '100%' }
})
