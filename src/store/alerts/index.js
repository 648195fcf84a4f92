export * from './selectors'
export * from './alertsSlice'
