import { createSlice } from '@reduxjs/toolkit'

import { MINUTE_MS } from '../../tools/time'
import { publishReceiverStatuses } from '../traffic/trafficReducer'
import { upsertById } from '../upsertById'

/** Each change is written to storage, so a connected receiver's time changes once a minute. */
function recordLastMessageTimes(state, { payload: statuses }) {
  for (const { id } of state.list) {
    const { status, lastMessageAt = null } = statuses[id] ?? {}
    const isRecent = Math.abs(lastMessageAt - state.lastMessageTimes[id]) < MINUTE_MS
    if (lastMessageAt === null || (status === 'connected' && isRecent)) continue
    state.lastMessageTimes[id] = lastMessageAt
  }
}

const slice = createSlice({
  name: 'receivers',
  initialState: { list: [], lastMessageTimes: {} },
  reducers: {
    saveReceiver(state, { payload: receiver }) {
      upsertById(state.list, receiver)
    },
    deleteReceiver(state, { payload: receiverId }) {
      state.list = state.list.filter(({ id }) => id !== receiverId)
      delete state.lastMessageTimes[receiverId]
    }
  },
  extraReducers: (builder) => builder.addCase(publishReceiverStatuses, recordLastMessageTimes)
})

export const { saveReceiver, deleteReceiver } = slice.actions
export const receiversReducer = slice.reducer
