import { readBasemapFeatures } from '../readBasemapFeatures'

const AIRPORT_MIN_ZOOMS = { large: 7, medium: 8, small: 11 }
const RUNWAY_MIN_ZOOMS = { large: 7, medium: 8, small: 9 }

/**
 * Reads the gzip GeoJSON files in `directory` and returns the features of each tile layer. Every
 * feature has `minZoom`; towns and airports also have `name`, and are ordered by importance.
 */
export function readBasemapLayers(directory) {
  const readFeatures = (layerName) => readBasemapFeatures(directory, layerName)
  const roads = readFeatures('roads')
  const countryBorders = readFeatures('country_borders')
  const airports = readFeatures('airports')
  const runways = readFeatures('runways')
  const towns = readFeatures('towns').sort(
    (first, second) => second.properties.population - first.properties.population
  )
  return {
    land: convertShapes(readFeatures('land')),
    urbanAreas: convertShapes(readFeatures('urban_areas')),
    rivers: convertShapes(readFeatures('rivers')),
    lakes: convertShapes(readFeatures('lakes')),
    roads: convertShapes(roads.filter(({ properties }) => properties.class !== 'motorway')),
    motorways: convertShapes(roads.filter(({ properties }) => properties.class === 'motorway')),
    stateBorders: convertShapes(readFeatures('state_borders')),
    countryBorders: convertShapes(countryBorders.filter(({ properties }) => !properties.disputed)),
    disputedBorders: convertShapes(countryBorders.filter(({ properties }) => properties.disputed)),
    runways: convertRunways(runways, airports),
    airports: convertAirports(airports, runways),
    towns: towns.map(({ geometry, properties }) =>
      createFeature(geometry, { name: properties.name, minZoom: properties.min_zoom })
    )
  }
}

function createFeature(geometry, properties) {
  return { type: 'Feature', geometry, properties }
}

function convertShapes(features) {
  return features.map(({ geometry, properties }) =>
    createFeature(geometry, { minZoom: properties.min_zoom ?? 0 })
  )
}

function convertRunways(runways, airports) {
  const sizes = new Map(airports.map(({ properties }) => [properties.ident, properties.size]))
  return runways.map(({ geometry, properties }) =>
    createFeature(geometry, { minZoom: RUNWAY_MIN_ZOOMS[sizes.get(properties.airport) ?? 'small'] })
  )
}

/**
 * Anchors each airport at the latitude of its southernmost runway end, so that a label below the
 * anchor is clear of the runways. Small airports without a known runway are left out.
 */
function convertAirports(airports, runways) {
  const southernLats = new Map()
  for (const { geometry, properties } of runways) {
    const lats = geometry.coordinates.map(([, lat]) => lat)
    const previousLat = southernLats.get(properties.airport) ?? Infinity
    southernLats.set(properties.airport, Math.min(previousLat, ...lats))
  }
  return airports
    .filter(({ properties }) => properties.size !== 'small' || southernLats.has(properties.ident))
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates
      return createFeature(
        { type: 'Point', coordinates: [lon, southernLats.get(properties.ident) ?? lat] },
        { name: properties.iata || properties.ident, minZoom: AIRPORT_MIN_ZOOMS[properties.size] }
      )
    })
    .sort((first, second) => first.properties.minZoom - second.properties.minZoom)
}
