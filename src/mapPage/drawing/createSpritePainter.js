import { SILHOUETTE_PATHS, SILHOUETTE_VIEW_BOX_SIZE } from '../../styles/silhouettes'
import { RADIANS_PER_DEGREE } from '../../tools/geo'
import { HALO_COLOR } from './primitives'

// Either step leaves the nose of an icon within a pixel of its true direction.
const ROTATION_STEP_DEG = 5
const SMALL_ICON_ROTATION_STEP_DEG = 10
const MAX_SMALL_ICON_SIZE_PX = 18
const OUTLINE_WIDTH_PX = 1
const MAX_SPRITE_SIDE_PX = 48
// 64 MB at four bytes a pixel. A full cache is emptied, and refills with the sprites in use.
const MAX_CACHED_PIXEL_COUNT = 16e6

/**
 * Returns `drawSprite(context, point, { silhouette, size, color, trackDeg })`. It copies a cached,
 * already rotated bitmap to whole device pixels, which is several times faster than rotating it.
 */
export function createSpritePainter(pixelRatio) {
  const scratch = createScratchContext(Math.ceil(MAX_SPRITE_SIDE_PX * pixelRatio))
  const paths = new Map(
    Object.entries(SILHOUETTE_PATHS).map(([name, path]) => [name, new Path2D(path)])
  )
  // By silhouette, colour, and an integer for size and rotation. A string key is measurably slower.
  const cache = new Map()
  let cachedPixelCount = 0

  function renderSprite({ silhouette, size, color }, rotationDeg, side) {
    const scale = size / SILHOUETTE_VIEW_BOX_SIZE
    scratch.resetTransform()
    scratch.clearRect(0, 0, scratch.canvas.width, scratch.canvas.height)
    scratch.translate(side / 2, side / 2)
    scratch.rotate(rotationDeg * RADIANS_PER_DEGREE)
    scratch.scale(scale * pixelRatio, scale * pixelRatio)
    scratch.translate(-SILHOUETTE_VIEW_BOX_SIZE / 2, -SILHOUETTE_VIEW_BOX_SIZE / 2)
    scratch.lineWidth = (2 * OUTLINE_WIDTH_PX) / scale
    scratch.stroke(paths.get(silhouette))
    scratch.fillStyle = color
    scratch.fill(paths.get(silhouette), 'evenodd')
  }

  /** Returns the cached bitmap. Without one, it returns the scratch canvas and caches a copy. */
  function getImage(sprite, side) {
    const { silhouette, size, color } = sprite
    const rotationDeg = getRotationDeg(sprite)
    const bitmaps = getNestedMap(getNestedMap(cache, silhouette), color)
    const key = size * 360 + rotationDeg
    const bitmap = bitmaps.get(key)
    if (bitmap) return bitmap

    renderSprite(sprite, rotationDeg, side)
    // null marks a bitmap that is being created.
    if (bitmap === undefined) {
      bitmaps.set(key, null)
      createImageBitmap(scratch.canvas, 0, 0, side, side).then((image) => bitmaps.set(key, image))
      cachedPixelCount += side * side
    }
    return scratch.canvas
  }

  return function drawSprite(context, point, sprite) {
    if (cachedPixelCount > MAX_CACHED_PIXEL_COUNT) {
      cache.clear()
      cachedPixelCount = 0
    }
    const side = Math.ceil((sprite.size + 2 * OUTLINE_WIDTH_PX) * pixelRatio)
    const left = Math.round(point.x * pixelRatio - side / 2) / pixelRatio
    const top = Math.round(point.y * pixelRatio - side / 2) / pixelRatio
    const sidePx = side / pixelRatio
    context.drawImage(getImage(sprite, side), 0, 0, side, side, left, top, sidePx, sidePx)
  }
}

/** A multiple of the rotation step from 0 up to 360. A balloon has no nose and stays upright. */
function getRotationDeg({ silhouette, size, trackDeg }) {
  if (silhouette === 'balloon' || trackDeg === null) return 0
  const stepDeg = size > MAX_SMALL_ICON_SIZE_PX ? ROTATION_STEP_DEG : SMALL_ICON_ROTATION_STEP_DEG
  return (Math.round(trackDeg / stepDeg) * stepDeg) % 360
}

function createScratchContext(side) {
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side })
  const context = canvas.getContext('2d', { willReadFrequently: true })
  return Object.assign(context, { lineJoin: 'round', strokeStyle: HALO_COLOR })
}

function getNestedMap(map, key) {
  if (!map.has(key)) map.set(key, new Map())
  return map.get(key)
}
