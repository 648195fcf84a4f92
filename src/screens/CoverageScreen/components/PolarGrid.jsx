import { pointRadial } from 'd3-shape'
import { Circle, Path } from 'react-native-svg'

import { COLORS, FONTS } from '../../../styles/tokens'
import { RADIANS_PER_DEGREE } from '../../../tools/geo'
import { ChartText, useChartFontSize } from '../../../ui'
import { DIRECTIONS } from '../weakestDirection'

const TICK_STEP_DEG = 15
const SPOKE_STEP_DEG = 45
const TICK_LENGTH = 4

/** Rings, spokes and compass points around the origin. */
export function PolarGrid({ rings, radius }) {
  const fontSize = useChartFontSize()
  let spokePath = ''
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += TICK_STEP_DEG) {
    const angle = bearingDeg * RADIANS_PER_DEGREE
    const innerRadius = bearingDeg % SPOKE_STEP_DEG === 0 ? 0 : radius - TICK_LENGTH
    spokePath += `M${pointRadial(angle, innerRadius)}L${pointRadial(angle, radius)}`
  }

  return (
    <>
      <Path d={spokePath} stroke={COLORS.outline} />
      {rings.map((ring) => (
        <Circle key={ring.distance} r={ring.radius} fill="none" stroke={COLORS.chipBorder} />
      ))}
      {DIRECTIONS.map((direction, index) => {
        const isCardinal = direction.length === 1
        const angle = index * SPOKE_STEP_DEG * RADIANS_PER_DEGREE
        const [x, y] = pointRadial(angle, radius + fontSize * (isCardinal ? 1.1 : 1.4))
        return (
          <ChartText
            key={direction}
            x={x}
            y={y}
            fill={isCardinal ? COLORS.text : COLORS.textMuted}
            fontFamily={FONTS.medium}
          >
            {direction}
          </ChartText>
        )
      })}
    </>
  )
}
