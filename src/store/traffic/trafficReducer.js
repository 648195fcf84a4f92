import { createAction } from '@reduxjs/toolkit'

export const publishAircraft = createAction('traffic/publishAircraft')
export const publishReceiverStatuses = createAction('traffic/publishReceiverStatuses')
export const clearTraffic = createAction('traffic/clearTraffic')
export const setReceiverFilter = createAction('traffic/setReceiverFilter')
export const setSelectedHex = createAction('traffic/setSelectedHex')
export const setFullScreen = createAction('traffic/setFullScreen')

const INITIAL_STATE = {
  aircraft: [],
  receiverStatuses: {},
  lastKnownAircraftByReceiverId: {},
  receiverFilterId: null,
  selectedHex: null,
  isFullScreen: false
}

/** For each offline receiver, the aircraft that it heard when it went offline. */
function getLastKnownAircraft({ aircraft, lastKnownAircraftByReceiverId }, statuses) {
  const offlineIds = Object.keys(statuses).filter((id) => statuses[id].status === 'offline')
  return Object.fromEntries(
    offlineIds.map((id) => [
      id,
      lastKnownAircraftByReceiverId[id] ?? aircraft.filter(({ heardBy }) => heardBy.includes(id))
    ])
  )
}

/** `selectedHex`, or null when the receiver with `receiverId` does not hear that aircraft. */
function filterSelection({ aircraft, selectedHex }, receiverId) {
  const isIncluded =
    receiverId === null ||
    aircraft.some(({ hex, heardBy }) => hex === selectedHex && heardBy.includes(receiverId))
  return isIncluded ? selectedHex : null
}

/** A plain reducer, because immer would walk and freeze every aircraft of every snapshot. */
export function trafficReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case publishAircraft.type:
      return { ...state, aircraft: payload }
    case publishReceiverStatuses.type:
      return {
        ...state,
        receiverStatuses: payload,
        lastKnownAircraftByReceiverId: getLastKnownAircraft(state, payload)
      }
    case setReceiverFilter.type:
      return { ...state, receiverFilterId: payload, selectedHex: filterSelection(state, payload) }
    case setSelectedHex.type:
      return { ...state, selectedHex: payload }
    case setFullScreen.type:
      return { ...state, isFullScreen: payload }
    case clearTraffic.type:
      return INITIAL_STATE
    default:
      return state
  }
}
