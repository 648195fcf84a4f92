// Replaces the native halves of the UI libraries with the mocks that those libraries ship.

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: require('react-native').useWindowDimensions
}))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)

// @gorhom/bottom-sheet passes dependency arrays to reanimated's hooks, and looks for a native view.
const IGNORED_WARNINGS = /Dependencies should only be used on the web|the scrollable node handle id/
const printWarning = console.warn
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.test(message)) printWarning(message, ...details)
}
