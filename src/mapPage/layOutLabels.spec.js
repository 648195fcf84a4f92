import fc from 'fast-check'

import { buildTrafficUpdate } from '../../dev/testing/mapFixtures'
import { createCollisionGrid } from './createCollisionGrid'
import { createTraffic } from './createTraffic'
import { createIcons } from './icons'
import { layOutLabels } from './layOutLabels'
import { createViewport, unprojectFromWorld } from './viewport'

const viewport = createViewport({ center: { x: 0.5, y: 0.5 }, zoom: 9, width: 400, height: 800 })
const formatter = { formatDetail: () => '9,425' }

/** Lays out aircraft given by their screen position `{ x, y }` and overrides. */
function layOut(
  entries,
  { previousAnchors = new Map(), grid = createCollisionGrid(viewport) } = {}
) {
  const aircraft = entries.map(({ x, y, ...overrides }, index) => ({
    hex: `${index}`,
    ...unprojectFromWorld(viewport.toWorld({ x, y })),
    ...overrides
  }))
  const traffic = createTraffic()
  traffic.update(buildTrafficUpdate(aircraft), 0, true)
  const icons = createIcons({ traffic, options: { selectedHex: null } }, viewport, 0)
  return layOutLabels({ icons, viewport, grid, formatter, previousAnchors, frameIndex: 0 })
}

function createFullGrid() {
  const grid = createCollisionGrid(viewport)
  grid.reserve(viewport.bounds)
  return grid
}

function isOverlapping(first, second) {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left)
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
  return width > 0 && height > 0
}

it('puts a label to the right of its aircraft', () => {
  expect(layOut([{ x: 200, y: 400 }])[0].anchor).toMatchObject({ x: 1, y: 0 })
})

it('puts a label to the left at the right edge of the screen', () => {
  expect(layOut([{ x: 390, y: 400 }])[0].anchor).toMatchObject({ x: -1, y: 0 })
})

it('keeps the anchor of the previous frame while it is free', () => {
  const previousAnchors = new Map([['0', layOut([{ x: 390, y: 400 }])[0].anchor]])
  expect(layOut([{ x: 200, y: 400 }], { previousAnchors })[0].anchor).toMatchObject({ x: -1 })
})

it('does not label a stale aircraft', () => {
  expect(layOut([{ x: 200, y: 400, state: 'stale' }])).toEqual([])
})

it('labels only an emergency where there is no room', () => {
  const entries = [
    { x: 100, y: 400 },
    { x: 200, y: 400, isEmergency: true }
  ]
  const labels = layOut(entries, { grid: createFullGrid() })
  expect(labels.map(({ icon }) => icon.aircraft.report.hex)).toEqual(['1'])
})

it('never overlaps two labels', () => {
  const point = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 300, max: 500 })
  })
  fc.assert(
    fc.property(fc.array(point, { minLength: 30, maxLength: 80 }), (entries) => {
      const boxes = layOut(entries).map(({ box }) => box)
      return boxes.every(
        (box, index) => !boxes.slice(index + 1).some((other) => isOverlapping(box, other))
      )
    }),
    { seed: 1090, numRuns: 50 }
  )
})
