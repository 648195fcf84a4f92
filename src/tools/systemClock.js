/** The `clock` member of the platform object, on the JavaScript runtime's own time and timers. */
export const systemClock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId)
}
