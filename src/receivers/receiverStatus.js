import { SECOND_MS } from '../tools/time'

export const OFFLINE_FAILURE_COUNT = 3

const MINIMUM_STALE_TIMEOUT_SEC = 10
const STALE_MARGIN_SEC = 5
const RETRY_DELAYS_SEC = [5, 10, 30, 60]

/** The time without new data after which a receiver polled every `pollSec` seconds is stale. */
export function getStaleTimeoutMs(pollSec) {
  return Math.max(MINIMUM_STALE_TIMEOUT_SEC, pollSec + STALE_MARGIN_SEC) * SECOND_MS
}

/** The delay before retry number `retryIndex`, counted from 0, of an offline receiver. */
export function getRetryDelayMs(retryIndex) {
  return RETRY_DELAYS_SEC[Math.min(retryIndex, RETRY_DELAYS_SEC.length - 1)] * SECOND_MS
}

/**
 * Whether no enabled receiver among `receivers` can be reached: all are offline, or all fail while
 * the device has no local network. A successful poll, such as one over a VPN, always rules it out.
 */
export function isReceiverUnreachable({ receivers, statuses, hasLocalNetwork }) {
  const enabledReceivers = receivers.filter((receiver) => receiver.enabled)
  const requiredFailureCount = hasLocalNetwork ? OFFLINE_FAILURE_COUNT : 1
  return (
    enabledReceivers.length > 0 &&
    enabledReceivers.every(({ id }) => statuses[id]?.failureCount >= requiredFailureCount)
  )
}
