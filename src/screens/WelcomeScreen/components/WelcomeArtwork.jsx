import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { SILHOUETTE_PATHS, SILHOUETTE_VIEW_BOX_SIZE } from '../../../styles/silhouettes'
import { COLORS, getAltitudeColor, SIZES } from '../../../styles/tokens'
import { Logo } from '../../../ui'

// Coordinates are relative to the centre of the logo, in a drawing of this size.
const WIDTH = 390
const HEIGHT = 220
const LOGO_SIZE = 112
const MIN_HEIGHT = 96

const RINGS = [
  { radius: 84, opacity: 0.4 },
  { radius: 135, opacity: 0.24 },
  { radius: 186, opacity: 0.14 }
]

const AIRCRAFT = [
  { silhouette: 'fourEngineHeavy', x: -107, y: -70, size: 36, trackDeg: 58, altFt: 34000 },
  { silhouette: 'narrowbody', x: 118, y: -56, size: 28, trackDeg: 148, altFt: 14000 },
  { silhouette: 'lightSingle', x: -137, y: 26, size: 24, trackDeg: 340, altFt: 3000 },
  { silhouette: 'helicopter', x: 129, y: 36, size: 25, trackDeg: 250, altFt: 800 }
]

function FlyingAircraft({ silhouette, x, y, size, trackDeg, altFt }) {
  const color = getAltitudeColor(altFt)
  const trailId = `welcome-trail-${silhouette}`
  const scale = size / SILHOUETTE_VIEW_BOX_SIZE
  return (
    <G transform={`translate(${x} ${y}) rotate(${trackDeg})`}>
      <Defs>
        <LinearGradient id={trailId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={-0.9} y={size / 2} width={1.8} height={size * 1.6} fill={`url(#${trailId})`} />
      <Path
        d={SILHOUETTE_PATHS[silhouette]}
        transform={`translate(${-size / 2} ${-size / 2}) scale(${scale})`}
        fill={color}
        fillRule="evenodd"
      />
    </G>
  )
}

/** The logo among range rings and aircraft, scaled to the height that the screen leaves free. */
export function WelcomeArtwork() {
  const [scale, setScale] = useState(0)

  function handleLayout({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT))
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={styles.layer}>
        <Svg
          width={WIDTH * scale}
          height={HEIGHT * scale}
          viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        >
          <Defs>
            <LinearGradient
              id="welcome-ring"
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={-HEIGHT / 2}
              x2={0}
              y2={HEIGHT / 2}
            >
              <Stop offset={0} stopColor={COLORS.primary} stopOpacity={0} />
              <Stop offset={0.2} stopColor={COLORS.primary} />
              <Stop offset={0.5} stopColor={COLORS.primary} />
              <Stop offset={0.95} stopColor={COLORS.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {RINGS.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke="url(#welcome-ring)"
              opacity={opacity}
            />
          ))}
          {AIRCRAFT.map((aircraft) => (
            <FlyingAircraft key={aircraft.silhouette} {...aircraft} />
          ))}
        </Svg>
      </View>
      <View style={styles.layer}>
        <View style={[styles.logo, { borderRadius: LOGO_SIZE * scale * 0.24 }]}>
          <Logo size={LOGO_SIZE * scale} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    maxHeight: HEIGHT * 1.1,
    marginHorizontal: -SIZES.margin
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  logo: { borderWidth: 1, borderColor: COLORS.outline }
})
