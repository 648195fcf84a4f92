import { createSimulatedClock } from '../../../dev/testing/createSimulatedClock'
import { createFormatters, createI18n } from '../../i18n'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../tools/time'
import { describeLoggedTime } from './describeLoggedTime'
import { labelDayGroups, labelHours } from './periodLabels'

const NOW_MS = new Date(2027, 0, 11, 12).getTime()
const { t } = createI18n('en-GB')

function buildFormatters(overrides) {
  const clock = createSimulatedClock(NOW_MS)
  return createFormatters({ t, clock, languageTag: 'en-GB', uses24HourClock: true, ...overrides })
}

function buildBucket(startDate, endDate) {
  return {
    startMs: new Date(2027, 0, startDate).getTime(),
    endMs: new Date(2027, 0, endDate).getTime()
  }
}

test.each([
  [6 * HOUR_MS, DAY_MS, 'Logged 6 h of 24 h'],
  [0, 0, 'Outside this range'],
  [0, DAY_MS, 'Logged 0 h of 24 h'],
  [95 * MINUTE_MS, 158.4 * HOUR_MS, 'Logged 1 h 35 min of 158 h'],
  [40.2 * HOUR_MS, 29.6 * DAY_MS, 'Logged 40 h of 30 days'],
  [900 * DAY_MS, 1096 * DAY_MS, 'Logged 900 days of 1,096 days']
])('describes %i ms logged of %i ms as "%s"', (loggedMs, durationMs, expected) => {
  expect(describeLoggedTime({ loggedMs, durationMs }, t, buildFormatters())).toBe(expected)
})

test('the last hour of a 24 hour clock ends at 00:00', () => {
  expect(labelHours([{ hour: 23 }], t, buildFormatters())).toEqual([
    { hour: 23, period: '23:00–00:00', axisLabel: '23' }
  ])
})

test('a 12 hour clock names the half of the day', () => {
  const formatters = buildFormatters({ uses24HourClock: false })

  expect(labelHours([{ hour: 11 }], t, formatters)[0].period).toMatch(/^11\sam–12\spm$/)
})

test('a week or less of days is labelled with weekdays and Today', () => {
  const dayGroups = { unit: 'day', buckets: [buildBucket(10, 11), buildBucket(11, 12)] }

  expect(labelDayGroups(dayGroups, NOW_MS, t, buildFormatters())).toMatchObject([
    { period: 'Yesterday', axisLabel: 'Sun' },
    { period: 'Today', axisLabel: 'Today' }
  ])
})

test.each([
  ['week', '4 Jan–10 Jan'],
  ['month', 'January 2027'],
  ['year', '2027']
])('a %s is named "%s"', (unit, expected) => {
  const dayGroups = { unit, buckets: [buildBucket(4, 11)] }

  expect(labelDayGroups(dayGroups, NOW_MS, t, buildFormatters())[0].period).toBe(expected)
})
