import { getCompassPoint } from '../tools/geo'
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

/** What, where and how high, such as `RCH418 · C-17 · 4.2 nm NW · 3,200 ft`. Omits unknown parts. */
export function describeAlertAircraft(alert, { t, formatters, reference }) {
  const { typeCode, distanceNm, bearingDeg, altFt, isOnGround } = alert
  const altitude = altFt !== null && formatters.formatWithUnit('altitude', altFt)
  return joinParts(
    getAircraftName(alert),
    reference.getTypeShortName(typeCode) ?? typeCode,
    distanceNm !== null &&
      `${formatters.formatWithUnit('distance', distanceNm)} ${getCompassPoint(bearingDeg)}`,
    isOnGround ? t('common.ground') : altitude
  )
}
