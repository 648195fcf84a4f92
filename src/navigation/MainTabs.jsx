import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useReducedMotion } from 'react-native-reanimated'

import { LogbookScreen } from '../screens/LogbookScreen/LogbookScreen'
import { MapScreen } from '../screens/MapScreen/MapScreen'
import { ReportsScreen } from '../screens/ReportsScreen/ReportsScreen'
import { SightingsScreen } from '../screens/SightingsScreen/SightingsScreen'
import { TrafficScreen } from '../screens/TrafficScreen/TrafficScreen'
import { TabFrame } from './components/TabFrame'

const Tabs = createMaterialTopTabNavigator()

// `TabFrame` draws the bar or the rail and stays mounted at every size, so the map survives
// rotation.
const renderFrame = (frameProps) => <TabFrame {...frameProps} />
const renderNoTabBar = () => null

export function MainTabs() {
  const isMotionReduced = useReducedMotion()
  return (
    <Tabs.Navigator
      layout={renderFrame}
      tabBar={renderNoTabBar}
      screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={{ swipeEnabled: false }} />
      <Tabs.Screen name="Traffic" component={TrafficScreen} />
      <Tabs.Screen name="Sightings" component={SightingsScreen} />
      <Tabs.Screen name="Logbook" component={LogbookScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
    </Tabs.Navigator>
  )
}
