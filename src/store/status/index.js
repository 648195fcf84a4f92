export * from './selectors'
export * from './statusSlice'
