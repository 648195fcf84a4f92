import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from 'react-native-gesture-handler'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/**
 * The touch area of a time axis, which `children` draw. `xScale` is the clamped d3 scale from a
 * time to an offset in this view. A screen reader reads `valueText` and moves `timeMs` by `stepMs`.
 */
export function Scrubber({
  xScale,
  timeMs,
  stepMs,
  label,
  valueText,
  onChange,
  onDragChange,
  children,
  ...viewProps
}) {
  const moveToTouch = ({ x }) => onChange(Math.round(xScale.invert(x)))
  const drag = usePanGesture({
    activeOffsetX: [-6, 6],
    // A drag that starts vertically belongs to the enclosing scroll view.
    failOffsetY: [-12, 12],
    disableReanimated: true,
    onActivate: () => onDragChange?.(true),
    onUpdate: moveToTouch,
    onDeactivate: () => onDragChange?.(false)
  })
  const tap = useTapGesture({ disableReanimated: true, onActivate: moveToTouch })

  function moveByStep({ nativeEvent: { actionName } }) {
    onChange(timeMs + (actionName === 'increment' ? stepMs : -stepMs))
  }

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByStep}
        {...viewProps}
      >
        {children}
      </View>
    </GestureDetector>
  )
}
