export const ACTIVITY_SAMPLE_COUNT = 16

/** Keeps the message rate, per second, of a receiver's most recent polls. */
export function createActivityMeter() {
  let samples = []
  let missedPollCount = 0

  function addSample(rate) {
    samples = [...samples, rate].slice(-ACTIVITY_SAMPLE_COUNT)
  }

  return {
    getSamples: () => samples,

    /** `previousDocument` is null for the first document of a receiver. */
    recordDocument({ now, messageCount, reports }, previousDocument) {
      missedPollCount = 0
      if (messageCount === null) {
        // Without a counter, each reported aircraft stands for one message.
        addSample(reports.length)
      } else if (previousDocument && now > previousDocument.now) {
        // The counter restarts from 0 with the decoder.
        const newMessageCount = Math.max(0, messageCount - previousDocument.messageCount)
        addSample(newMessageCount / (now - previousDocument.now))
      }
    },

    /** A healthy decoder occasionally repeats one document, so a single miss adds no sample. */
    recordMissedPoll() {
      missedPollCount += 1
      if (missedPollCount > 1) addSample(0)
    }
  }
}
