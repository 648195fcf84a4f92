import { useWindowDimensions } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

const WIDE_MIN_WIDTH = 600
const SHORT_MAX_HEIGHT = 480
const LARGE_TEXT_MIN_SCALE = 1.3

/**
 * Size classes of the window. `isWide` covers tablets and phones in landscape; `isShort` only the
 * latter.
 */
export function useLayout() {
  const { width, height } = useSafeAreaFrame()
  const { fontScale } = useWindowDimensions()
  return {
    width,
    height,
    isLandscape: width > height,
    isWide: width >= WIDE_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE
  }
}
