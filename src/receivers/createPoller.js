import { createPollLoop } from './createPollLoop'
import { getDocumentUrl } from './endpoints'

const DISABLED_STATUS = { status: 'disabled', aircraftCount: null, activity: [] }

/**
 * Polls every enabled receiver independently of the others.
 *
 * `onDocument(receiverId, document)` is called for new data only, and the receiver's next request
 * waits for its promise. It is never called after `stop`, or for a request that was in flight when
 * its receiver was changed, disabled or removed. `onStatuses` gets the status of every receiver by id.
 */
export function createPoller({ fetch, clock, onDocument, onStatuses }) {
  let entries = new Map()
  let isRunning = false

  function publishStatuses() {
    const statuses = {}
    for (const [id, { receiver, loop }] of entries) {
      statuses[id] = { ...loop.getStatus(), ...(!receiver.enabled && DISABLED_STATUS) }
    }
    onStatuses(statuses)
  }

  function findOrCreateLoop(receiver) {
    const entry = entries.get(receiver.id)
    if (entry && getDocumentUrl(entry.receiver) === getDocumentUrl(receiver)) return entry.loop
    return createPollLoop({
      fetch,
      clock,
      address: receiver,
      onDocument: (document) => onDocument(receiver.id, document),
      onStatusChange: publishStatuses
    })
  }

  function synchronizeLoops() {
    for (const { receiver, loop } of entries.values()) {
      if (isRunning && receiver.enabled) loop.start(receiver.pollSec)
      else loop.stop()
      if (!receiver.enabled) loop.clearFailures()
    }
    publishStatuses()
  }

  return {
    /** A receiver keeps its status and cadence unless its address, interval or switch changed. */
    setReceivers(receivers) {
      const nextEntries = new Map(
        receivers.map((receiver) => [receiver.id, { receiver, loop: findOrCreateLoop(receiver) }])
      )
      for (const [id, { loop }] of entries) {
        if (nextEntries.get(id)?.loop !== loop) loop.stop()
      }
      entries = nextEntries
      synchronizeLoops()
    },

    start() {
      isRunning = true
      synchronizeLoops()
    },

    stop() {
      isRunning = false
      for (const { loop } of entries.values()) loop.stop()
    },

    /** Polls one receiver now, or all of them when `receiverId` is omitted. */
    retry(receiverId = null) {
      for (const [id, { loop }] of entries) {
        if (receiverId === null || receiverId === id) loop.retry()
      }
    }
  }
}
