import { APP_MESSAGE, decodeMessage, decodeTraffic } from '../../src/mapPage/messages'

/** Makes every frame keep the messages that it receives. Call it before the app opens. */
export function recordMapTraffic(page) {
  return page.addInitScript(() => {
    window.receivedMessages = []
    window.addEventListener('message', ({ data }) => window.receivedMessages.push(data))
  })
}

/** The last message of `type` that the map of the topmost screen received, if any. */
export async function findLastMapMessage(page, type) {
  const texts = await page
    .locator('iframe')
    .last()
    .contentFrame()
    .locator('body')
    .evaluate(() => window.receivedMessages)
  return texts
    .map((text) => decodeMessage(text, APP_MESSAGE))
    .findLast((decoded) => decoded?.type === type)
}

/** The aircraft in the last traffic message that the map received. */
export async function listMapAircraft(page) {
  const message = await findLastMapMessage(page, APP_MESSAGE.traffic)
  return message ? decodeTraffic(message).reports : []
}
