import { getFirstFlightId } from '../storage/flightIds.js'
import { buildMetadataStatements } from '../storage/metadata.js'
import { buildListStatements, LIST_PARAMETER } from '../storage/sql.js'
import { buildCountRemovals, buildSearchRemovals } from './identityStatements.js'
import { buildSummaryRemovals } from './summaryStatements.js'

const RETENTION_BATCH_SIZE = 100

// Foreign keys delete the tracks and sightings.
function buildFlightDeletions(flightIds) {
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

// Without this, a report would show the deleted time as logged and without traffic.
function buildPollingPeriodCut(cutoffMs) {
  return [
    [
      `REPLACE INTO pollingPeriod (startAt, endAt)
       SELECT ?1, MAX(endAt) FROM pollingPeriod WHERE startAt <= ?1 HAVING MAX(endAt) > ?1`,
      [cutoffMs]
    ],
    ['DELETE FROM pollingPeriod WHERE startAt < ?', [cutoffMs]]
  ]
}

/**
 * Deletes one batch of the closed flights first seen before `cutoffMs`, and resolves to its size.
 * Airframes and type frequency keep counting them. An empty batch completes the run at `nowMs`.
 */
export async function deleteExpiredFlights(connection, cutoffMs, nowMs) {
  const rows = await connection.query(
    "SELECT id FROM flight WHERE id < ? AND state = 'closed' ORDER BY id LIMIT ?",
    [getFirstFlightId(cutoffMs), RETENTION_BATCH_SIZE]
  )
  await connection.executeBatch(
    rows.length > 0
      ? buildFlightDeletions(rows.map((row) => row.id))
      : [...buildPollingPeriodCut(cutoffMs), ...buildMetadataStatements({ lastRetentionAt: nowMs })]
  )
  return rows.length
}
