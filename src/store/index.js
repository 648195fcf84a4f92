export * from './createStore'
