import { createSlice } from '@reduxjs/toolkit'

import { upsertById } from '../upsertById'

const slice = createSlice({
  name: 'receivers',
  initialState: { list: [] },
  reducers: {
    saveReceiver(state, { payload: receiver }) {
      upsertById(state.list, receiver)
    },
    deleteReceiver(state, { payload: receiverId }) {
      state.list = state.list.filter(({ id }) => id !== receiverId)
    }
  }
})

export const { saveReceiver, deleteReceiver } = slice.actions
export const receiversReducer = slice.reducer
