import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Text } from 'react-native-svg'

import { COLORS, FONTS, getAltitudeColor } from '../../../styles/tokens'

const HORIZON_RADIUS = 30
// A 45° sector that points north.
const SECTOR_PATH = 'M0 0L-11.5 -27.7A30 30 0 0 1 11.5 -27.7Z'
// A smaller change moves the dot by about a pixel, which is not worth drawing the dial again.
const ANGLE_STEP_DEG = 5

const roundAngle = (angleDeg) => Math.round(angleDeg / ANGLE_STEP_DEG) * ANGLE_STEP_DEG

/**
 * The sky seen from Home: the rim is the horizon, the centre is straight up, the dot is the
 * aircraft.
 */
export function SkyDial({ approach: { bearingDeg, elevationDeg, altFt }, size }) {
  return (
    <DialDrawing
      bearingDeg={roundAngle(bearingDeg)}
      elevationDeg={roundAngle(Math.max(0, elevationDeg ?? 0))}
      color={getAltitudeColor(altFt)}
      size={size}
    />
  )
}

const DialDrawing = memo(function DialDrawing({ bearingDeg, elevationDeg, color, size }) {
  const { t } = useTranslation()
  const dotDistance = (HORIZON_RADIUS - 4) * (1 - elevationDeg / 90)
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64" aria-hidden>
      <Circle
        r={HORIZON_RADIUS}
        fill={COLORS.background}
        stroke={COLORS.chipBorder}
        strokeWidth={1.5}
      />
      <Circle r={HORIZON_RADIUS / 2} fill="none" stroke={COLORS.outline} />
      <Text
        y={-18}
        fill={COLORS.textMuted}
        fontFamily={FONTS.medium}
        fontSize={10}
        textAnchor="middle"
      >
        {t('map.north')}
      </Text>
      <Circle r={2.5} fill={COLORS.text} />
      <G transform={`rotate(${bearingDeg})`}>
        <Path d={SECTOR_PATH} fill={color} opacity={0.22} />
        <Circle cy={-dotDistance} r={4.5} fill={color} />
      </G>
    </Svg>
  )
})
