import { selectRouteLeg } from '../reference'

/**
 * Selects the leg that the aircraft is on, at each track point.
 * `currentRoute` is null while no leg is plausible; the flight keeps the last plausible one.
 */
export function updateRoute(openFlight, observation, routes, hasTrackPoint) {
  const { flight } = openFlight
  if (openFlight.routeCallsign !== flight.callsign) {
    const stops = routes.get(flight.callsign)
    openFlight.routeCallsign = stops === undefined ? null : flight.callsign
    openFlight.routeStops = stops ?? null
    openFlight.currentRoute = flight.route
  }
  if (!hasTrackPoint || openFlight.routeStops === null) return

  openFlight.currentRoute = selectRouteLeg(openFlight.routeStops, observation)
  flight.route = openFlight.currentRoute ?? flight.route
}
