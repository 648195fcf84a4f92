import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { COLORS, getAltitudeColor } from '../styles/tokens'

/** The artwork of assets/images/logo.svg. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={COLORS.surface} />
      <G fill="none" stroke={COLORS.primary} strokeWidth={4.2} strokeLinecap="round">
        <Path d="M34.57 52.59A13.5 13.5 0 0 1 61.43 52.59" />
        <Path
          d="M23.51 53.14A24.5 24.5 0 0 1 55.16 30.57M70.55 44.43A24.5 24.5 0 0 1 72.49 53.14"
          opacity={0.74}
        />
        <Path d="M12.51 53.38A35.5 35.5 0 0 1 83.49 53.38" opacity={0.43} />
      </G>
      <Circle cx={64.4} cy={35.8} r={4.8} fill={getAltitudeColor(3000)} />
      <Path
        d="M48 53L74 71H66V79H30V71H22Z"
        fill={COLORS.text}
        stroke={COLORS.text}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={43.5} y={65} width={9} height={9} rx={2} fill={COLORS.surface} />
    </Svg>
  )
}
