import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { COLORS } from '../styles/tokens'

const TIMING = { duration: 150 }

/**
 * The non-interactive view of a Material 3 switch. Its parent is the control and has the `switch`
 * role.
 */
export function SwitchTrack({ isOn }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 22 : 2, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.67, TIMING) }
    ]
  }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: COLORS.fieldBorder,
    backgroundColor: COLORS.raised,
    justifyContent: 'center'
  },
  trackOn: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: COLORS.textMuted },
  thumbOn: { backgroundColor: COLORS.onPrimary }
})
