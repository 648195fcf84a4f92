import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { AboutScreen } from '../screens/AboutScreen/AboutScreen'
import { AlertEditScreen } from '../screens/AlertEditScreen/AlertEditScreen'
import { AlertsScreen } from '../screens/AlertsScreen/AlertsScreen'
import { BackupScreen } from '../screens/BackupScreen/BackupScreen'
import { CoverageScreen } from '../screens/CoverageScreen/CoverageScreen'
import { DiscoveryScreen } from '../screens/DiscoveryScreen/DiscoveryScreen'
import { FlightDetailScreen } from '../screens/FlightDetailScreen/FlightDetailScreen'
import { HomeLocationScreen } from '../screens/HomeLocationScreen/HomeLocationScreen'
import { PlaybackScreen } from '../screens/PlaybackScreen/PlaybackScreen'
import { ReceiverEditScreen } from '../screens/ReceiverEditScreen/ReceiverEditScreen'
import { ReceiversScreen } from '../screens/ReceiversScreen/ReceiversScreen'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen'
import { WelcomeScreen } from '../screens/WelcomeScreen/WelcomeScreen'
import { selectSettings } from '../store/settings'
import { MainTabs } from './MainTabs'

const Stack = createNativeStackNavigator()

// From iOS 26, a swipe anywhere goes back by default, which would compete with a scrubber.
const SCRUBBER_OPTIONS = { fullScreenGestureEnabled: false }

export function RootStack() {
  const disclaimerAccepted = useSelector((state) => selectSettings(state).disclaimerAccepted)
  const isMotionReduced = useReducedMotion()
  return (
    <Stack.Navigator
      initialRouteName={disclaimerAccepted ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="AlertEdit" component={AlertEditScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Coverage" component={CoverageScreen} />
      <Stack.Screen name="Discovery" component={DiscoveryScreen} />
      <Stack.Screen name="FlightDetail" component={FlightDetailScreen} options={SCRUBBER_OPTIONS} />
      <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
      <Stack.Screen name="Playback" component={PlaybackScreen} options={SCRUBBER_OPTIONS} />
      <Stack.Screen name="ReceiverEdit" component={ReceiverEditScreen} />
      <Stack.Screen name="Receivers" component={ReceiversScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  )
}
