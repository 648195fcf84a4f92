import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'

/**
 * An `Svg` that fills the box given by `style`. `children({ width, height })` returns its shapes
 * once the box is measured. Screen readers read `summary` instead of them.
 */
export function ChartFrame({ summary, style, children }) {
  const [size, setSize] = useState(null)
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={style}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size?.width > 0 && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
          {children(size)}
        </Svg>
      )}
    </View>
  )
}
