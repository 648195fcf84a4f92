import QuickLRU from 'quick-lru'

import { convertToDisplayUnit, getUnitSymbol } from '../tools/units'

const MAX_CACHED_ALTITUDE_COUNT = 4096

export function createLabelFormatter({ units, languageTag, words }) {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 })
  const altitudeTexts = new QuickLRU({ maxSize: MAX_CACHED_ALTITUDE_COUNT })

  function formatAltitude({ altFt, isOnGround }) {
    if (isOnGround) return words.ground
    if (altFt === null) return ''
    if (!altitudeTexts.has(altFt)) {
      altitudeTexts.set(altFt, numberFormat.format(convertToDisplayUnit(altFt, 'altitude', units)))
    }
    return altitudeTexts.get(altFt)
  }

  /** The second line of an aircraft's label. */
  function formatDetail(report) {
    if (report.isEmergency && report.squawk !== null) return `${words.squawk} ${report.squawk}`
    if (report.military) return `${words.military} ${formatAltitude(report)}`.trim()
    return formatAltitude(report)
  }

  function formatDistance(distanceNm) {
    const distance = convertToDisplayUnit(distanceNm, 'distance', units)
    return `${numberFormat.format(distance)} ${getUnitSymbol('distance', units)}`
  }

  return { formatDetail, formatDistance }
}
