import { DAY_MS, SECOND_MS } from '../../tools/time'

// A flight id is the epoch second of `firstSeenAt` followed by six digits of a persistent sequence
// number. Ids therefore sort by time, and a time range is an id range.
const IDS_PER_SECOND = 1_000_000
export const IDS_PER_DAY = getFirstFlightId(DAY_MS)

/** The lowest id of the second that contains `timeMs`. */
export function getFirstFlightId(timeMs) {
  return Math.floor(timeMs / SECOND_MS) * IDS_PER_SECOND
}

export function buildFlightId(firstSeenAt, sequenceNumber) {
  return getFirstFlightId(firstSeenAt) + (sequenceNumber % IDS_PER_SECOND)
}
