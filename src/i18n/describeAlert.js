import { getAircraftName, joinParts } from './createFormatters'

/** Why `alert` fired, such as `Emergency squawk 7700`. */
export function describeAlertReason(alert, { t, formatters }) {
  const { ruleKind, approach } = alert
  return t(`alerts.kinds.${ruleKind}.reason`, {
    airframe: alert.registration ?? alert.hex.toUpperCase(),
    typeCode: alert.typeCode,
    squawk: alert.squawk,
    duration: approach && formatters.formatDuration(approach.at - alert.at)
  })
}

/**
 * What, where and how high, such as `RCH418 · C-17 · 4.2 nm NW · 3,200 ft`. Omits unknown parts.
 */
export function describeAlertAircraft(alert, { t, formatters, reference }) {
  const { typeCode, altFt, isOnGround } = alert
  const altitude = altFt !== null && formatters.formatWithUnit('altitude', altFt)
  return joinParts(
    getAircraftName(alert),
    reference.getTypeShortName(typeCode) ?? typeCode,
    formatters.formatRelativePosition(alert),
    isOnGround ? t('common.ground') : altitude
  )
}
