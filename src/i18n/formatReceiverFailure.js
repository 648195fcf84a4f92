import { SECOND_MS } from '../tools/time'

const HTTP_NOT_FOUND = 404
const BYTES_PER_MEGABYTE = 1_000_000

/** Formats the failure of a poll or a test, without a full stop. */
export function formatReceiverFailure(t, failure) {
  const key = failure.statusCode === HTTP_NOT_FOUND ? 'notFound' : failure.kind
  return t(`receivers.failure.${key}`, {
    ...failure,
    timeoutSec: failure.timeoutMs / SECOND_MS,
    limitMegabytes: failure.limitBytes / BYTES_PER_MEGABYTE
  })
}
