import { Rect } from 'react-native-svg'

import { COLORS, FONTS } from '../../../styles/tokens'
import { ChartText, estimateTextWidth, useChartFontSize } from '../../../ui'

/** `text` centred on `x` and `y`, on a background that keeps it legible over lines. */
export function PlotLabel({ x, y, text, isHighlighted = false }) {
  const fontSize = useChartFontSize()
  const width = estimateTextWidth(text, fontSize) + (isHighlighted ? 14 : 6)
  const height = fontSize + (isHighlighted ? 9 : 2)
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={6}
        fill={isHighlighted ? COLORS.text : COLORS.surface}
      />
      <ChartText
        x={x}
        y={y}
        fill={isHighlighted ? COLORS.background : COLORS.textMuted}
        fontFamily={isHighlighted ? FONTS.bold : FONTS.condensed}
      >
        {text}
      </ChartText>
    </>
  )
}
