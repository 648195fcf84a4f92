export { createPipeline } from './createPipeline'
export { createTrafficProcessor } from './createTrafficProcessor'
