export * from './selectors'
export * from './trafficReducer'
