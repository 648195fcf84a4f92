import { DAY_MS } from '../../tools/time'
import { getFirstFlightId } from '../storage/flightIds'
import { buildMetadataStatements, getMetadata } from '../storage/metadata'
import { buildFlightDeletions } from './deletion'

const RETENTION_BATCH_SIZE = 50
const MAX_RUN_INTERVAL_MS = 30 * DAY_MS
const CLOCK_JUMP_DELAY_MS = 7 * DAY_MS

/**
 * Resolves to whether the daily run is due. More than 30 days since the last run can mean a wrong
 * clock, under which every flight expires. The run is then delayed by 7 days, for a correction.
 */
export async function checkRetentionDue(connection, nowMs) {
  const lastRetentionAt = await getMetadata(connection, 'lastRetentionAt')
  if (lastRetentionAt === null) return true
  const elapsedMs = nowMs - lastRetentionAt
  if (elapsedMs <= MAX_RUN_INTERVAL_MS) return Math.abs(elapsedMs) >= DAY_MS

  const jump = await getMetadata(connection, 'retentionClockJump')
  if (jump?.fromMs === lastRetentionAt && jump.toMs <= nowMs) {
    return nowMs - jump.toMs >= CLOCK_JUMP_DELAY_MS
  }
  await connection.executeBatch(
    buildMetadataStatements({ retentionClockJump: { fromMs: lastRetentionAt, toMs: nowMs } })
  )
  return false
}

// Without this, a report would show the deleted time as logged and without traffic.
function buildPollingPeriodTruncation(cutoffMs) {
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
      : [
          ...buildPollingPeriodTruncation(cutoffMs),
          ...buildMetadataStatements({ lastRetentionAt: nowMs })
        ]
  )
  return rows.length
}
