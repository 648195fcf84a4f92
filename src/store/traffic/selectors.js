import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { selectActiveReceivers } from '../receivers'

// The default memoiser keeps a result for every argument that is alive; one result is enough here.
const createSnapshotSelector = (inputSelectors, combine) =>
  createSelector(inputSelectors, combine, { memoize: lruMemoize, argsMemoize: lruMemoize })

export const selectAllAircraft = (state) => state.traffic.aircraft
export const selectReceiverStatuses = (state) => state.traffic.receiverStatuses
export const selectSelectedHex = (state) => state.traffic.selectedHex
export const selectIsFullScreen = (state) => state.traffic.isFullScreen

/** The receiver that the live screens are filtered by. `null` means all, also once it is deleted. */
export function selectFilterReceiver(state) {
  const { receiverFilterId } = state.traffic
  return selectActiveReceivers(state).find(({ id }) => id === receiverFilterId) ?? null
}

export const selectFilteredReceivers = createSnapshotSelector(
  [selectActiveReceivers, selectFilterReceiver],
  (receivers, filterReceiver) => (filterReceiver ? [filterReceiver] : receivers)
)

export const selectFilteredAircraft = createSnapshotSelector(
  [selectAllAircraft, selectFilterReceiver],
  (aircraftList, receiver) =>
    receiver ? aircraftList.filter(({ heardBy }) => heardBy.includes(receiver.id)) : aircraftList
)

export const selectAircraftCount = (state) => selectFilteredAircraft(state).length

export const selectPositionedCount = createSnapshotSelector(
  [selectFilteredAircraft],
  (aircraftList) => aircraftList.filter(({ lat }) => lat !== null).length
)

export const selectSelectedAircraft = createSnapshotSelector(
  [selectAllAircraft, selectSelectedHex],
  (aircraftList, selectedHex) =>
    (selectedHex && aircraftList.find(({ hex }) => hex === selectedHex)) ?? null
)
