import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

function scaleTextStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
  return [
    style,
    typeof fontSize === 'number' && { fontSize: fontSize * scale },
    typeof lineHeight === 'number' && { lineHeight: lineHeight * scale }
  ]
}

/**
 * Simulates the system font size, which react-native-web lacks, by wrapping its text components.
 * Call it once, before the first render.
 */
export function applyFontScale(fontScale) {
  if (fontScale === 1) return

  for (const component of [Text, TextInput]) {
    const { render } = component
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref)
  }

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale })
  Dimensions.addEventListener('change', reportFontScale)
  reportFontScale()
}
