import { SECOND_MS } from '../tools/time'

export const ACTIVITY_SAMPLE_COUNT = 16

/** Keeps the message rate, per second, of a receiver's most recent polls. */
export function createActivityMeter() {
  let samples = []
  let previousReading = null
  let missedPollCount = 0

  function addSample(rate) {
    samples = [...samples, rate].slice(-ACTIVITY_SAMPLE_COUNT)
  }

  return {
    getSamples: () => samples,

    recordDocument({ messageCount, reports }, monotonicMs) {
      if (messageCount === null) {
        // Without a counter, each reported aircraft stands for one message.
        addSample(reports.length)
      } else if (previousReading && monotonicMs > previousReading.monotonicMs) {
        const elapsedSec = (monotonicMs - previousReading.monotonicMs) / SECOND_MS
        // The counter restarts from 0 with the decoder.
        addSample(Math.max(0, messageCount - previousReading.messageCount) / elapsedSec)
      }
      previousReading = messageCount === null ? null : { messageCount, monotonicMs }
      missedPollCount = 0
    },

    /** A healthy decoder occasionally repeats one document, so a single miss adds no sample. */
    recordMissedPoll() {
      missedPollCount += 1
      if (missedPollCount > 1) addSample(0)
    }
  }
}
