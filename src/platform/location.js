import { PermissionsAndroid, Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

const PERMISSION_DENIED_CODE = 1

const POSITION_OPTIONS = {
  // A higher accuracy waits for satellites, which times out indoors.
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  // Android's own LocationManager also works on devices without Google Play services.
  forceLocationManager: true,
  maximumAge: 60_000,
  timeout: 20_000
}

async function requestAndroidPermission() {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION
  ])
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED) ? 'granted' : 'denied'
}

function readPosition() {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ kind: 'ok', lat: coords.latitude, lon: coords.longitude }),
      ({ code }) => resolve({ kind: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS
    )
  })
}

export const location = {
  async getCurrentPosition() {
    const permission = await (Platform.OS === 'ios'
      ? Geolocation.requestAuthorization('whenInUse')
      : requestAndroidPermission())
    if (permission === 'granted') return readPosition()
    return { kind: permission === 'disabled' ? 'unavailable' : 'denied' }
  }
}
