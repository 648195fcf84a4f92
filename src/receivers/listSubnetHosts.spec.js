import { listSubnetHosts } from './listSubnetHosts'

describe('listSubnetHosts', () => {
  it.each([
    ['255.255.255.0', ['192.168.1.1', '192.168.1.254', 254]],
    ['255.255.0.0', ['192.168.1.1', '192.168.1.254', 254]],
    [null, ['192.168.1.1', '192.168.1.254', 254]],
    ['255.255.255.192', ['192.168.1.65', '192.168.1.126', 62]]
  ])('with mask %s has first host, last host and count %j', (subnetMask, expected) => {
    const hosts = listSubnetHosts({ ipAddress: '192.168.1.70', subnetMask })
    expect([hosts[0], hosts[hosts.length - 1], hosts.length]).toEqual(expected)
  })

  it.each([
    { ipAddress: null, subnetMask: null },
    { ipAddress: 'fe80::1', subnetMask: null },
    { ipAddress: '10.0.0.2', subnetMask: '255.255.255.255' }
  ])('is empty for %j', (networkState) => {
    expect(listSubnetHosts(networkState)).toEqual([])
  })
})
