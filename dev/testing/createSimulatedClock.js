import { setImmediate as flushMicrotasks } from 'node:timers/promises'

/** The time at which a simulated clock starts by default. */
export const START_MS = Date.UTC(2027, 0, 11, 12)

/** A platform `clock` whose time moves only through `advance` and `stepWallClock`. */
export function createSimulatedClock(startMs = START_MS) {
  const timers = new Map()
  let wallClockOffsetMs = startMs
  let monotonicMs = 0
  let lastTimerId = 0

  function findNextTimer(endMs) {
    let nextTimer = null
    for (const timer of timers.values()) {
      if (timer.dueMs <= endMs && (!nextTimer || timer.dueMs < nextTimer.dueMs)) nextTimer = timer
    }
    return nextTimer
  }

  return {
    getNowMs: () => wallClockOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,

    setTimeout(callback, delayMs = 0) {
      const id = ++lastTimerId
      timers.set(id, { id, callback, dueMs: monotonicMs + Math.max(0, delayMs) })
      return id
    },

    clearTimeout(timerId) {
      timers.delete(timerId)
    },

    /** Runs every timer due within `durationMs`, in order, and the promises that each resolves. */
    async advance(durationMs) {
      const endMs = monotonicMs + durationMs
      await flushMicrotasks()
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer.id)
        monotonicMs = timer.dueMs
        timer.callback()
        await flushMicrotasks()
      }
      monotonicMs = endMs
    },

    /** Changes the time of day by `offsetMs` without affecting timers, as a clock change does. */
    stepWallClock(offsetMs) {
      wallClockOffsetMs += offsetMs
    }
  }
}
