import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SIGHTING_THRESHOLDS } from '../../tracking'

export const DEFAULT_SETTINGS = {
  home: null,
  units: 'imperial',
  ...DEFAULT_SIGHTING_THRESHOLDS,
  retentionDays: null,
  demo: false,
  disclaimerAccepted: false,
  keepsScreenAwake: false,
  usesSplitLayout: false,
  showsCoverageOutline: false,
  trafficSort: { column: 'distance', isDescending: false }
}

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  }
})

export const { updateSettings } = slice.actions
export const settingsReducer = slice.reducer
