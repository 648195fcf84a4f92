function waitForDelay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/** Tracks pending requests and queries, so that a test advances the clock only between polls. */
export function createActivityTracker() {
  const pendingPromises = new Set()

  async function waitForPendingPromises() {
    do {
      await Promise.allSettled(pendingPromises)
      await waitForDelay(0)
    } while (pendingPromises.size > 0)
  }

  return {
    /** Returns `asyncFunction` with its calls tracked. */
    trackCalls(asyncFunction) {
      return (...parameters) => {
        const promise = asyncFunction(...parameters)
        pendingPromises.add(promise)
        return promise.finally(() => pendingPromises.delete(promise))
      }
    },

    waitUntilIdle: (timeoutMs) => Promise.race([waitForPendingPromises(), waitForDelay(timeoutMs)])
  }
}
