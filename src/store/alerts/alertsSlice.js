import { createSlice } from '@reduxjs/toolkit'

import { upsertById } from '../upsertById'

const slice = createSlice({
  name: 'alerts',
  initialState: { rules: [], mutedHexes: [] },
  reducers: {
    upsertAlertRule(state, { payload: rule }) {
      upsertById(state.rules, rule)
    },
    deleteAlertRule(state, { payload: ruleId }) {
      state.rules = state.rules.filter(({ id }) => id !== ruleId)
    },
    /** Sets `lastFiredAt` of the rule of each alert in the payload. */
    recordFiredAlerts(state, { payload: alerts }) {
      const firedTimes = new Map(alerts.map(({ ruleId, at }) => [ruleId, at]))
      state.rules.forEach((rule) => {
        rule.lastFiredAt = firedTimes.get(rule.id) ?? rule.lastFiredAt
      })
    },
    setAirframeMuted(state, { payload: { hex, isMuted } }) {
      state.mutedHexes = state.mutedHexes.filter((mutedHex) => mutedHex !== hex)
      if (isMuted) state.mutedHexes.push(hex)
    }
  }
})

export const { upsertAlertRule, deleteAlertRule, recordFiredAlerts, setAirframeMuted } =
  slice.actions
export const alertsReducer = slice.reducer
