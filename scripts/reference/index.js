export { buildReference } from './buildReference'
