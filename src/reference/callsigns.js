const AIRLINE_CALLSIGN = /^([A-Z]{3})0*(\d[A-Z0-9]*)$/

/** The three-letter prefix of `callsign` when a digit follows it, otherwise null. */
export function getAirlineCode(callsign) {
  return callsign?.match(AIRLINE_CALLSIGN)?.[1] ?? null
}

/** `callsign` as the route table spells it, without leading zeros. Null for other callsigns. */
export function getRouteKey(callsign) {
  const match = callsign?.match(AIRLINE_CALLSIGN)
  return match ? match[1] + match[2] : null
}
