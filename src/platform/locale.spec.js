import { locale } from './locale'

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true
}))

it('returns the tag of the most preferred locale', () => {
  expect(locale.getLanguageTag()).toBe('de-CH')
})

it('returns the clock format of the device', () => {
  expect(locale.uses24HourClock()).toBe(true)
})
