import { createContext, useContext } from 'react'
import { Text } from 'react-native'

import { TEXT_VARIANTS } from '../styles/typography'

/** The largest system font scale for the text below. Tables and map overlays lower it. */
export const MaxFontScaleContext = createContext(2)
export const DENSE_MAX_FONT_SCALE = 1.3

export function AppText({ variant = 'body', color, style, ...textProps }) {
  // The native `Text` ignores `aria-live`, and the role `alert` does not imply a live region there.
  const liveRegion = textProps.role === 'alert' ? 'assertive' : textProps['aria-live']
  return (
    <Text
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[TEXT_VARIANTS[variant], color && { color }, style]}
      {...textProps}
    />
  )
}
