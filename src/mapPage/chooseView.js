import { getDistanceNm } from '../tools/geo'
import { clampValue } from '../tools/math'
import { MAX_ZOOM, MIN_ZOOM } from './basemap/tileScheme'
import { getScale, getWorldUnitsPerNm, projectToWorld, wrapWorldOffset } from './viewport'

export const RING_RADII_NM = [25, 50, 100]

const WORLD_VIEW = { center: projectToWorld({ lat: 40, lon: -30 }), zoom: MIN_ZOOM }
const DEFAULT_CENTER_ZOOM = 10
const COMPASS_RADIUS_NM = 50
const MIN_FRAMED_AIRCRAFT_COUNT = 5
// The share of aircraft on each side that a fit ignores, so that one corrupt position is harmless.
const OUTLIER_SHARE = 0.05
const PADDING_PX = 30
const MIN_FIT_SIZE_PX = 48
const MAX_TRAFFIC_ZOOM = 9
const MAX_TRACK_ZOOM = 11

/**
 * The view `{ center, zoom }` that shows the scene's subject in `area`, with `center` as a world
 * point. The subject is the first that exists of the track, `initialCenter`, Home and the traffic.
 */
export function chooseView({ options, track, traffic }, area) {
  const { initialCenter, home, showsCompass } = options
  const aircraft = traffic.listAircraft()
  if (track.length > 0) return fitPoints(track, area, { maxZoom: MAX_TRACK_ZOOM, outlierShare: 0 })
  if (initialCenter) {
    return {
      center: projectToWorld(initialCenter),
      zoom: initialCenter.zoom ?? DEFAULT_CENTER_ZOOM
    }
  }
  if (home) {
    const radiusNm = Math.max(chooseRadiusNm(home, aircraft), showsCompass ? COMPASS_RADIUS_NM : 0)
    const diameter = 2 * radiusNm * getWorldUnitsPerNm(home.lat)
    return { center: projectToWorld(home), zoom: getFitZoom(diameter, diameter, area, MAX_ZOOM) }
  }
  if (aircraft.length === 0) return WORLD_VIEW
  return fitPoints(aircraft, area, { maxZoom: MAX_TRAFFIC_ZOOM, outlierShare: OUTLIER_SHARE })
}

/** The smallest ring that contains a few aircraft, or all of them when there are fewer. */
function chooseRadiusNm(home, aircraft) {
  const distancesNm = aircraft.map(({ report }) => getDistanceNm(home, report))
  const countWithin = (radiusNm) => distancesNm.filter((distance) => distance <= radiusNm).length
  const requiredCount = Math.min(MIN_FRAMED_AIRCRAFT_COUNT, countWithin(Math.max(...RING_RADII_NM)))
  return RING_RADII_NM.find((radiusNm) => countWithin(radiusNm) >= requiredCount)
}

function fitPoints(points, area, { maxZoom, outlierShare }) {
  const referenceX = points[Math.floor(points.length / 2)].x
  const xs = points.map(({ x }) => referenceX + wrapWorldOffset(x - referenceX))
  const ys = points.map(({ y }) => y)
  const [left, right] = getRange(xs, outlierShare)
  const [top, bottom] = getRange(ys, outlierShare)
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    zoom: getFitZoom(right - left, bottom - top, area, maxZoom)
  }
}

function getRange(values, outlierShare) {
  const sorted = Float64Array.from(values).sort()
  const outlierCount = Math.floor(sorted.length * outlierShare)
  return [sorted[outlierCount], sorted[sorted.length - 1 - outlierCount]]
}

function getFitZoom(worldWidth, worldHeight, area, maxZoom) {
  const width = Math.max(area.right - area.left - 2 * PADDING_PX, MIN_FIT_SIZE_PX)
  const height = Math.max(area.bottom - area.top - 2 * PADDING_PX, MIN_FIT_SIZE_PX)
  const scale = Math.min(width / worldWidth, height / worldHeight)
  return clampValue(Math.log2(scale / getScale(0)), MIN_ZOOM, maxZoom)
}
