// The network that the simulated device reports. It is inside loopback, so a scan stays local.

import ipaddr from 'ipaddr.js'

export const DEVICE_IP_ADDRESS = '127.0.0.60'
export const SUBNET_MASK = '255.255.255.192'

const SUBNET = ipaddr.parseCIDR('127.0.0.0/26')

/** Whether `hostname` is an address of the subnet other than the development machine's. */
export function isOtherSubnetHost(hostname) {
  if (hostname === '127.0.0.1' || !ipaddr.IPv4.isValid(hostname)) return false
  return ipaddr.parse(hostname).match(SUBNET)
}
