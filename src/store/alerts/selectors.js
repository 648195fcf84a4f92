export const selectAlertRules = (state) => state.alerts.rules
export const selectMutedHexes = (state) => state.alerts.mutedHexes
