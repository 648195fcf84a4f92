export { createPhonePlatform } from './createPhonePlatform'
