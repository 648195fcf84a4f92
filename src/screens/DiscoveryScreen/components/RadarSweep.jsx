import { arc, pointRadial } from 'd3-shape'
import { memo, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'
import Svg, { Circle, G, Line, Path } from 'react-native-svg'

import { COLORS } from '../../../styles/tokens'
import { Icon } from '../../../ui'

const RADIUS = 111
const VIEW_BOX = '-112 -112 224 224'
const RING_RADII = [40, 76, RADIUS]
const ROTATION_DURATION_MS = 3000
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5))

const TRAIL_SECTOR_COUNT = 30
const TRAIL_SECTOR_ANGLE_RAD = 0.05

// SVG has no conic gradient, so the trail is a fan of sectors that fade out.
const TRAIL_SECTORS = Array.from({ length: TRAIL_SECTOR_COUNT }, (_, index) => ({
  path: arc()({
    innerRadius: 0,
    outerRadius: RADIUS,
    startAngle: -TRAIL_SECTOR_ANGLE_RAD * (index + 1),
    endAngle: -TRAIL_SECTOR_ANGLE_RAD * index
  }),
  opacity: 0.26 * (1 - index / TRAIL_SECTOR_COUNT) ** 1.5
}))

/** A decorative radar scope with one dot for each of `feeds`. */
export function RadarSweep({ size, isSweeping, feeds }) {
  return (
    <View aria-hidden style={[styles.scope, { width: size, height: size }]}>
      {isSweeping && <Beam size={size} />}
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={COLORS.floatingBorder}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} />
          ))}
          <Line x1={-RADIUS} x2={RADIUS} opacity={0.6} />
          <Line y1={-RADIUS} y2={RADIUS} opacity={0.6} />
        </G>
        <Circle r={24} fill={COLORS.primaryContainer} />
        {feeds.map(({ id }, index) => {
          const [x, y] = pointRadial(0.85 + index * GOLDEN_ANGLE_RAD, RING_RADII[1])
          return (
            <G key={id} fill={COLORS.success}>
              <Circle cx={x} cy={y} r={12} opacity={0.2} />
              <Circle cx={x} cy={y} r={5} />
            </G>
          )
        })}
      </Svg>
      <View>
        <Icon name="wifi" size={Math.round(size * 0.11)} color={COLORS.primary} />
      </View>
    </View>
  )
}

const Beam = memo(function Beam({ size }) {
  const rotationDeg = useSharedValue(0)
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }]
  }))

  useEffect(() => {
    const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear }
    rotationDeg.set(withRepeat(withTiming(360, timing), -1))
    return () => cancelAnimation(rotationDeg)
  }, [rotationDeg])

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {TRAIL_SECTORS.map(({ path, opacity }) => (
          <Path key={path} d={path} fill={COLORS.primary} opacity={opacity} />
        ))}
        <Line y2={-RADIUS} stroke={COLORS.primary} strokeWidth={2} />
      </Svg>
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  scope: { alignItems: 'center', justifyContent: 'center' }
})
