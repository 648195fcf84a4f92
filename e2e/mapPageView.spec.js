import { MAP_HOME, buildTrafficMessage } from '../dev/testing/mapFixtures'
import { APP_MESSAGE, encodeMessage } from '../src/mapPage/messages'
import { SCREEN_CENTER, expect, matchNearPosition, test } from './support/mapPageFixtures'

const SHEET_INSETS = { top: 100, right: 0, bottom: 444, left: 0 }
// At this zoom, a pixel is 0.001373° of longitude.
const PICKER_OPTIONS = { initialCenter: { ...MAP_HOME, zoom: 10 } }
// 40 pixels from Home at that zoom.
const EAST_OF_HOME = { lon: MAP_HOME.lon + 0.05492 }

async function pinchMap(page, startRadiusPx, endRadiusPx) {
  const session = await page.context().newCDPSession(page)
  const dispatchTouch = (type, offsetsY) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsetsY.map((offset, id) => ({
        id,
        x: SCREEN_CENTER.x,
        y: SCREEN_CENTER.y + offset
      }))
    })
  await dispatchTouch('touchStart', [-startRadiusPx, startRadiusPx])
  await dispatchTouch('touchMove', [-endRadiusPx, endRadiusPx])
  await dispatchTouch('touchEnd', [])
}

async function dragMap(page, offsetX) {
  await page.mouse.move(SCREEN_CENTER.x, 200)
  await page.mouse.down()
  await page.mouse.move(SCREEN_CENTER.x + offsetX, 200, { steps: 4 })
  await page.mouse.up()
}

test.describe('a tap', () => {
  for (const [offsetPx, hex] of [
    [22, 'a1b2c3'],
    [27, null]
  ]) {
    test(`${offsetPx} dp from an aircraft selects ${hex}`, async ({ page, openMap }) => {
      const map = await openMap({ aircraft: [{}] })
      await page.touchscreen.tap(SCREEN_CENTER.x, SCREEN_CENTER.y + offsetPx)
      await expect.poll(() => map.messages.at(-1)).toEqual({ type: 'tap', hex })
    })
  }

  test('near two aircraft selects the nearer', async ({ page, openMap }) => {
    const aircraft = [{ hex: '000001' }, { hex: '000002', lon: MAP_HOME.lon + 0.0275 }]
    const map = await openMap({ aircraft, options: PICKER_OPTIONS })
    await page.touchscreen.tap(SCREEN_CENTER.x + 7, SCREEN_CENTER.y)
    await expect.poll(() => map.messages.at(-1)).toEqual({ type: 'tap', hex: '000001' })
  })
})

test('centres Home in the area inside the insets', async ({ openMap }) => {
  const map = await openMap({ aircraft: [{}], options: { insets: SHEET_INSETS } })
  expect(await map.getIcons()).toEqual([matchNearPosition({ x: 195, y: 250 })])
})

test('fits the first traffic when there is no Home', async ({ openMap }) => {
  const map = await openMap({ options: { home: null } })
  await map.sendMessage(buildTrafficMessage([{ lat: -33.9, lon: 151.2 }]))
  await expect.poll(map.getIcons).toEqual([matchNearPosition(SCREEN_CENTER)])
})

test('moves a selected aircraft out from under the sheet', async ({ openMap }) => {
  const map = await openMap({ aircraft: [{ lat: 33.7 }] })
  await map.setOptions({ selectedHex: 'a1b2c3', insets: SHEET_INSETS })
  await expect.poll(map.getIcons).toEqual([matchNearPosition({ x: 195, y: 250 })])
})

test('draws both sides of the antimeridian', async ({ page, openMap }) => {
  const options = { home: null, initialCenter: { lat: -16.8, lon: 180, zoom: 8 } }
  const aircraft = [
    { hex: '000001', lat: -16.8, lon: 179.5 },
    { hex: '000002', lat: -16.8, lon: -179.5 }
  ]
  const map = await openMap({ aircraft, options })
  expect(await map.getIcons()).toEqual([
    matchNearPosition({ x: 104, y: 422 }),
    matchNearPosition({ x: 286, y: 422 })
  ])
  await expect(page.locator('#map canvas').first()).toBeAttached()
})

test('keeps its centre when the screen rotates', async ({ page, openMap }) => {
  const map = await openMap({ aircraft: [{ lat: 34.5 }] })
  await map.sendMessage(encodeMessage(APP_MESSAGE.moveTo, { lat: 34.5, lon: MAP_HOME.lon }))
  await expect.poll(map.getIcons).toEqual([matchNearPosition(SCREEN_CENTER)])
  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(map.getIcons).toEqual([matchNearPosition({ x: 422, y: 195 })])
})

test('draws again after a double-tap zoom', async ({ page, openMap }) => {
  const map = await openMap({ aircraft: [EAST_OF_HOME], options: PICKER_OPTIONS })
  await page.mouse.dblclick(SCREEN_CENTER.x, SCREEN_CENTER.y)
  await expect.poll(map.getIcons).toEqual([matchNearPosition({ x: 275, y: 422 })])
})

test('draws at the new zoom after a pinch', async ({ page, openMap }) => {
  const map = await openMap({ aircraft: [EAST_OF_HOME], options: PICKER_OPTIONS })
  await pinchMap(page, 40, 120)
  await expect.poll(map.getIcons).toEqual([matchNearPosition({ x: 315, y: 422 })])
})

test.describe('with reduced motion', () => {
  test.use({ reducedMotion: 'reduce' })

  test('reports the centre after a drag', async ({ page, openMap }) => {
    const map = await openMap({ options: PICKER_OPTIONS })
    await dragMap(page, 100)
    await expect
      .poll(() => map.messages.slice(1))
      .toEqual([{ type: 'move', lat: expect.closeTo(34), lon: expect.closeTo(-118.437), zoom: 10 }])
  })

  test('returns to Home at once on recenter', async ({ page, openMap }) => {
    const map = await openMap({ aircraft: [{}] })
    await dragMap(page, 100)
    await map.sendMessage(encodeMessage(APP_MESSAGE.recenter))
    expect(await map.getIcons()).toEqual([matchNearPosition(SCREEN_CENTER)])
  })

  test('stops following the selection after a drag', async ({ page, openMap }) => {
    const map = await openMap({ aircraft: [{}], options: { selectedHex: 'a1b2c3' } })
    await dragMap(page, 180)
    await map.sendMessage(buildTrafficMessage([{}]))
    expect(await map.getIcons()).toEqual([matchNearPosition({ x: 375, y: 422 })])
  })
})
