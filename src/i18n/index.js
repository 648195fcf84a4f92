export {
  createFormatters,
  getAircraftName,
  joinMeasurement,
  joinParts,
  MISSING_VALUE
} from './createFormatters'
export { createI18n } from './createI18n'
export { describeAlertAircraft, describeAlertReason } from './describeAlert'
export { describeAlertRule, getRuleValueName } from './describeAlertRule'
export { FormattersProvider, useFormatters } from './FormattersProvider'
export { formatReceiverFailure } from './formatReceiverFailure'
