import words from '../i18n/resources/en/map.json'
import { createLabelFormatter } from './createLabelFormatter'

function createFormatter(units = 'imperial', languageTag = 'en-US') {
  return createLabelFormatter({ units, languageTag, words })
}

it.each([
  [{ altFt: 15200 }, '15,200'],
  [{ altFt: null }, ''],
  [{ altFt: null, isOnGround: true }, 'GND'],
  [{ altFt: 15200, military: true }, 'MIL 15,200'],
  [{ altFt: 15200, military: true, isEmergency: true, squawk: '7700' }, 'SQ 7700']
])('formats the detail of %j as "%s"', (report, expectedText) => {
  expect(createFormatter().formatDetail(report)).toBe(expectedText)
})

it('formats a metric altitude in the locale', () => {
  expect(createFormatter('metric', 'de-DE').formatDetail({ altFt: 10000 })).toBe('3.048')
})

it('formats a ring distance in kilometres', () => {
  expect(createFormatter('metric').formatDistance(25)).toBe('46 km')
})
