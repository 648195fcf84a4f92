import { useRef, useState, useSyncExternalStore } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { usePlatform } from '../../session'
import { selectSettings } from '../../store/settings'
import { selectIsFullScreen } from '../../store/traffic'
import { useLayout } from '../../ui'
import { getPaneLayout } from './getPaneLayout'

/** The result of `getPaneLayout`, plus the `containerProps` that measure the tab's position. */
export function usePaneLayout() {
  const { display } = usePlatform()
  const { isWide, isLandscape, width } = useLayout()
  const insets = useSafeAreaInsets()
  const foldPosture = useSyncExternalStore(display.subscribeToFoldPosture, display.getFoldPosture)
  const isFullScreen = useSelector(selectIsFullScreen)
  const usesSplitLayout = useSelector((state) => selectSettings(state).usesSplitLayout)
  const containerRef = useRef(null)
  const [origin, setOrigin] = useState({ x: 0, y: 0 })

  // The rail is the only view to the left of the tab. Measuring `x` would include the pager's
  // offset.
  function measureOrigin({ nativeEvent: { layout } }) {
    containerRef.current?.measureInWindow((pagerX, y) => setOrigin({ x: width - layout.width, y }))
  }

  return {
    containerProps: { ref: containerRef, onLayout: measureOrigin },
    ...getPaneLayout({
      foldPosture,
      origin,
      isFullScreen,
      isTablet: display.isTablet(),
      isWide,
      isLandscape,
      usesSplitLayout,
      rightInset: insets.right
    })
  }
}
