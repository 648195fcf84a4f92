import { getLocales, uses24HourClock } from 'react-native-localize'

export const locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  uses24HourClock
}
