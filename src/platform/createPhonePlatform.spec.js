import { setOperatingSystem } from '../../dev/testing/native/setOperatingSystem'
import { AndroidDatePicker } from './AndroidDatePicker'
import { createPhonePlatform } from './createPhonePlatform'
import { IosDatePicker } from './IosDatePicker'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }))
jest.mock('./createDisplay', () => ({ createDisplay: () => ({}) }))
jest.mock('./createFiles', () => ({ createFiles: () => ({}) }))
jest.mock('./createNetwork', () => ({ createNetwork: () => ({}) }))
jest.mock('./createNotifications', () => ({ createNotifications: () => ({}) }))
jest.mock('./database/createDatabase', () => ({ createDatabase: () => ({}) }))
jest.mock('./locale', () => ({ locale: {} }))
jest.mock('./location', () => ({ location: {} }))
jest.mock('./MapWebView', () => ({ MapWebView: () => null }))

it.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker]
])('selects the date picker of %s', (os, DatePicker) => {
  setOperatingSystem(os)

  expect(createPhonePlatform()).toMatchObject({ os, DatePicker })
})

it('reports the version of the installed binary', () => {
  expect(createPhonePlatform().appVersion).toBe('1.2.3')
})
