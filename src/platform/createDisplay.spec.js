import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { SystemBars } from 'react-native-edge-to-edge'

import { createDisplay } from './createDisplay'

const foldModule = require('fold-posture')

jest.mock('fold-posture', () => ({ NativeFoldPosture: null }))
jest.mock('react-native-device-info', () => ({ isTablet: () => false }))
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: { setHidden: jest.fn() } }))
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn()
}))

const buildPosture = ({ isHalfOpened = true, top = 420 } = {}) => ({
  isHalfOpened,
  isHingeHorizontal: true,
  hinge: { left: 0, top, right: 360, bottom: top }
})

/** Returns a display that received `postures`, and the values that its listener was called with. */
function emitPostures(postures) {
  const nativeModule = { onPostureChange: jest.fn(), startObserving: jest.fn() }
  jest.replaceProperty(foldModule, 'NativeFoldPosture', nativeModule)
  const display = createDisplay()
  const changes = []
  display.subscribeToFoldPosture((posture) => changes.push(posture))
  postures.forEach((posture) => nativeModule.onPostureChange.mock.lastCall[0]({ posture }))
  return { display, changes }
}

afterEach(() => jest.restoreAllMocks())

it('has no fold posture without the native module', () => {
  expect(createDisplay().getFoldPosture()).toBeNull()
})

it('reports each change of the posture', () => {
  const postures = [
    buildPosture(),
    buildPosture({ top: 400 }),
    buildPosture({ isHalfOpened: false }),
    null
  ]

  expect(emitPostures(postures).changes).toEqual(postures)
})

it('keeps the identity of a posture that is repeated on resume', () => {
  const firstPosture = buildPosture()

  const { display } = emitPostures([firstPosture, buildPosture()])

  expect(display.getFoldPosture()).toBe(firstPosture)
})

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake]
])('forwards setKeepAwake(%s)', (isEnabled, expectedFunction) => {
  createDisplay().setKeepAwake(isEnabled)

  expect(expectedFunction).toHaveBeenCalledTimes(1)
})

it('hides the status bar and the navigation bar together', () => {
  createDisplay().setSystemBarsHidden(true)

  expect(SystemBars.setHidden).toHaveBeenCalledWith(true)
})
