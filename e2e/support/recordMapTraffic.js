import { APP_MESSAGE, decodeMessage, decodeTraffic } from '../../src/mapPage/messages'

/** Makes every frame keep the messages that it receives. Call it before the app opens. */
export function recordMapTraffic(page) {
  return page.addInitScript(() => {
    window.receivedMessages = []
    window.addEventListener('message', ({ data }) => window.receivedMessages.push(data))
  })
}

/** The aircraft in the last traffic message that the live map received. */
export async function listMapAircraft(page) {
  const texts = await page
    .frameLocator('iframe')
    .locator('body')
    .evaluate(() => window.receivedMessages)
  const message = texts
    .map((text) => decodeMessage(text, APP_MESSAGE))
    .findLast((decoded) => decoded?.type === APP_MESSAGE.traffic)
  return message ? decodeTraffic(message).reports : []
}
