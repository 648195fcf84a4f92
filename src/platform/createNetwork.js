import NetInfo from '@react-native-community/netinfo'

const LOCAL_CONNECTION_TYPES = ['wifi', 'ethernet']

// For a missing address, Android omits the field and iOS reports 0.0.0.0.
const normalizeAddress = (address) => (address && address !== '0.0.0.0' ? address : null)

async function getState() {
  const { type } = await NetInfo.fetch()
  // Wi-Fi is requested by name, because the active connection can be a VPN or mobile data while
  // Wi-Fi is connected. The Ethernet details on Android describe the first interface of any type,
  // so they are valid only while Ethernet is the active connection.
  const { details } = await NetInfo.fetch(type === 'ethernet' ? 'ethernet' : 'wifi')
  const ipAddress = normalizeAddress(details?.ipAddress)
  return {
    hasLocalNetwork: ipAddress !== null || LOCAL_CONNECTION_TYPES.includes(type),
    ipAddress,
    subnetMask: normalizeAddress(details?.subnet)
  }
}

function subscribe(listener) {
  let isSubscribed = true
  const removeListener = NetInfo.addEventListener(async () => {
    const state = await getState()
    if (isSubscribed) listener(state)
  })
  return () => {
    isSubscribed = false
    removeListener()
  }
}

export function createNetwork() {
  // Without this, NetInfo on iOS requests a Google URL every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return { getState, subscribe }
}
