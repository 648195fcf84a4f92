import { encodeTrafficMessage } from '../../mapPage/messages'

const MAX_CONTINUOUS_STEP_MS = 30000

/**
 * Calls `sendMessage` with a traffic message now and after each update of `source`, and returns the
 * function that unsubscribes. The first message carries the trails, as does each one after the
 * time of `source` has jumped, because the page can extend its trails only in continuous time.
 */
export function subscribeToTraffic(source, sendMessage) {
  let previousNowMs = -Infinity

  function sendTraffic() {
    const nowMs = source.getNowMs()
    const stepMs = nowMs - previousNowMs
    const isContinuous = stepMs >= 0 && stepMs <= MAX_CONTINUOUS_STEP_MS
    previousNowMs = nowMs
    sendMessage(
      encodeTrafficMessage({
        aircraft: source.getAircraft(),
        nowMs,
        timeScale: source.timeScale,
        trails: isContinuous ? null : source.getTrails()
      })
    )
  }

  sendTraffic()
  return source.subscribe(sendTraffic)
}
