import { render, screen } from '@testing-library/react-native'

import { AppText } from './AppText'

it.each([
  [{ 'aria-live': 'polite' }, 'polite'],
  [{ role: 'alert' }, 'assertive']
])('maps %j to the native live region %s', (textProps, expectedLiveRegion) => {
  render(<AppText {...textProps}>Message</AppText>)

  expect(screen.getByText('Message')).toHaveProp('accessibilityLiveRegion', expectedLiveRegion)
})
