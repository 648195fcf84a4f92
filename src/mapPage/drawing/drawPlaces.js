import { MAP_COLORS } from '../../styles/tokens'
import { createCenteredBox, createCollisionGrid } from '../createCollisionGrid'
import { TEXT_FONTS, setTextStyle } from './primitives'

const HEIGHT_PX = 10
const CHARACTER_WIDTH_PX = 5.8
const AIRPORT_OFFSET_PX = 10
const AIRPORT_SPACING_PX = 8
const TOWN_SPACING_PX = 36

/**
 * Chooses the airport and town names to show, clear of each other and of runways. The result
 * depends only on the view, so a name that an aircraft covers is not replaced by another.
 */
export function layOutPlaces({ runways, airports, towns }, viewport) {
  const grid = createCollisionGrid(viewport)

  function layOutNames(features, offsetY, spacing) {
    return features.flatMap(({ name, box: worldBox }) => {
      const point = viewport.toScreen({ x: worldBox.left, y: worldBox.top })
      const center = { x: point.x, y: point.y + offsetY }
      const width = name.length * CHARACTER_WIDTH_PX
      const box = createCenteredBox(center, width, HEIGHT_PX)
      if (!grid.isFree(box)) return []
      grid.reserve(createCenteredBox(center, width + 2 * spacing, HEIGHT_PX + 2 * spacing))
      return [{ name, center, box }]
    })
  }

  for (const { box } of runways) {
    const { x: left, y: top } = viewport.toScreen({ x: box.left, y: box.top })
    const { x: right, y: bottom } = viewport.toScreen({ x: box.right, y: box.bottom })
    grid.reserve({ left, top, right, bottom })
  }
  return {
    airports: layOutNames(airports, AIRPORT_OFFSET_PX, AIRPORT_SPACING_PX),
    towns: layOutNames(towns, 0, TOWN_SPACING_PX)
  }
}

/** Draws the names from `layOutPlaces` whose box is free in `grid`. */
export function drawPlaces(context, { airports, towns }, grid) {
  function drawNames(places, font, color) {
    setTextStyle(context, font)
    context.fillStyle = color
    for (const { name, center, box } of places) {
      if (grid.isFree(box)) context.fillText(name, center.x, center.y)
    }
  }

  drawNames(towns, TEXT_FONTS.town, MAP_COLORS.townLabel)
  drawNames(airports, TEXT_FONTS.airport, MAP_COLORS.airportLabel)
}
