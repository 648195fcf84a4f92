// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules'
import { createInstance } from 'i18next'

import alerts from './resources/en/alerts.json'
import common from './resources/en/common.json'
import history from './resources/en/history.json'
import live from './resources/en/live.json'
import map from './resources/en/map.json'
import playback from './resources/en/playback.json'
import receivers from './resources/en/receivers.json'
import reports from './resources/en/reports.json'
import settings from './resources/en/settings.json'
import welcome from './resources/en/welcome.json'

const english = {
  alerts,
  common,
  history,
  live,
  map,
  playback,
  receivers,
  reports,
  settings,
  welcome
}

/** The text is English; `{{value, number}}` follows the device's `languageTag`. */
export function createI18n(languageTag) {
  const i18n = createInstance()
  i18n.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Text components never interpret markup. `skipOnVariables` keeps `$t()` in a value literal.
    interpolation: { escapeValue: false, skipOnVariables: true }
  })
  const numberFormat = new Intl.NumberFormat(languageTag)
  i18n.services.formatter.add('number', (value) => numberFormat.format(value))
  return i18n
}
