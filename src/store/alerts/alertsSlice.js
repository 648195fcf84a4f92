import { createSlice } from '@reduxjs/toolkit'

import { upsertById } from '../upsertById'

const slice = createSlice({
  name: 'alerts',
  initialState: { rules: [], mutedHexes: [] },
  reducers: {
    saveAlertRule(state, { payload: rule }) {
      upsertById(state.rules, rule)
    },
    deleteAlertRule(state, { payload: ruleId }) {
      state.rules = state.rules.filter(({ id }) => id !== ruleId)
    }
  }
})

export const { saveAlertRule, deleteAlertRule } = slice.actions
export const alertsReducer = slice.reducer
