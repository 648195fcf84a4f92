import { configureStore } from '@reduxjs/toolkit'

import { buildPolledReceiver } from '../../../dev/testing/createPollerHarness'
import {
  publishAircraft,
  publishReceiverStatuses,
  selectFilteredAircraft,
  selectSelectedAircraft,
  setReceiverFilter,
  setSelectedHex,
  trafficReducer
} from '.'

const CONNECTED = { status: 'connected', failureCount: 0 }
const OFFLINE = { status: 'offline', failureCount: 3 }
const ROOF_AIRCRAFT = { hex: '4840d6', heardBy: ['roof'], state: 'active' }
const SHED_AIRCRAFT = { hex: '485f82', heardBy: ['shed'], state: 'active' }

/** A store filtered by `roof`, which is offline and whose aircraft has expired since. */
function createStoreWithOfflineReceiver() {
  const store = configureStore({
    reducer: {
      traffic: trafficReducer,
      receivers: () => ({ list: [buildPolledReceiver(), buildPolledReceiver({ id: 'shed' })] }),
      settings: () => ({ demo: false }),
      status: () => ({ hasLocalNetwork: true })
    }
  })
  store.dispatch(setReceiverFilter('roof'))
  store.dispatch(publishAircraft([ROOF_AIRCRAFT, SHED_AIRCRAFT]))
  store.dispatch(publishReceiverStatuses({ roof: OFFLINE, shed: CONNECTED }))
  store.dispatch(publishAircraft([SHED_AIRCRAFT]))
  store.dispatch(publishReceiverStatuses({ roof: OFFLINE, shed: CONNECTED }))
  return store
}

describe('the last known aircraft of one offline receiver', () => {
  it('stay in its filter, stale', () => {
    const store = createStoreWithOfflineReceiver()
    expect(selectFilteredAircraft(store.getState())).toMatchObject([
      { hex: '4840d6', state: 'stale' }
    ])
  })

  it('can be selected', () => {
    const store = createStoreWithOfflineReceiver()
    store.dispatch(setSelectedHex('4840d6'))
    expect(selectSelectedAircraft(store.getState())).toMatchObject({ state: 'stale' })
  })

  it('are not listed without the filter', () => {
    const store = createStoreWithOfflineReceiver()
    store.dispatch(setReceiverFilter(null))
    expect(selectFilteredAircraft(store.getState())).toEqual([SHED_AIRCRAFT])
  })

  it('are removed when it connects again', () => {
    const store = createStoreWithOfflineReceiver()
    store.dispatch(publishReceiverStatuses({ roof: CONNECTED, shed: CONNECTED }))
    expect(selectFilteredAircraft(store.getState())).toEqual([])
  })
})
