import { selectRouteLeg } from '../reference'
import { SECOND_MS } from '../tools/time'

const CHECK_INTERVAL_MS = 20 * SECOND_MS

/**
 * Selects the leg that the aircraft is on, at its first position and then every 20 s.
 * `currentRoute` is null while no leg is plausible; the flight keeps the last plausible one.
 */
export function updateRoute(openFlight, observation, routes) {
  const { flight, resumeState } = openFlight
  if (openFlight.routeCallsign !== flight.callsign) {
    const stops = routes.get(flight.callsign)
    openFlight.routeCallsign = stops === undefined ? null : flight.callsign
    openFlight.routeStops = stops ?? null
    openFlight.currentRoute = flight.route
  }
  const { positionAt } = observation
  const { routeCheckedAt } = resumeState
  if (openFlight.routeStops === null || positionAt === null) return
  if (routeCheckedAt !== null && positionAt - routeCheckedAt < CHECK_INTERVAL_MS) return

  resumeState.routeCheckedAt = positionAt
  openFlight.currentRoute = selectRouteLeg(openFlight.routeStops, observation)
  flight.route = openFlight.currentRoute ?? flight.route
}
