import { SECOND_MS } from '../tools/time'

const MIN_STEP_MS = 2 * SECOND_MS

/**
 * Returns a function that yields how far the time of day has moved against the monotonic clock
 * since its previous call, or 0 for a difference small enough to be drift.
 */
export function createClockStepDetector(clock) {
  const getOffsetMs = () => Math.round(clock.getNowMs() - clock.getMonotonicMs())
  let offsetMs = getOffsetMs()

  return function detectClockStepMs() {
    const stepMs = getOffsetMs() - offsetMs
    offsetMs += stepMs
    return Math.abs(stepMs) < MIN_STEP_MS ? 0 : stepMs
  }
}
