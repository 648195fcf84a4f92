import { SILHOUETTE_PATHS, SILHOUETTE_VIEW_BOX_SIZE } from '../../styles/silhouettes'
import { RADIANS_PER_DEGREE } from '../../tools/geo'
import { HALO_COLOR } from './primitives'

const ROTATION_STEP_DEG = 5
const OUTLINE_WIDTH_PX = 1
// 64 MB at four bytes a pixel. A full cache is emptied, and refills with the sprites in use.
const MAX_CACHED_PIXEL_COUNT = 16e6

/**
 * Returns `drawSprite(context, point, { silhouette, size, color, trackDeg })`. It copies a cached,
 * already rotated bitmap to whole device pixels, which is several times faster than rotating it.
 */
export function createSpritePainter() {
  const sprites = new Map()
  let cachedPixelCount = 0

  function cacheSprite(key, sprite) {
    if (cachedPixelCount > MAX_CACHED_PIXEL_COUNT) {
      sprites.clear()
      cachedPixelCount = 0
    }
    sprites.set(key, sprite)
    cachedPixelCount += sprite.side ** 2
  }

  return function drawSprite(context, point, { silhouette, size, color, trackDeg }) {
    const pixelRatio = devicePixelRatio
    const isRotated = trackDeg !== null && silhouette !== 'balloon'
    const rotationDeg = isRotated ? Math.round(trackDeg / ROTATION_STEP_DEG) * ROTATION_STEP_DEG : 0
    const key = `${silhouette} ${size * pixelRatio} ${color} ${rotationDeg}`
    let sprite = sprites.get(key)
    if (!sprite) {
      sprite = createSprite({ silhouette, size, color, rotationDeg, pixelRatio })
      cacheSprite(key, sprite)
    }
    const { canvas, side } = sprite
    context.drawImage(
      canvas,
      Math.round(point.x * pixelRatio - side / 2) / pixelRatio,
      Math.round(point.y * pixelRatio - side / 2) / pixelRatio,
      side / pixelRatio,
      side / pixelRatio
    )
  }
}

function createSprite({ silhouette, size, color, rotationDeg, pixelRatio }) {
  const side = Math.ceil((size + 3 * OUTLINE_WIDTH_PX) * pixelRatio)
  const scale = size / SILHOUETTE_VIEW_BOX_SIZE
  const path = new Path2D(SILHOUETTE_PATHS[silhouette])
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side })
  const context = canvas.getContext('2d')
  context.translate(side / 2, side / 2)
  context.rotate(rotationDeg * RADIANS_PER_DEGREE)
  context.scale(scale * pixelRatio, scale * pixelRatio)
  context.translate(-SILHOUETTE_VIEW_BOX_SIZE / 2, -SILHOUETTE_VIEW_BOX_SIZE / 2)
  context.lineJoin = 'round'
  context.lineWidth = (2 * OUTLINE_WIDTH_PX) / scale
  context.strokeStyle = HALO_COLOR
  context.stroke(path)
  context.fillStyle = color
  context.fill(path, 'evenodd')
  return { canvas, side }
}
