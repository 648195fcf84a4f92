import { createTrafficProcessor } from '../../src/pipeline'
import { isRepeatedDocument, parseAircraftDocument } from '../../src/receivers'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/time'
import { FLIGHT_TIMEOUT_MS } from '../../src/tracking'

const RECEIVER_ID = 'replay'
const FINAL_SILENCE_MS = FLIGHT_TIMEOUT_MS + MINUTE_MS

/** The difference in `now` if that is from 0 to 1 hour, otherwise 1 s. */
export function getStepMs(previousNow, now) {
  if (previousNow === null || now === null) return SECOND_MS
  const stepMs = Math.round((now - previousNow) * SECOND_MS)
  return stepMs >= 0 && stepMs <= HOUR_MS ? stepMs : SECOND_MS
}

/**
 * Runs document texts through the app's traffic processor on a simulated `clock`, then lets every
 * flight close. Rejects if the logbook cannot be written.
 */
export async function replayDocuments(texts, { clock, reference, logbook, home }) {
  let isLoggingPaused = false
  const processor = createTrafficProcessor({
    clock,
    reference,
    logbook,
    onTraffic() {},
    onAlerts() {},
    onLoggingChange: ({ isPaused }) => (isLoggingPaused = isPaused)
  })
  processor.configure({ home })
  await processor.start()

  let previous = null
  let failedDocumentCount = 0
  for (const [index, text] of texts.entries()) {
    const document = parseAircraftDocument(text)
    if (index > 0) await clock.advance(getStepMs(previous?.now ?? null, document.now ?? null))
    if (document.kind !== 'ok') {
      failedDocumentCount++
      continue
    }
    if (!isRepeatedDocument(previous, document)) {
      await processor.processDocument(RECEIVER_ID, document)
    }
    previous = document
  }

  const liveAircraft = processor.listLiveAircraft()
  await clock.advance(FINAL_SILENCE_MS)
  await processor.stop()
  if (isLoggingPaused) throw new Error('The temporary logbook could not be written')
  return { documentCount: texts.length, failedDocumentCount, liveAircraft }
}
