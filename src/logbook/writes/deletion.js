import { buildListStatements, LIST_PARAMETER } from '../storage/sql'
import { buildCountRemovals, buildSearchRemovals } from './identityStatements'
import { buildSummaryRemovals } from './summaryStatements'

/** Statements that delete flights. Foreign keys delete their tracks and sightings. */
export function buildFlightDeletions(flightIds) {
  return [
    ...buildSummaryRemovals(flightIds),
    ...buildSearchRemovals(flightIds),
    ...buildListStatements(flightIds, [`DELETE FROM flight WHERE id IN ${LIST_PARAMETER}`])
  ]
}

/** Deletes a flight as if it had never been heard: its airframe and type no longer count it. */
export async function deleteFlight(connection, flightId) {
  const [flight] = await connection.query('SELECT hex, firstSeenAt FROM flight WHERE id = ?', [
    flightId
  ])
  if (!flight) return
  await connection.executeBatch([
    ...buildCountRemovals([flightId]),
    ...buildFlightDeletions([flightId]),
    ['DELETE FROM airframe WHERE hex = ? AND flightCount = 0', [flight.hex]],
    [
      `UPDATE airframe
       SET firstSeenAt = COALESCE((SELECT MIN(firstSeenAt) FROM flight WHERE hex = ?1), ?2)
       WHERE hex = ?1 AND firstSeenAt = ?2`,
      [flight.hex, flight.firstSeenAt]
    ]
  ])
}
