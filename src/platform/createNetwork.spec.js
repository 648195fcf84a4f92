import NetInfo from '@react-native-community/netinfo'

import { createNetwork } from './createNetwork'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(() => () => {})
}))

const HOME_DETAILS = { ipAddress: '192.168.1.7', subnet: '255.255.255.0' }
const HOME_STATE = { hasLocalNetwork: true, ipAddress: '192.168.1.7', subnetMask: '255.255.255.0' }
const NO_ADDRESS_DETAILS = { ipAddress: '0.0.0.0', subnet: '0.0.0.0' }
const OFFLINE_STATE = { hasLocalNetwork: false, ipAddress: null, subnetMask: null }

function stubConnection(activeType, detailsByType) {
  NetInfo.fetch.mockImplementation(async (type = activeType) => ({
    type,
    details: detailsByType[type] ?? {}
  }))
}

it('turns off the reachability requests', () => {
  createNetwork()

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

it.each([
  ['Wi-Fi', 'wifi', { wifi: HOME_DETAILS }, HOME_STATE],
  ['Wi-Fi under a VPN', 'vpn', { wifi: HOME_DETAILS }, HOME_STATE],
  ['Ethernet', 'ethernet', { ethernet: HOME_DETAILS }, HOME_STATE],
  ['mobile data on iOS', 'cellular', { wifi: NO_ADDRESS_DETAILS }, OFFLINE_STATE],
  ['mobile data on Android', 'cellular', { ethernet: { ipAddress: '10.64.0.9' } }, OFFLINE_STATE],
  [
    'Ethernet with an unknown address',
    'ethernet',
    { ethernet: NO_ADDRESS_DETAILS },
    { ...OFFLINE_STATE, hasLocalNetwork: true }
  ]
])('describes %s', async (_name, activeType, detailsByType, expected) => {
  stubConnection(activeType, detailsByType)

  expect(await createNetwork().getState()).toEqual(expected)
})

it('passes the new state to a listener', async () => {
  const listener = jest.fn()
  createNetwork().subscribe(listener)
  stubConnection('wifi', { wifi: HOME_DETAILS })

  await NetInfo.addEventListener.mock.lastCall[0]()

  expect(listener.mock.calls).toEqual([[HOME_STATE]])
})

it('drops a state that resolves after unsubscribe', async () => {
  const listener = jest.fn()
  const unsubscribe = createNetwork().subscribe(listener)
  stubConnection('wifi', { wifi: HOME_DETAILS })

  const change = NetInfo.addEventListener.mock.lastCall[0]()
  unsubscribe()
  await change

  expect(listener).not.toHaveBeenCalled()
})
