export * from './conditionSelectors'
export * from './selectors'
export * from './trafficReducer'
