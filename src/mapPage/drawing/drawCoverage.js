import { COLORS, applyOpacity } from '../../styles/tokens'
import { getDestination } from '../../tools/geo'
import { projectToWorld } from '../viewport'
import { drawLine } from './primitives'

const SOLID_PAINT = {
  fill: applyOpacity(COLORS.primary, 0.06),
  stroke: applyOpacity(COLORS.primary, 0.8),
  width: 1.5
}
const DASHED_PAINT = {
  fill: applyOpacity(COLORS.text, 0.04),
  stroke: applyOpacity(COLORS.text, 0.7),
  width: 1.2,
  dash: [4, 3]
}

/** Draws each outline through the middle of its sectors, which start at north and run clockwise. */
export function drawCoverage(context, viewport, home, outlines) {
  for (const { distancesNm, isDashed } of outlines) {
    const sectorDeg = 360 / distancesNm.length
    const points = distancesNm.map((distanceNm, index) =>
      projectToWorld(getDestination(home, (index + 0.5) * sectorDeg, distanceNm ?? 0))
    )
    const closedPath = viewport.toScreenPath([...points, ...points.slice(0, 1)])
    drawLine(context, closedPath, isDashed ? DASHED_PAINT : SOLID_PAINT)
  }
}
