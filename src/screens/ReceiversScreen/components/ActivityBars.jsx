import { StyleSheet, View } from 'react-native'

import { ACTIVITY_SAMPLE_COUNT } from '../../../receivers'
import { COLORS } from '../../../styles/tokens'

const MAX_BAR_HEIGHT = 24
const MIN_BAR_HEIGHT = 2

/** Recent message rates, the newest on the right and in `color`. */
export function ActivityBars({ samples, color }) {
  const paddedSamples = [...Array(ACTIVITY_SAMPLE_COUNT - samples.length).fill(0), ...samples]
  const peakRate = Math.max(1, ...samples)
  return (
    <View aria-hidden style={styles.bars}>
      {paddedSamples.map((rate, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * rate) / peakRate)
        const backgroundColor = index === ACTIVITY_SAMPLE_COUNT - 1 ? color : COLORS.chartBar
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1.5 }
})
