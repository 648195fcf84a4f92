import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { isReceiverUnreachable } from '../../receivers'
import { selectActiveReceivers } from '../receivers'
import { selectIsDemo } from '../settings'
import { selectHasLocalNetwork } from '../status'

// The default memoiser keeps a result for every argument that is alive; one result is enough here.
export const createSnapshotSelector = (inputSelectors, combine) =>
  createSelector(inputSelectors, combine, { memoize: lruMemoize, argsMemoize: lruMemoize })

export const selectAllAircraft = (state) => state.traffic.aircraft
export const selectReceiverStatuses = (state) => state.traffic.receiverStatuses
export const selectSelectedHex = (state) => state.traffic.selectedHex
export const selectIsFullScreen = (state) => state.traffic.isFullScreen

/**
 * The receiver that the live screens are filtered by. `null` means all, also once it is deleted.
 */
export function selectFilterReceiver(state) {
  const { receiverFilterId } = state.traffic
  return selectActiveReceivers(state).find(({ id }) => id === receiverFilterId) ?? null
}

export const selectFilteredReceivers = createSnapshotSelector(
  [selectActiveReceivers, selectFilterReceiver],
  (receivers, filterReceiver) => (filterReceiver ? [filterReceiver] : receivers)
)

export function selectIsUnreachable(state) {
  return (
    !selectIsDemo(state) &&
    isReceiverUnreachable({
      receivers: selectFilteredReceivers(state),
      statuses: selectReceiverStatuses(state),
      hasLocalNetwork: selectHasLocalNetwork(state)
    })
  )
}

const selectHeardAircraft = createSnapshotSelector(
  [selectAllAircraft, selectFilterReceiver],
  (aircraftList, receiver) =>
    receiver ? aircraftList.filter(({ heardBy }) => heardBy.includes(receiver.id)) : aircraftList
)

/**
 * The aircraft that an offline filter receiver heard last. The tracker expires them after 180 s.
 */
function selectLastKnownAircraft(state) {
  const receiver = selectFilterReceiver(state)
  return receiver && state.traffic.lastKnownAircraftByReceiverId[receiver.id]
}

/**
 * The aircraft of the receiver filter. While its receivers are unreachable, all of them are stale.
 */
export const selectFilteredAircraft = createSnapshotSelector(
  [selectHeardAircraft, selectLastKnownAircraft, selectIsUnreachable],
  (aircraftList, lastKnownAircraft, isUnreachable) =>
    isUnreachable ? (lastKnownAircraft ?? aircraftList).map(markAsStale) : aircraftList
)

export function markAsStale(aircraft) {
  return { ...aircraft, state: 'stale', approach: null }
}

export const selectAircraftCount = (state) => selectFilteredAircraft(state).length

export const selectPositionedCount = createSnapshotSelector(
  [selectFilteredAircraft],
  (aircraftList) => aircraftList.filter(({ lat }) => lat !== null).length
)

/** The selected aircraft: live if any receiver hears it, otherwise the filter's last known one. */
export const selectSelectedAircraft = createSnapshotSelector(
  [selectAllAircraft, selectFilteredAircraft, selectSelectedHex],
  (allAircraft, filteredAircraft, selectedHex) => {
    if (selectedHex === null) return null
    const isSelected = ({ hex }) => hex === selectedHex
    return allAircraft.find(isSelected) ?? filteredAircraft.find(isSelected) ?? null
  }
)
