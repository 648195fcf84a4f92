import { StyleSheet, View } from 'react-native'

import { COLORS } from '../../styles/tokens'
import { LiveMap } from './components/LiveMap'
import { TrafficPane } from './components/TrafficPane'
import { usePaneLayout } from './usePaneLayout'

/** The map and, on a tablet or a half-folded phone, the traffic list. The map never remounts. */
export function MapScreen() {
  const { containerProps, direction, gap, mapStyle, listStyle, hasList } = usePaneLayout()
  return (
    <View {...containerProps} style={[styles.screen, { flexDirection: direction, gap }]}>
      <LiveMap listDirection={hasList ? direction : null} style={mapStyle} />
      {hasList && <TrafficPane isBesideMap={direction === 'row'} style={listStyle} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.outline }
})
