export * from './backupSettings'
export * from './createStore'
