import { getFirstFlightId } from '../storage/flightIds.js'
import { countFlightsBetween } from './summaries.js'

/**
 * Resolves to `{ sizeBytes, freeBytes, flightCount }`. The file does not shrink: `freeBytes` is the
 * part of `sizeBytes` that deletions freed and that new flights fill first.
 */
export async function getStorageInfo(connection) {
  const [sizes] = await connection.query(
    `SELECT page_count * page_size AS sizeBytes, freelist_count * page_size AS freeBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`
  )
  return { ...sizes, flightCount: await countFlightsBetween(connection, {}) }
}

/** Resolves to the number of flights that retention with this `cutoffMs` would delete. */
export async function countFlightsBefore(connection, cutoffMs) {
  const [{ openFlightCount }] = await connection.query(
    'SELECT COUNT(*) AS openFlightCount FROM openFlight WHERE flightId < ?',
    [getFirstFlightId(cutoffMs)]
  )
  return (await countFlightsBetween(connection, { toMs: cutoffMs })) - openFlightCount
}
