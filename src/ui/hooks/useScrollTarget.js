import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

/**
 * Scrolls a view, such as a field with an error, into the viewport. `scrollRef` is the `ref` of a
 * `ScreenContent`, and `onTargetLayout` the `onLayout` of one of its direct children.
 */
export function useScrollTarget() {
  const scrollRef = useRef(null)
  const targetTopRef = useRef(0)
  const isMotionReduced = useReducedMotion()

  return {
    scrollRef,
    onTargetLayout(event) {
      targetTopRef.current = event.nativeEvent.layout.y
    },
    scrollToTarget() {
      scrollRef.current.scrollTo({ y: targetTopRef.current, animated: !isMotionReduced })
    }
  }
}
