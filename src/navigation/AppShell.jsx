import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { usePlatform } from '../session'
import { selectSettings } from '../store/settings'
import { selectIsFullScreen } from '../store/traffic'
import { navigationTheme } from '../styles/themes'
import { BannerFrame } from './components/BannerFrame'
import { DemoExitDialog } from './components/DemoExitDialog'
import { LogbookProblemDialog } from './components/LogbookProblemDialog'
import { ToastHost } from './components/ToastHost'
import { RootStack } from './RootStack'
import { useAlertNavigation } from './useAlertNavigation'
import { useRecordScreenRemoval } from './useRecordScreenRemoval'

/** The only caller of `setKeepAwake`, because the native module does not count references. */
function useDisplayMode() {
  const { display } = usePlatform()
  const isFullScreen = useSelector(selectIsFullScreen)
  const keepsScreenAwake = useSelector((state) => selectSettings(state).keepsScreenAwake)

  useEffect(() => {
    display.setKeepAwake(isFullScreen || keepsScreenAwake)
  }, [display, isFullScreen, keepsScreenAwake])

  useEffect(() => {
    display.setSystemBarsHidden(isFullScreen)
  }, [display, isFullScreen])
}

/** The navigator and everything that shows over or above every screen. */
export function AppShell() {
  const navigationRef = useNavigationContainerRef()
  useRecordScreenRemoval(navigationRef)
  useAlertNavigation(navigationRef)
  useDisplayMode()
  return (
    <>
      <BannerFrame>
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
          <RootStack />
        </NavigationContainer>
      </BannerFrame>
      <LogbookProblemDialog />
      <DemoExitDialog />
      <ToastHost />
    </>
  )
}
