export const DEFAULT_PORT = 8080
export const DEFAULT_PATH = '/data/aircraft.json'

/** Where feeder software serves its aircraft document, most common first. */
export const KNOWN_ENDPOINTS = [
  { port: DEFAULT_PORT, path: DEFAULT_PATH, feederName: 'dump1090' },
  { port: 80, path: '/tar1090/data/aircraft.json', feederName: 'tar1090' },
  { port: 80, path: '/skyaware/data/aircraft.json', feederName: 'SkyAware' },
  { port: 80, path: '/dump1090/data/aircraft.json', feederName: 'dump1090' },
  { port: 8504, path: DEFAULT_PATH, feederName: 'tar1090' },
  { port: 1090, path: DEFAULT_PATH, feederName: 'adsb.im' },
  { port: 80, path: '/dump1090-fa/data/aircraft.json', feederName: 'dump1090-fa' },
  { port: 80, path: DEFAULT_PATH, feederName: 'tar1090' },
  { port: 8978, path: DEFAULT_PATH, feederName: 'SkyAware 978', isUat: true },
  { port: DEFAULT_PORT, path: '/dump1090/data/aircraft.json', feederName: 'dump1090' },
  { port: DEFAULT_PORT, path: '/data.json', feederName: 'dump1090' }
]

export function formatHostAndPort({ host, port }) {
  return `${host}:${port}`
}

export function getDocumentUrl(address) {
  return `http://${formatHostAndPort(address)}${address.path}`
}

/** Whether two addresses have the same host, ignoring case, and the same port. */
export function isSameHostAndPort(first, second) {
  return first.port === second.port && first.host.toLowerCase() === second.host.toLowerCase()
}
