import { useWindowDimensions } from 'react-native'
import { Text } from 'react-native-svg'

import { COLORS, FONTS } from '../../styles/tokens'
import { DENSE_MAX_FONT_SCALE } from '../AppText'

const BASE_FONT_SIZE = 11
const CHARACTER_WIDTH_EM = 0.55

export function estimateTextWidth(text, fontSize) {
  return text.length * fontSize * CHARACTER_WIDTH_EM
}

/** The size of chart labels. SVG text does not follow the system font scale by itself. */
export function useChartFontSize() {
  return BASE_FONT_SIZE * Math.min(useWindowDimensions().fontScale, DENSE_MAX_FONT_SCALE)
}

/** A label inside an `Svg`, centred on `x` and `y` unless `textAnchor` is given. */
export function ChartText({ y, ...textProps }) {
  const fontSize = useChartFontSize()
  return (
    <Text
      y={y + fontSize * 0.35}
      fill={COLORS.textMuted}
      fontFamily={FONTS.regular}
      fontSize={fontSize}
      textAnchor="middle"
      {...textProps}
    />
  )
}
