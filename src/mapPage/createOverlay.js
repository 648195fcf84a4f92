/** The two canvases above the Leaflet `map`. They cover the screen and do not move with a pan. */
export function createOverlay(map) {
  const element = document.getElementById('overlay')
  const background = document.getElementById('background').getContext('2d')
  const foreground = document.getElementById('foreground').getContext('2d')

  // Leaflet animates a double tap or a wheel zoom in CSS, without `move` events.
  map.on('zoomanim', ({ center, zoom }) => {
    const origin = map.project(center, zoom).subtract(map.getSize().divideBy(2))
    const offset = map.project(map.containerPointToLatLng([0, 0]), zoom).subtract(origin)
    element.classList.add('zooming')
    element.style.transform = `translate(${offset.x}px, ${offset.y}px) scale(${map.getZoomScale(zoom)})`
  })
  map.on('zoomend', () => {
    element.classList.remove('zooming')
    element.style.transform = ''
  })

  return {
    isZooming: () => element.classList.contains('zooming'),
    clearBackground: (viewport) => clearCanvas(background, viewport),
    clearForeground: (viewport) => clearCanvas(foreground, viewport)
  }
}

/** Returns `context`, cleared, sized to `viewport` and scaled to CSS pixels. */
function clearCanvas(context, viewport) {
  const { canvas } = context
  const width = Math.round(viewport.width * devicePixelRatio)
  const height = Math.round(viewport.height * devicePixelRatio)
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
  context.resetTransform()
  context.clearRect(0, 0, width, height)
  context.scale(devicePixelRatio, devicePixelRatio)
  context.lineJoin = 'round'
  context.imageSmoothingEnabled = false
  return context
}
