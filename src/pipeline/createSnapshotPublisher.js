const WINDOW_MS = 500
const MAX_SNAPSHOTS_PER_WINDOW = 2

/**
 * Publishes a list when any of its items has changed, at most twice in 500 ms. Two receivers that
 * answer together are both published at once, and further ones share a later snapshot.
 */
export function createSnapshotPublisher({ clock, getSnapshot, onSnapshot }) {
  const publishTimesMs = Array(MAX_SNAPSHOTS_PER_WINDOW).fill(-Infinity)
  let snapshot = null
  let timerId = null

  function publishNow() {
    timerId = null
    const nextSnapshot = getSnapshot()
    if (snapshot !== null && hasSameItems(snapshot, nextSnapshot)) return
    snapshot = nextSnapshot
    publishTimesMs.shift()
    publishTimesMs.push(clock.getMonotonicMs())
    onSnapshot(snapshot)
  }

  return {
    publish() {
      if (timerId !== null) return
      const delayMs = publishTimesMs[0] + WINDOW_MS - clock.getMonotonicMs()
      if (delayMs > 0) timerId = clock.setTimeout(publishNow, delayMs)
      else publishNow()
    },

    /** Publishes a delayed snapshot at once, leaving no timer. */
    flush() {
      if (timerId === null) return
      clock.clearTimeout(timerId)
      publishNow()
    }
  }
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index])
}
