import { startOfDay } from 'date-fns/startOfDay'

/**
 * @typedef {object} FeedItem
 * @property {string} type
 * @property {string} key Unique within the feed.
 * @property {number} at Determines the day under which the item is listed.
 * @property {Flight} [flight]
 * @property {{ kind: string }[]} [sightings] Present together with `flight`.
 */

/** Inserts an item of type `day` before the first item of each local day. */
export function insertDayHeaders(items) {
  const rows = []
  let dayStartMs = Infinity
  for (const item of items) {
    if (item.at < dayStartMs) {
      dayStartMs = startOfDay(item.at).getTime()
      rows.push({ type: 'day', key: `header-${dayStartMs}`, at: dayStartMs })
    }
    rows.push(item)
  }
  return rows
}

/**
 * Applies `flightsById`, whose values are results of `getFlight`. Null removes the flight's item.
 */
export function applyFlightUpdates(items, flightsById) {
  return items.flatMap((item) => {
    if (!flightsById.has(item.flight?.id)) return item
    const flight = flightsById.get(item.flight.id)
    return flight ? { ...item, flight, sightings: flight.sightings } : []
  })
}
