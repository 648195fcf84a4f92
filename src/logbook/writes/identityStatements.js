import { buildIndexTerms } from '../storage/searchTerms'
import { buildListStatements, buildRowStatements, LIST_PARAMETER } from '../storage/sql'
import { HAS_AIRFRAME } from '../storage/summaryDefinitions'

// The search index, the airframes and the type frequency follow these columns of a flight,
// including those of an open flight.
export const IDENTITY_COLUMNS = [
  'callsign',
  'registration',
  'typeCode',
  'operator',
  'military',
  'isSurfaceObject',
  'receiverIds'
]

const LISTED_FLIGHT = `flight WHERE id IN ${LIST_PARAMETER}`

function listCountSql(increment) {
  return [
    `INSERT INTO typeFrequency (typeCode, flightCount)
     SELECT typeCode, ${increment} FROM ${LISTED_FLIGHT}
       AND typeCode IS NOT NULL AND NOT isSurfaceObject
     ON CONFLICT DO UPDATE SET flightCount = flightCount + excluded.flightCount`,
    `UPDATE airframe SET flightCount = flightCount + listed.increment
     FROM (SELECT hex, SUM(${increment}) AS increment FROM ${LISTED_FLIGHT} GROUP BY hex) AS listed
     WHERE airframe.hex = listed.hex`
  ]
}

const ADD_SQL = [
  `INSERT INTO airframe (hex, registration, typeCode, operator, military, demo, firstSeenAt, flightCount)
   SELECT hex, registration, typeCode, operator, military, demo, firstSeenAt, 0
   FROM ${LISTED_FLIGHT} AND ${HAS_AIRFRAME} ORDER BY id
   ON CONFLICT DO UPDATE SET
     registration = COALESCE(excluded.registration, registration),
     typeCode = COALESCE(excluded.typeCode, typeCode),
     operator = COALESCE(excluded.operator, operator),
     military = excluded.military,
     firstSeenAt = MIN(excluded.firstSeenAt, firstSeenAt)`,
  ...listCountSql(1),

  // The category can arrive after a sighting was recorded, and a surface object has none.
  ...['sighting', 'sightingCard'].map(
    (table) =>
      `DELETE FROM ${table} WHERE flightId IN (SELECT id FROM ${LISTED_FLIGHT} AND isSurfaceObject)`
  )
]

/** Counts and indexes `flights`. Runs after their rows are stored. */
export function buildIdentityAdditions(flights) {
  // FTS5 starts a new segment whenever a rowid is lower than the previous one.
  const sortedFlights = [...flights].sort((left, right) => left.id - right.id)
  return [
    ...buildListStatements(
      flights.map((flight) => flight.id),
      ADD_SQL
    ),
    ...buildRowStatements(
      sortedFlights.map((flight) => [flight.id, buildIndexTerms(flight)]),
      // op-sqlite binds an integer above 32 bits as REAL, which FTS5 does not accept as a rowid.
      (values) =>
        `INSERT INTO flightSearch (rowid, terms)
         SELECT CAST(column1 AS INTEGER), column2 FROM (${values})`
    )
  ]
}

/** Removes flights from the search index. */
export function buildSearchRemovals(flightIds) {
  return buildListStatements(flightIds, [
    `DELETE FROM flightSearch WHERE rowid IN ${LIST_PARAMETER}`
  ])
}

/** Removes flights from the airframe and type counts. Runs before their rows change. */
export function buildCountRemovals(flightIds) {
  return buildListStatements(flightIds, [
    ...listCountSql(-1),
    'DELETE FROM typeFrequency WHERE flightCount = 0'
  ])
}
