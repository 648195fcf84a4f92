import { getRouteKey } from './callsigns'

const STOPS_SQL = `
  SELECT routes.callsign, airport.code, airport.city, airport.lat, airport.lon
  FROM routes
  CROSS JOIN json_each(routes.airport_ids) AS stop
  CROSS JOIN route_airports AS airport ON airport.id = stop.value
  WHERE routes.callsign IN (SELECT value FROM json_each(?))
  ORDER BY routes.callsign, stop.key`

/** Maps each of `callsigns` that has a route to its airports, in flown order. */
export async function lookUpRoutes(query, callsigns) {
  const routeKeys = callsigns.map(getRouteKey)
  const rows = routeKeys.some(Boolean) ? await query(STOPS_SQL, [JSON.stringify(routeKeys)]) : []

  const stopsByKey = new Map()
  for (const { callsign, ...stop } of rows) {
    stopsByKey.set(callsign, [...(stopsByKey.get(callsign) ?? []), stop])
  }
  return new Map(
    callsigns
      .map((callsign, index) => [callsign, stopsByKey.get(routeKeys[index])])
      .filter(([, stops]) => stops)
  )
}
