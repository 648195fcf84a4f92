import { DAY_MS } from '../../src/tools/time'

// An independent oracle for reports: plain counting over an array of flights, without SQL.

function getRangeStartMs(range, nowMs) {
  if (range === 'all') return 0
  if (range === '24h') return nowMs - DAY_MS
  const now = new Date(nowMs)
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1 - parseInt(range)).getTime()
}

function countByKey(flights, getKey) {
  const counts = {}
  for (const key of flights.map(getKey)) {
    if (key !== null) counts[key] = (counts[key] ?? 0) + 1
  }
  return counts
}

function listTopTen(flights, field) {
  return Object.entries(countByKey(flights, (flight) => flight[field]))
    .sort(([leftKey, left], [rightKey, right]) => right - left || (leftKey < rightKey ? -1 : 1))
    .slice(0, 10)
    .map(([key, flightCount]) => ({ [field]: key, flightCount }))
}

function findRecordId(flights, field, sign) {
  const [holder] = flights
    .filter((flight) => flight[field] !== null)
    .sort((left, right) => sign * (right[field] - left[field]) || left.id - right.id)
  return holder?.id ?? null
}

/** The expected result of `simplifyReport` for a logbook that holds `allFlights`. */
export function countReportDirectly(allFlights, { range, receiverId, nowMs }) {
  const flights = allFlights.filter(
    (flight) =>
      flight.firstSeenAt >= getRangeStartMs(range, nowMs) &&
      (receiverId === null || flight.receiverIds.includes(receiverId))
  )
  const aircraftFlights = flights.filter((flight) => !flight.isSurfaceObject)
  return {
    flightCount: flights.length,
    airframeCount: new Set(flights.map(({ hex }) => hex).filter((hex) => hex[0] !== '~')).size,
    countsByHour: countByKey(flights, (flight) => new Date(flight.firstSeenAt).getHours()),
    countsByDay: countByKey(flights, (flight) => new Date(flight.firstSeenAt).toDateString()),
    topOperators: listTopTen(aircraftFlights, 'operator'),
    topTypes: listTopTen(aircraftFlights, 'typeCode'),
    recordIds: [
      findRecordId(aircraftFlights, 'maxDistNm', 1),
      findRecordId(aircraftFlights, 'minDistNm', -1),
      findRecordId(aircraftFlights, 'maxAltFt', 1),
      findRecordId(aircraftFlights, 'maxGsKt', 1)
    ]
  }
}

/** Reduces a Report to its counts and record holders. */
export function simplifyReport({ flightCount, airframeCount, topOperators, topTypes, ...report }) {
  const indexCounts = (buckets, getKey) =>
    Object.fromEntries(
      buckets
        .filter((bucket) => bucket.flightCount > 0)
        .map((bucket) => [getKey(bucket), bucket.flightCount])
    )
  const { farthest, closest, highest, fastest } = report.records
  return {
    flightCount,
    airframeCount,
    countsByHour: indexCounts(report.hours, ({ hour }) => hour),
    countsByDay: indexCounts(report.days, ({ startMs }) => new Date(startMs).toDateString()),
    topOperators,
    topTypes,
    recordIds: [farthest, closest, highest, fastest].map((flight) => flight?.id ?? null)
  }
}
