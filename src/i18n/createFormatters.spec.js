import { createFormatters, getAircraftName } from './createFormatters'
import { createI18n } from './createI18n'

const NOW_MS = new Date(2027, 0, 11, 14, 32).getTime()

function buildFormatters({
  languageTag = 'en-GB',
  units = 'imperial',
  uses24HourClock = true
} = {}) {
  const { t } = createI18n(languageTag)
  return createFormatters({
    t,
    clock: { getNowMs: () => NOW_MS },
    units,
    languageTag,
    uses24HourClock
  })
}

describe('measurements', () => {
  it.each([
    ['altitude', 9425, '2,873 m'],
    ['speed', 284, '526 km/h'],
    ['distance', 6.8, '12.6 km'],
    ['verticalRate', 1920, '9.8 m/s']
  ])('converts %s to metric', (quantity, storedValue, expected) => {
    expect(buildFormatters({ units: 'metric' }).formatWithUnit(quantity, storedValue)).toBe(
      expected
    )
  })

  it('uses the separators of the device locale', () => {
    expect(buildFormatters({ languageTag: 'de-DE' }).formatWithUnit('distance', 4.2)).toBe('4,2 nm')
  })

  it('shows a missing value as a dash without a unit', () => {
    expect(buildFormatters().formatWithUnit('speed', null)).toBe('—')
  })

  it('shows an aircraft on the ground as Ground', () => {
    expect(buildFormatters().formatAltitude({ altFt: null, isOnGround: true }).text).toBe('Ground')
  })

  it('prints no minus sign before zero', () => {
    expect(buildFormatters().formatNumber(-0.2)).toBe('0')
  })

  it('rounds a heading of 359.7° to 000°', () => {
    expect(buildFormatters().formatDegrees(359.7)).toBe('000°')
  })
})

describe('times', () => {
  it('follows a 12-hour clock', () => {
    const { formatTime } = buildFormatters({ languageTag: 'en-US', uses24HourClock: false })

    expect(formatTime(NOW_MS)).toMatch(/^2:32\sPM$/)
  })

  it('calls the previous calendar day Yesterday', () => {
    expect(buildFormatters().formatDayAndTime(new Date(2027, 0, 10, 23, 59).getTime())).toBe(
      'Yesterday, 23:59'
    )
  })

  it('adds the year to a date of another year', () => {
    expect(buildFormatters().formatDay(new Date(2026, 11, 3).getTime())).toBe('3 Dec 2026')
  })

  it.each([
    [74_000, '74 s'],
    [900_000, '15 min'],
    [3_599_000, '1 h'],
    [5_400_000, '1 h 30 min']
  ])('formats a duration of %d ms as %s', (durationMs, expected) => {
    expect(buildFormatters().formatDuration(durationMs)).toBe(expected)
  })
})

describe('text', () => {
  it('names an aircraft without callsign or registration by its address', () => {
    expect(getAircraftName({ callsign: null, registration: null, hex: '4840d6' })).toBe('4840D6')
  })

  it('keeps translation syntax in a receiver name as text', () => {
    const { t } = createI18n('en-GB')

    expect(t('live.filter.label', { name: '$t(common.back) {{name}}' })).toBe(
      'Receiver filter: $t(common.back) {{name}}'
    )
  })
})
