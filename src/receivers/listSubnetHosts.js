import ipaddr from 'ipaddr.js'

const LARGEST_SCAN_PREFIX_LENGTH = 24

/**
 * The host addresses of the device's /24, or of its subnet where that is smaller, in ascending
 * order. Empty when the device has no IPv4 address.
 */
export function listSubnetHosts({ ipAddress, subnetMask }) {
  if (!ipaddr.IPv4.isValid(ipAddress ?? '')) return []

  const maskLength = ipaddr.IPv4.isValid(subnetMask ?? '')
    ? ipaddr.IPv4.parse(subnetMask).prefixLengthFromSubnetMask()
    : null
  const prefixLength = Math.max(maskLength ?? 0, LARGEST_SCAN_PREFIX_LENGTH)
  const { octets } = ipaddr.IPv4.networkAddressFromCIDR(`${ipAddress}/${prefixLength}`)
  const prefix = octets.slice(0, 3).join('.')
  // The first and last addresses are the network and broadcast addresses.
  const hostCount = Math.max(0, 2 ** (32 - prefixLength) - 2)
  return Array.from({ length: hostCount }, (_, index) => `${prefix}.${octets[3] + 1 + index}`)
}
