import { SECOND_MS } from '../../src/tools/time'

const DEFAULT_STEP_COUNT = 30

/** Splits `durationMs` into at least one step of at most `stepMs`. */
export function splitDuration(
  durationMs,
  stepMs = Math.max(SECOND_MS, Math.ceil(durationMs / DEFAULT_STEP_COUNT))
) {
  const length = Math.max(1, Math.ceil(durationMs / stepMs))
  return Array.from({ length }, (_, index) => Math.min(stepMs, durationMs - index * stepMs))
}
