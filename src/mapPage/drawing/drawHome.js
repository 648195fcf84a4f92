import { COLORS } from '../../styles/tokens'
import { HALO_COLOR, drawCircle, drawLine } from './primitives'

export const HOME_RADIUS_PX = 8

// A house with a door, in pixels from the centre of the marker.
// prettier-ignore
const HOUSE_OUTLINE = [
  [0, -4.6], [4.2, -0.8], [4.2, 3.8], [1.3, 3.8], [1.3, 0.8],
  [-1.3, 0.8], [-1.3, 3.8], [-4.2, 3.8], [-4.2, -0.8]
]

export function drawHome(context, center) {
  drawCircle(context, center, HOME_RADIUS_PX + 1.5, { fill: HALO_COLOR })
  drawCircle(context, center, HOME_RADIUS_PX, { fill: COLORS.text })
  const outline = HOUSE_OUTLINE.map(([x, y]) => ({ x: center.x + x, y: center.y + y }))
  drawLine(context, outline, { fill: COLORS.background })
}
