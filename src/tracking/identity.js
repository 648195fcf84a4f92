import { SURFACE_CATEGORIES } from '../reference'

const SURFACE_TYPE_CODES = ['GND', 'TWR', 'SERV', 'EMER']

/** The form in which addresses, registrations, callsigns and type codes are compared. */
export function normalizeIdentifier(text) {
  return text.replace(/[\s-]/g, '').toUpperCase()
}

/** Whether `hex` is a temporary address, which does not identify an airframe. */
export function isTemporaryAddress(hex) {
  return hex[0] === '~'
}

/**
 * Updates the identity fields of a flight from a report and from the airframe lookup. A missing
 * field keeps its last known value. Returns whether any input differed from the flight.
 */
export function updateIdentity(openFlight, report, seenAt, lookups) {
  const { flight, resumeState } = openFlight
  let callsign = flight.callsign
  if (report.callsign !== null && (callsign === null || seenAt >= resumeState.callsignAt)) {
    callsign = report.callsign
    resumeState.callsignAt = seenAt
  }
  const newAirframe = openFlight.airframe === null ? lookups.airframes.get(flight.hex) : undefined

  const isChanged =
    newAirframe !== undefined ||
    flight.silhouette === null ||
    callsign !== flight.callsign ||
    (report.registration !== null && report.registration !== flight.registration) ||
    (report.typeCode !== null && report.typeCode !== flight.typeCode) ||
    (report.category !== null && report.category !== resumeState.category) ||
    (report.military && !flight.military)
  if (!isChanged) return false

  if (newAirframe) openFlight.airframe = newAirframe
  if (callsign !== flight.callsign) {
    flight.route = null
    resumeState.routeCheckedAt = null
  }
  flight.callsign = callsign
  resumeState.category = report.category ?? resumeState.category
  resolveIdentity(openFlight, report, lookups.reference)
  return true
}

function resolveIdentity({ flight, airframe, resumeState: { category } }, report, reference) {
  const airlineName = flight.callsign === null ? null : reference.getAirlineName(flight.callsign)
  flight.registration = report.registration ?? flight.registration ?? airframe?.registration ?? null
  flight.typeCode = report.typeCode ?? flight.typeCode ?? airframe?.typeCode ?? null
  flight.operator = airlineName ?? airframe?.operator ?? flight.operator
  flight.military = flight.military || report.military || Boolean(airframe?.military)
  flight.silhouette = reference.getSilhouette(flight.typeCode, category)
  flight.isSurfaceObject =
    SURFACE_CATEGORIES.includes(category) || SURFACE_TYPE_CODES.includes(flight.typeCode)
}
