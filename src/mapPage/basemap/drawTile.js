import { MAP_COLORS } from '../../styles/tokens'
import { getScale } from '../viewport'

// Shapes this close to the tile are drawn too, because their stroke can reach it.
const MARGIN_PX = 3

// In drawing order. `isOnLand` clips a layer to the layers before it. A width is a function of zoom.
const LAYER_STYLES = [
  { layer: 'land', fill: MAP_COLORS.land },
  { layer: 'urbanAreas', fill: MAP_COLORS.urban, isOnLand: true },
  { layer: 'rivers', stroke: MAP_COLORS.river, getWidth: (zoom) => zoom / 8, isOnLand: true },
  { layer: 'lakes', stroke: MAP_COLORS.coast, getWidth: () => 1, isOnLand: true },
  { layer: 'land', stroke: MAP_COLORS.coast, getWidth: () => 0.8 },
  { layer: 'lakes', fill: MAP_COLORS.water },
  { layer: 'roads', stroke: MAP_COLORS.road, getWidth: (zoom) => zoom / 12, isOnLand: true },
  {
    layer: 'motorways',
    stroke: MAP_COLORS.motorway,
    getWidth: (zoom) => (zoom - 3) / 5,
    isOnLand: true
  },
  {
    layer: 'stateBorders',
    stroke: MAP_COLORS.stateBorder,
    getWidth: (zoom) => zoom / 10,
    isOnLand: true
  },
  { layer: 'countryBorders', stroke: MAP_COLORS.countryBorder, getWidth: () => 1, isOnLand: true },
  { layer: 'disputedBorders', stroke: MAP_COLORS.countryBorder, getWidth: () => 1, dash: [3, 4] },
  { layer: 'runways', stroke: MAP_COLORS.runway, getWidth: (zoom) => Math.max(1, (zoom - 5) / 2.5) }
]

/** The `features` that are shown at `zoom` and intersect the world box `box`. */
export function selectFeatures(features = [], box, zoom) {
  return features.filter((feature) => feature.minZoom <= zoom && intersects(feature.box, box))
}

/** Draws the part of the decoded `tile` that lies in the world box `box`, `sizePx` wide and high. */
export function drawTile(context, { tile, box, zoom, sizePx }) {
  const scale = getScale(zoom)
  const margin = MARGIN_PX / scale
  const clipBox = {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin
  }
  context.lineJoin = context.lineCap = 'round'

  for (const style of LAYER_STYLES) {
    context.beginPath()
    for (const { lines } of selectFeatures(tile[style.layer], clipBox, zoom)) {
      for (const line of lines) {
        line.forEach((point, index) => {
          const x = (point.x - box.left) * scale
          const y = (point.y - box.top) * scale
          const isDrawn =
            index > 0 && (style.fill || isSegmentDrawn(line[index - 1], point, clipBox))
          if (isDrawn) context.lineTo(x, y)
          else context.moveTo(x, y)
        })
      }
    }
    paintPath(context, style, zoom)
  }

  context.globalCompositeOperation = 'destination-over'
  context.fillStyle = MAP_COLORS.water
  context.fillRect(0, 0, sizePx, sizePx)
}

function paintPath(context, { fill, stroke, getWidth, dash = [], isOnLand }, zoom) {
  context.globalCompositeOperation = isOnLand ? 'source-atop' : 'source-over'
  if (fill) {
    context.fillStyle = fill
    context.fill()
  } else {
    context.strokeStyle = stroke
    context.lineWidth = getWidth(zoom)
    context.setLineDash(dash)
    context.stroke()
  }
}

function isSegmentDrawn(start, end, clipBox) {
  // Land is cut along the antimeridian, which is not a coast.
  if (start.x === end.x && Number.isInteger(start.x)) return false
  const segmentBox = {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    right: Math.max(start.x, end.x),
    bottom: Math.max(start.y, end.y)
  }
  return intersects(segmentBox, clipBox)
}

function intersects(first, second) {
  return (
    first.left < second.right &&
    first.right >= second.left &&
    first.top < second.bottom &&
    first.bottom >= second.top
  )
}
