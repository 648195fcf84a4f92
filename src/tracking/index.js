export { ALERT_RULE_KINDS, matchesAlertRule } from './alertRules'
export { getTrails, REMOVAL_TIMEOUT_MS, STALE_TIMEOUT_MS, TRAIL_DURATION_MS } from './contacts'
export { COVERAGE_SECTOR_COUNT, COVERAGE_SECTOR_WIDTH_DEG } from './coverage'
export { FLIGHT_TIMEOUT_MS } from './flights'
export { normalizeIdentifier } from './identity'
export { listLiveAircraft } from './liveAircraft'
export { omitFlight, takeBatches } from './pendingWrites'
export { endPollingPeriod } from './pollingPeriods'
export { findNextOverhead, OVERHEAD_DISTANCE_NM } from './prediction'
export { listRecentPasses } from './recentPasses'
export {
  createSighting,
  DEFAULT_SIGHTING_THRESHOLDS,
  findHistorySightings,
  SIGHTING_KINDS
} from './sightings'
export {
  applyClockStep,
  configureTracker,
  createTracker,
  discardFlight,
  expireTraffic,
  resumeTracker,
  setReceiverOnline,
  setReceiverStatuses
} from './tracker'
export { TRACK_POINT_INTERVAL_MS } from './trackPoints'
export { listMissingLookups, updateTraffic } from './updateTraffic'
