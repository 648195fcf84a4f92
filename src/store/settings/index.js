export * from './actions/setHomePosition'
export * from './selectors'
export * from './settingsSlice'
