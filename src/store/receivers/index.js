export * from './selectors'
export * from './receiversSlice'
