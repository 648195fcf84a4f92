export * from './selectors'
export * from './settingsSlice'
