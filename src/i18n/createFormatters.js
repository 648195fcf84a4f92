import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameYear } from 'date-fns/isSameYear'

import { getCompassPoint } from '../tools/geo'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../tools/time'
import { convertToDisplayUnit, getUnitSymbol } from '../tools/units'

export const MISSING_VALUE = '—'

const NOW_MAX_AGE_MS = 3 * SECOND_MS

function getFractionDigitCount(quantity, units, displayValue) {
  if (quantity === 'distance') return displayValue < 100 ? 1 : 0
  return quantity === 'verticalRate' && units === 'metric' ? 1 : 0
}

/** The display name of an aircraft or a flight. */
export function getAircraftName({ callsign, registration, hex }) {
  return callsign ?? registration ?? hex.toUpperCase()
}

/** Joins the `parts` that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ')
}

/** A result of `formatMeasurement` or `formatAltitude` as one string, such as `4.2 nm`. */
export function joinMeasurement({ text, unit }) {
  return unit ? `${text} ${unit}` : text
}

/** Number, measurement and date formatting for the device's locale and the selected `units`. */
export function createFormatters({ t, clock, units, languageTag, uses24HourClock }) {
  // Creating an Intl formatter costs milliseconds on Hermes, so each is created once, on first use.
  const intlFormats = new Map()

  function formatWithIntl(IntlFormat, cacheKey, options, value) {
    if (!intlFormats.has(cacheKey)) intlFormats.set(cacheKey, new IntlFormat(languageTag, options))
    return intlFormats.get(cacheKey).format(value)
  }

  function formatNumber(value, fractionDigitCount = 0) {
    const options = {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount
    }
    // A value that rounds to zero from below would be printed as "-0".
    const isZero = Math.round(value * 10 ** fractionDigitCount) === 0
    return formatWithIntl(Intl.NumberFormat, fractionDigitCount, options, isZero ? 0 : value)
  }

  /** `quantity` is `altitude`, `distance`, `speed` or `verticalRate`. Returns `{ text, unit }`. */
  function formatMeasurement(quantity, storedValue) {
    if (storedValue === null) return { text: MISSING_VALUE, unit: null }
    const displayValue = convertToDisplayUnit(storedValue, quantity, units)
    return {
      text: formatNumber(displayValue, getFractionDigitCount(quantity, units, displayValue)),
      unit: getUnitSymbol(quantity, units)
    }
  }

  function formatAltitude({ altFt, isOnGround }) {
    return isOnGround
      ? { text: t('common.ground'), unit: null }
      : formatMeasurement('altitude', altFt)
  }

  function formatWithUnit(quantity, storedValue) {
    return joinMeasurement(formatMeasurement(quantity, storedValue))
  }

  /** The position relative to Home, such as `4.2 nm NW`, or null when it is unknown. */
  function formatRelativePosition({ distanceNm, bearingDeg }) {
    if (distanceNm === null) return null
    return `${formatWithUnit('distance', distanceNm)} ${getCompassPoint(bearingDeg)}`
  }

  /** A limit that the user set, without trailing zeros, such as `5 nm`. */
  function formatThreshold(quantity, storedValue) {
    const options = { maximumFractionDigits: quantity === 'distance' ? 2 : 0 }
    const displayValue = convertToDisplayUnit(storedValue, quantity, units)
    const text = formatWithIntl(Intl.NumberFormat, `threshold ${quantity}`, options, displayValue)
    return `${text}\u00a0${getUnitSymbol(quantity, units)}`
  }

  /** The text of a number field: ASCII digits, no grouping and no trailing zeros. */
  function formatEditableNumber(value, maxFractionDigitCount) {
    const text = String(Number(value.toFixed(maxFractionDigitCount)))
    return formatNumber(0.5, 1).includes(',') ? text.replace('.', ',') : text
  }

  /** For example `33.9900° N, 118.3000° W`. */
  function formatPosition({ lat, lon }) {
    const latitude = `${formatNumber(Math.abs(lat), 4)}° ${t(lat < 0 ? 'map.south' : 'map.north')}`
    const longitude = `${formatNumber(Math.abs(lon), 4)}° ${t(lon < 0 ? 'map.west' : 'map.east')}`
    return `${latitude}, ${longitude}`
  }

  function formatFileSize(sizeBytes) {
    const sizeMb = sizeBytes / 1e6
    return sizeMb < 1000
      ? t('common.megabytes', { size: formatNumber(sizeMb, 1) })
      : t('common.gigabytes', { size: formatNumber(sizeMb / 1000, 1) })
  }

  function formatDegrees(angleDeg) {
    if (angleDeg === null) return MISSING_VALUE
    return `${String(Math.round(angleDeg) % 360).padStart(3, '0')}°`
  }

  /** `options` are those of `Intl.DateTimeFormat`. */
  function formatDateParts(timeMs, options) {
    return formatWithIntl(Intl.DateTimeFormat, JSON.stringify(options), options, timeMs)
  }

  function formatTime(timeMs, { hasSeconds = false } = {}) {
    return formatDateParts(timeMs, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      ...(hasSeconds && { second: '2-digit' }),
      hourCycle: uses24HourClock ? 'h23' : 'h12'
    })
  }

  /** Day and month, with the year when it is not the current one. */
  function formatDate(timeMs, { hasWeekday = false } = {}) {
    return formatDateParts(timeMs, {
      ...(hasWeekday && { weekday: 'short' }),
      day: 'numeric',
      month: 'short',
      ...(!isSameYear(timeMs, clock.getNowMs()) && { year: 'numeric' })
    })
  }

  /** `Today`, `Yesterday` or the date. */
  function formatDay(timeMs, dateOptions) {
    const ageDays = differenceInCalendarDays(clock.getNowMs(), timeMs)
    if (ageDays === 0) return t('common.today')
    return ageDays === 1 ? t('common.yesterday') : formatDate(timeMs, dateOptions)
  }

  function formatDayAndTime(timeMs) {
    return t('common.dayAndTime', { day: formatDay(timeMs), time: formatTime(timeMs) })
  }

  function formatDuration(durationMs) {
    const seconds = Math.max(0, Math.round(durationMs / SECOND_MS))
    if (seconds < 100) return t('common.duration.seconds', { seconds })
    const roundedMs = Math.round(durationMs / MINUTE_MS) * MINUTE_MS
    const hours = Math.floor(roundedMs / HOUR_MS)
    const minutes = (roundedMs % HOUR_MS) / MINUTE_MS
    if (hours === 0) return t('common.duration.minutes', { minutes })
    return t(minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursAndMinutes', {
      hours,
      minutes
    })
  }

  /** `now` or, for example, `14 s ago`. */
  function formatAge(ageMs) {
    if (ageMs < NOW_MAX_AGE_MS) return t('common.now')
    return t('common.ago', { duration: formatDuration(ageMs) })
  }

  return {
    units,
    languageTag,
    uses24HourClock,
    formatAge,
    formatAltitude,
    formatDate,
    formatDateParts,
    formatDay,
    formatDayAndTime,
    formatDegrees,
    formatDuration,
    formatEditableNumber,
    formatFileSize,
    formatMeasurement,
    formatNumber,
    formatPosition,
    formatRelativePosition,
    formatThreshold,
    formatTime,
    formatWithUnit
  }
}
