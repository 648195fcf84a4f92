import { RADIANS_PER_DEGREE, wrapDegrees } from '../tools/geo'
import { clampValue } from '../tools/math'

// World coordinates are Web Mercator, with x and y from 0 to 1. Screen coordinates are CSS pixels.

const TILE_SIZE_PX = 256
const MAX_LAT = 85.05112878
const EQUATOR_NM = 21600

export function projectToWorld({ lat, lon }) {
  const latSine = Math.sin(clampValue(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE)
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(latSine) / (2 * Math.PI) }
}

export function unprojectFromWorld({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees((x - 0.5) * 360)
  }
}

/** Maps a difference of world x coordinates to the shorter way around the globe. */
export function wrapWorldOffset(offsetX) {
  return offsetX - Math.round(offsetX)
}

export function getWorldUnitsPerNm(lat) {
  return 1 / (EQUATOR_NM * Math.cos(Math.min(Math.abs(lat), MAX_LAT) * RADIANS_PER_DEGREE))
}

/** The width of the world in pixels. */
export function getScale(zoom) {
  return TILE_SIZE_PX * 2 ** zoom
}

/** The part of a screen of `width` × `height` that `insets` leave uncovered. */
export function getInsetArea({ width, height }, insets) {
  return {
    left: insets.left,
    top: insets.top,
    right: width - insets.right,
    bottom: height - insets.bottom
  }
}

export function isInsideBox({ x, y }, { left, top, right, bottom }, margin = 0) {
  return x >= left + margin && x <= right - margin && y >= top + margin && y <= bottom - margin
}

/** `center` is the world point at the centre of the screen. */
export function createViewport({ center, zoom, width, height }) {
  const scale = getScale(zoom)

  /** Projects the copy of the world point that is nearest to the centre. */
  function toScreen({ x, y }) {
    return {
      x: wrapWorldOffset(x - center.x) * scale + width / 2,
      y: (y - center.y) * scale + height / 2
    }
  }

  /** Projects a line of world points without a break at the antimeridian. */
  function toScreenPath(points) {
    let screenX = points.length > 0 ? toScreen(points[0]).x : 0
    return points.map(({ x, y }, index) => {
      if (index > 0) screenX += wrapWorldOffset(x - points[index - 1].x) * scale
      return { x: screenX, y: (y - center.y) * scale + height / 2 }
    })
  }

  function toWorld({ x, y }) {
    return { x: center.x + (x - width / 2) / scale, y: center.y + (y - height / 2) / scale }
  }

  const bounds = { left: 0, top: 0, right: width, bottom: height }
  return { zoom, scale, width, height, bounds, toScreen, toScreenPath, toWorld }
}
