import { PermissionsAndroid } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

import { setOperatingSystem } from '../../dev/testing/native/setOperatingSystem'
import { location } from './location'

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn()
}))

function stubAndroidPermissions({ fine, coarse }) {
  setOperatingSystem('android')
  Geolocation.requestAuthorization.mockRejectedValue('requestAuthorization is only for iOS')
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse
  })
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
    onPosition({ coords: { latitude: 52.3, longitude: 4.8 } })
  )
})
afterEach(() => jest.restoreAllMocks())

it.each([
  ['granted', { kind: 'ok', lat: 52.3, lon: 4.8 }],
  ['denied', { kind: 'denied' }],
  ['restricted', { kind: 'denied' }],
  ['disabled', { kind: 'unavailable' }]
])('maps the iOS authorization "%s" to %j', async (authorization, expected) => {
  Geolocation.requestAuthorization.mockResolvedValue(authorization)

  expect(await location.getCurrentPosition()).toEqual(expected)
})

it('accepts the approximate location permission on Android', async () => {
  stubAndroidPermissions({ fine: 'denied', coarse: 'granted' })

  expect(await location.getCurrentPosition()).toEqual({ kind: 'ok', lat: 52.3, lon: 4.8 })
})

it('reports a permanent refusal on Android as denied', async () => {
  stubAndroidPermissions({ fine: 'never_ask_again', coarse: 'never_ask_again' })

  expect(await location.getCurrentPosition()).toEqual({ kind: 'denied' })
})

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable']
])('maps the position error code %d to %s', async (code, kind) => {
  Geolocation.requestAuthorization.mockResolvedValue('granted')
  Geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) => onError({ code }))

  expect(await location.getCurrentPosition()).toEqual({ kind })
})
