import { DEMO_HOME } from '../../demo'

export const selectSettings = (state) => state.settings
export const selectUnits = (state) => state.settings.units
export const selectIsDemo = (state) => state.settings.demo
export const selectStoredHome = (state) => state.settings.home

/**
 * The Home that distances are measured from: in demo mode a sample location replaces a missing one.
 */
export const selectHome = ({ settings }) => settings.home ?? (settings.demo ? DEMO_HOME : null)
