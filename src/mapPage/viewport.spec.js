import { createViewport, projectToWorld } from './viewport'

// The world is 3,600 pixels wide at this zoom: 10 pixels per degree of longitude.
function createViewportAt(lon) {
  const zoom = Math.log2(3600 / 256)
  return createViewport({ center: projectToWorld({ lat: 0, lon }), zoom, width: 400, height: 800 })
}

it('projects a point beyond the antimeridian next to the centre', () => {
  const { x } = createViewportAt(179).toScreen(projectToWorld({ lat: 0, lon: -179 }))
  expect(x).toBeCloseTo(220)
})

it('does not draw a path on the far side of the globe across the screen', () => {
  const points = [179, -179].map((lon) => projectToWorld({ lat: 0, lon }))
  const path = createViewportAt(0).toScreenPath(points)
  expect(path.map(({ x }) => Math.round(x))).toEqual([1990, 2010])
})

it('clamps a pole to the edge of the world', () => {
  expect(projectToWorld({ lat: 90, lon: 0 }).y).toBeCloseTo(0)
})
