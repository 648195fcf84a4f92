import { createPoller } from '../receivers'
import { createTrafficProcessor } from './createTrafficProcessor'

/**
 * Polls the receivers and feeds their documents to a traffic processor. With a null `logbook` it
 * shows live traffic and fires alerts without logging. Call `configure` before the first `start`.
 */
export function createPipeline({ fetch, onReceiverStatuses, ...processorOptions }) {
  const processor = createTrafficProcessor(processorOptions)
  const poller = createPoller({
    fetch,
    clock: processorOptions.clock,
    onDocument: processor.processDocument,
    onStatuses(statuses) {
      processor.setReceiverStatuses(statuses)
      onReceiverStatuses(statuses)
    }
  })
  let isRunning = false

  return {
    configure({ receivers, ...trackingConfig }) {
      processor.configure(trackingConfig)
      poller.setReceivers(receivers)
    },

    /** Resumes the open flights, then starts polling. Call it on launch and on each return. */
    async start() {
      isRunning = true
      await processor.start()
      if (isRunning) poller.start()
    },

    /** Stops polling and resolves after the final write. No callback is called after that. */
    stop() {
      isRunning = false
      poller.stop()
      return processor.stop()
    },

    retry: poller.retry,
    getTrails: processor.getTrails,
    listRecentPasses: processor.listRecentPasses,
    deleteFlight: processor.deleteFlight
  }
}
