/** A `clock` that runs in real time, and `advanceClock`, which moves it and its timers ahead. */
export function createAdjustableClock(device) {
  const timers = new Map()
  let lastTimerId = 0

  const getOffsetMs = () => device.getState().clockOffsetMs
  const getMonotonicMs = () => performance.now() + getOffsetMs()

  function scheduleTimer(timerId) {
    const timer = timers.get(timerId)
    clearTimeout(timer.browserTimerId)
    timer.browserTimerId = setTimeout(
      () => {
        timers.delete(timerId)
        timer.callback()
      },
      Math.ceil(timer.dueMs - getMonotonicMs())
    )
  }

  return {
    clock: {
      getNowMs: () => Date.now() + getOffsetMs(),
      getMonotonicMs,

      setTimeout(callback, delayMs = 0) {
        timers.set(++lastTimerId, { callback, dueMs: getMonotonicMs() + delayMs })
        scheduleTimer(lastTimerId)
        return lastTimerId
      },

      clearTimeout(timerId) {
        clearTimeout(timers.get(timerId)?.browserTimerId)
        timers.delete(timerId)
      }
    },

    /** Resolves after the timers that became due have run. */
    advanceClock(durationMs) {
      device.update({ clockOffsetMs: getOffsetMs() + durationMs })
      const timersByDueTime = [...timers].sort(([, a], [, b]) => a.dueMs - b.dueMs)
      timersByDueTime.forEach(([timerId]) => scheduleTimer(timerId))
      return new Promise((resolve) => setTimeout(resolve))
    }
  }
}
