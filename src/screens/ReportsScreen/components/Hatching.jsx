import { Path } from 'react-native-svg'

const LINE_SPACING = 7

/** Fills a rectangle inside an `Svg` with diagonal lines, the mark of a period without logging. */
export function Hatching({ x, y, width, height, color }) {
  // The lines of adjacent rectangles join, so a long gap reads as one area and not as bars.
  const firstOffset = LINE_SPACING - (x % LINE_SPACING)
  let path = ''
  for (let offset = firstOffset; offset < width + height; offset += LINE_SPACING) {
    const startX = Math.max(0, offset - height)
    const endX = Math.min(width, offset)
    path += `M${x + startX} ${y + offset - startX}L${x + endX} ${y + offset - endX}`
  }
  return <Path d={path} stroke={color} />
}
