import { cpSync } from 'node:fs'
import { basename } from 'node:path'

import { MAP_HOME, MAP_NOW_MS, buildTrafficMessage } from '../dev/testing/mapFixtures'
import { MAP_PAGE_DIRECTORY } from '../scripts/buildMapPage'
import { APP_MESSAGE, encodeMessage, encodeTrackMessage } from '../src/mapPage/messages'
import { ALTITUDE_BANDS, COLORS, MAP_COLORS } from '../src/styles/tokens'
import { expect, test } from './support/mapPageFixtures'

const NORTH_OF_HOME = { lat: 34.2 }
const CLOSE_VIEW = { initialCenter: { ...MAP_HOME, zoom: 12 } }

for (const os of ['android', 'ios']) {
  test(`draws traffic and the basemap from file:// with the ${os} channel`, async ({
    page,
    openMap
  }) => {
    const consoleMessages = []
    page.on('console', (message) => consoleMessages.push(message.text()))
    const map = await openMap({ os, aircraft: [NORTH_OF_HOME] })

    await expect
      .poll(map.getTexts)
      .toEqual(expect.arrayContaining(['SWA1234', '9,425', '25 nm', '50 nm', 'LAX']))
    expect(await map.countPixels('#map canvas', MAP_COLORS.land)).toBeGreaterThan(100000)
    await expect(page.getByText('© OpenStreetMap contributors · GeoNames')).toBeVisible()
    expect(consoleMessages).toEqual([])
  })
}

test('refuses network requests by its Content Security Policy', async ({ page, openMap }) => {
  await openMap()
  const directive = await page.evaluate(() => {
    fetch('http://127.0.0.1/').catch(() => {})
    return new Promise((resolve) => {
      document.addEventListener('securitypolicyviolation', (event) =>
        resolve(event.effectiveDirective)
      )
    })
  })
  expect(directive).toBe('connect-src')
})

test('draws aircraft and rings on plain dark when the tiles are missing', async ({
  page,
  openMap
}, testInfo) => {
  const directory = testInfo.outputPath('map')
  cpSync(MAP_PAGE_DIRECTORY, directory, {
    recursive: true,
    filter: (path) => basename(path) !== 'tiles'
  })
  const map = await openMap({ directory, aircraft: [NORTH_OF_HOME] })

  await expect(page.locator('.leaflet-tile-loaded').first()).toBeAttached()
  expect(await map.getTexts()).toEqual(['25 nm', '50 nm', 'SWA1234', '9,425'])
  await expect(page.locator('#map')).toHaveCSS('background-color', 'rgb(7, 13, 22)')
})

test('draws markup in a callsign as text', async ({ openMap }) => {
  const callsign = "</script>');<b>"
  const map = await openMap({ aircraft: [{ ...NORTH_OF_HOME, callsign }] })
  expect(await map.getTexts()).toContain(callsign)
})

test('labels rings and altitudes in metric units', async ({ openMap }) => {
  const map = await openMap({ aircraft: [NORTH_OF_HOME], options: { units: 'metric' } })
  expect(await map.getTexts()).toEqual(expect.arrayContaining(['46 km', '93 km', '2,873']))
})

for (const [name, overrides, color] of [
  ['an aircraft at 9,425 ft', {}, ALTITUDE_BANDS[2].color],
  ['an emergency', { isEmergency: true, squawk: '7700' }, COLORS.danger],
  ['a military aircraft', { military: true }, COLORS.military],
  ['a stale aircraft', { state: 'stale' }, COLORS.stale]
]) {
  test(`draws ${name} in ${color}`, async ({ openMap }) => {
    const map = await openMap({ aircraft: [{ ...NORTH_OF_HOME, ...overrides }] })
    expect(await map.countPixels('#foreground', color)).toBeGreaterThan(30)
  })
}

test('draws a track in the colour of each altitude band', async ({ openMap }) => {
  const map = await openMap()
  const points = [1000, 1500, 25000].map((altFt, index) => ({
    ...MAP_HOME,
    lon: MAP_HOME.lon + index / 10,
    altFt,
    t: MAP_NOW_MS + index * 30000
  }))
  await map.sendMessage(encodeTrackMessage(points))
  for (const { color } of [ALTITUDE_BANDS[0], ALTITUDE_BANDS[4]]) {
    await expect.poll(() => map.countPixels('#background', color)).toBeGreaterThan(500)
  }
})

test('draws the compass letters on the full-screen display', async ({ openMap }) => {
  const map = await openMap({ options: { showsCompass: true } })
  expect(await map.getTexts('#background')).toEqual(['N', 'E', 'S', 'W'])
})

test('moves an aircraft between messages', async ({ openMap }) => {
  const map = await openMap({ options: CLOSE_VIEW })
  await map.sendMessage(buildTrafficMessage([{ gsKt: 450 }]))
  const [start] = await map.getIcons()
  await expect.poll(async () => (await map.getIcons())[0].x).toBeGreaterThan(start.x + 5)
})

test('draws nothing while paused', async ({ openMap }) => {
  const map = await openMap({ aircraft: [{ gsKt: 450 }], options: CLOSE_VIEW })
  await map.sendMessage(encodeMessage(APP_MESSAGE.pause))
  const frameIndex = await map.getFrameIndex()
  await map.sendMessage(buildTrafficMessage([NORTH_OF_HOME]))
  expect(await map.getFrameIndex()).toBe(frameIndex)
})
