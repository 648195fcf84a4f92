import { toFlightRow } from '../storage/flightRows'
import { buildListStatements, buildRowStatements, LIST_PARAMETER } from '../storage/sql'
import {
  buildCountRemovals,
  buildIdentityAdditions,
  buildSearchRemovals,
  IDENTITY_COLUMNS
} from './identityStatements'
import { buildSummaryAdditions, buildSummaryRemovals } from './summaryStatements'

/** Resolves to a Map from id to the state and identity columns of the flights that exist. */
export async function loadStoredRows(connection, flightIds) {
  const rows = await connection.query(
    `SELECT id, state, ${IDENTITY_COLUMNS.join(', ')} FROM flight WHERE id IN ${LIST_PARAMETER}`,
    [JSON.stringify(flightIds)]
  )
  return new Map(rows.map((row) => [row.id, row]))
}

function buildUpserts(rows) {
  const columns = Object.keys(rows[0])
  const assignments = columns
    .filter((column) => column !== 'id' && column !== 'hex')
    .map((column) => `${column} = excluded.${column}`)
  return buildRowStatements(
    rows.map(Object.values),
    (values) =>
      `INSERT INTO flight (${columns.join(', ')}) ${values}
       ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`
  )
}

function hasNewIdentity(row, storedRow) {
  return !storedRow || IDENTITY_COLUMNS.some((column) => row[column] !== storedRow[column])
}

/** Statements that insert or update `flights`, whose ids are distinct, and what derives from them. */
export function buildFlightStatements(flights, storedRows, demo) {
  if (flights.length === 0) return []
  const rows = flights.map((flight) => toFlightRow(flight, demo))
  const reindexedFlights = flights.filter((flight, index) =>
    hasNewIdentity(rows[index], storedRows.get(flight.id))
  )
  const changedIds = reindexedFlights.map(({ id }) => id).filter((id) => storedRows.has(id))
  const summarizedIds = flights
    .map(({ id }) => id)
    .filter((id) => storedRows.get(id)?.state === 'closed')
  const closedIds = flights.filter(({ state }) => state === 'closed').map(({ id }) => id)
  const openRows = flights
    .filter(({ state }) => state === 'open')
    .map(({ id, resumeState = null }) => [id, JSON.stringify(resumeState)])

  return [
    ...buildSummaryRemovals(summarizedIds),
    ...buildCountRemovals(changedIds),
    ...buildSearchRemovals(changedIds),
    ...buildUpserts(rows),
    ...buildRowStatements(
      openRows,
      (values) => `REPLACE INTO openFlight (flightId, resumeState) ${values}`
    ),
    ...buildListStatements(closedIds, [
      `DELETE FROM openFlight WHERE flightId IN ${LIST_PARAMETER}`
    ]),
    ...buildSummaryAdditions(closedIds),
    ...buildIdentityAdditions(reindexedFlights)
  ]
}
