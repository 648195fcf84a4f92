import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { NativeFoldPosture } from 'fold-posture'
import { isTablet } from 'react-native-device-info'
import { SystemBars } from 'react-native-edge-to-edge'
import { shallowEqual } from 'react-redux'

function isSamePosture(first, second) {
  if (first === null || second === null) return first === second
  return (
    first.isHalfOpened === second.isHalfOpened &&
    first.isHingeHorizontal === second.isHingeHorizontal &&
    shallowEqual(first.hinge, second.hinge)
  )
}

export function createDisplay() {
  const postureListeners = new Set()
  let foldPosture = null

  NativeFoldPosture?.onPostureChange(({ posture }) => {
    if (isSamePosture(posture, foldPosture)) return
    foldPosture = posture
    postureListeners.forEach((listener) => listener(posture))
  })
  NativeFoldPosture?.startObserving()

  return {
    isTablet,
    getFoldPosture: () => foldPosture,
    subscribeToFoldPosture(listener) {
      postureListeners.add(listener)
      return () => postureListeners.delete(listener)
    },
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    setSystemBarsHidden: (isHidden) => SystemBars.setHidden(isHidden)
  }
}
