import { findNextOverhead } from '../../tracking'
import {
  createSnapshotSelector,
  selectAircraftCount,
  selectFilteredAircraft,
  selectFilteredReceivers,
  selectIsUnreachable,
  selectPositionedCount,
  selectReceiverStatuses
} from './selectors'

const STATUSES_BEST_FIRST = ['connected', 'stale', 'connecting', 'offline']

export function getReceiverStatus(receiver, statuses) {
  return receiver.enabled ? (statuses[receiver.id]?.status ?? 'connecting') : 'disabled'
}

/** The best status among the receivers of the filter. */
export function selectFilterStatus(state) {
  if (selectIsUnreachable(state)) return 'offline'
  const statuses = selectFilteredReceivers(state).map((receiver) =>
    getReceiverStatus(receiver, selectReceiverStatuses(state))
  )
  return STATUSES_BEST_FIRST.find((status) => statuses.includes(status)) ?? 'disabled'
}

export function selectOfflineReceivers(state) {
  return selectFilteredReceivers(state).filter(
    (receiver) => getReceiverStatus(receiver, selectReceiverStatuses(state)) === 'offline'
  )
}

/** Why the live screens have nothing current to draw, or `null` when they have. */
export function selectTrafficCondition(state) {
  if (selectFilteredReceivers(state).length === 0) return 'noReceiver'
  const status = selectFilterStatus(state)
  if (status === 'offline') return 'unreachable'
  if (status === 'disabled' || status === 'stale') return status
  if (selectAircraftCount(state) === 0) return status === 'connecting' ? 'connecting' : 'noAircraft'
  return selectPositionedCount(state) === 0 ? 'noPositions' : null
}

export const selectNextOverhead = createSnapshotSelector([selectFilteredAircraft], findNextOverhead)
