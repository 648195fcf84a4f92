import { test as baseTest, expect } from '@playwright/test'

import { MAP_HOME, buildTrafficMessage } from '../../dev/testing/mapFixtures'
import { loadMapPage } from './loadMapPage'

export { expect }

export const SCREEN_CENTER = { x: 195, y: 422 }

/** Runs in the page. Keeps the text and the icon centres of the last frame on each canvas. */
function recordCanvasCalls() {
  const { prototype } = CanvasRenderingContext2D
  const { clearRect, drawImage, fillText } = prototype
  prototype.clearRect = function (...parameters) {
    this.canvas.frame = { index: (this.canvas.frame?.index ?? 0) + 1, texts: [], icons: [] }
    clearRect.apply(this, parameters)
  }
  prototype.fillText = function (text, x, y) {
    this.canvas.frame.texts.push(text)
    fillText.call(this, text, x, y)
  }
  prototype.drawImage = function (...parameters) {
    const [x, y, width, height] = parameters.slice(-4)
    this.canvas.frame.icons.push({ x: x + width / 2, y: y + height / 2 })
    drawImage.apply(this, parameters)
  }
}

/** Runs in the page. Counts the pixels of the `#RRGGBB` value `color` on the selected canvases. */
function countCanvasPixels(canvases, color) {
  const expectedRgb = parseInt(color.slice(1), 16)
  let pixelCount = 0
  for (const canvas of canvases) {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
    for (let index = 0; index < data.length; index += 4) {
      const rgb = (data[index] << 16) | (data[index + 1] << 8) | data[index + 2]
      if (rgb === expectedRgb && data[index + 3] === 255) pixelCount++
    }
  }
  return pixelCount
}

/** `openMap({ os, directory, aircraft, options })` loads the page around `MAP_HOME`. */
export const test = baseTest.extend({
  viewport: { width: 2 * SCREEN_CENTER.x, height: 2 * SCREEN_CENTER.y },
  deviceScaleFactor: 2,
  hasTouch: true,

  async openMap({ page }, runTest) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    await page.addInitScript(recordCanvasCalls)
    const getFrame = (id) => page.locator(id).evaluate((canvas) => canvas.frame)

    await runTest(async ({ aircraft = [], options, ...loadOptions } = {}) => {
      const mapPage = await loadMapPage(page, loadOptions)
      const setOptions = (changes) =>
        mapPage.sendOptions({ home: MAP_HOME, ...options, ...changes })
      await mapPage.sendMessage(buildTrafficMessage(aircraft))
      await setOptions()
      return {
        ...mapPage,
        setOptions,
        getFrameIndex: async () => (await getFrame('#foreground')).index,
        getIcons: async () => (await getFrame('#foreground')).icons,
        getTexts: async (id = '#foreground') => (await getFrame(id)).texts,
        countPixels: (selector, color) =>
          page.locator(selector).evaluateAll(countCanvasPixels, color)
      }
    })
    expect(errors).toEqual([])
  }
})

/** Matches a screen position to within 5 pixels. */
export function matchNearPosition({ x, y }) {
  return { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) }
}
