import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { SILHOUETTE_PATHS, SILHOUETTE_VIEW_BOX_SIZE } from '../styles/silhouettes'

const VIEW_BOX = `0 0 ${SILHOUETTE_VIEW_BOX_SIZE} ${SILHOUETTE_VIEW_BOX_SIZE}`

export const Silhouette = memo(function Silhouette({ name, color, size = 28, trackDeg = null }) {
  // A balloon is drawn from the side, so it has no heading.
  const rotationDeg = name === 'balloon' ? 0 : (trackDeg ?? 0)
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={SILHOUETTE_PATHS[name]} fill={color} fillRule="evenodd" />
      </Svg>
    </View>
  )
})
