export { ACTIVITY_SAMPLE_COUNT } from './createActivityMeter'
export { findReceiverOfFeed } from './createFeedList'
export { createPoller } from './createPoller'
export { discoverReceivers } from './discoverReceivers'
export { DEFAULT_PATH, formatHostAndPort, getDocumentUrl } from './endpoints'
export { fetchAircraftDocument } from './fetchAircraftDocument'
export { fetchReceiverInfo } from './fetchReceiverInfo'
export { isRepeatedDocument, parseAircraftDocument } from './parseAircraftDocument'
export { MAX_PORT, MIN_PORT, parseReceiverAddress } from './parseReceiverAddress'
export { findAlternativeEndpoint, isPortClosed } from './probeHost'
export { isReceiverUnreachable } from './receiverStatus'
export {
  getNameLength,
  MAX_NAME_LENGTH,
  MAX_POLL_SEC,
  MIN_POLL_SEC,
  RECEIVER_DEFAULTS,
  validateAddress,
  validateReceiver
} from './validateReceiver'
