import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'

import { createI18n } from '../../i18n/createI18n'
import { AltitudeLegend } from './AltitudeLegend'

it.each([
  ['imperial', 'en-US', 'GND <2k <5k <10k <20k <30k <38k 38k+ ft'],
  ['metric', 'de-DE', 'GND <0,6k <1,5k <3k <6,1k <9,1k <11,6k 11,6k+ m']
])('lists the bands in %s units for %s', (units, languageTag, expectedText) => {
  render(
    <I18nextProvider i18n={createI18n(languageTag)}>
      <AltitudeLegend units={units} />
    </I18nextProvider>
  )
  const labels = screen.getAllByText(/./).map((label) => label.props.children)
  expect(labels.join(' ')).toBe(expectedText)
})
