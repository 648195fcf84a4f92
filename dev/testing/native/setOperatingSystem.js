import { Platform } from 'react-native'

/** Overrides `Platform.OS` and `Platform.Version` until `jest.restoreAllMocks()`. */
export function setOperatingSystem(os, version = 36) {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}
