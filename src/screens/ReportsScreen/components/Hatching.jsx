import { Path } from 'react-native-svg'

const LINE_SPACING = 6

/** Fills a rectangle inside an `Svg` with diagonal lines, the mark of a period without logging. */
export function Hatching({ x, y, width, height, color }) {
  let path = ''
  for (let offset = LINE_SPACING / 2; offset < width + height; offset += LINE_SPACING) {
    const startX = Math.max(0, offset - height)
    const endX = Math.min(width, offset)
    path += `M${x + startX} ${y + offset - startX}L${x + endX} ${y + offset - endX}`
  }
  return <Path d={path} stroke={color} />
}
