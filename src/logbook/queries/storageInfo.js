import { getFirstFlightId } from '../storage/flightIds'
import { countFlightsBetween } from './summaries'

/** Resolves to `{ sizeBytes, flightCount }`. Deletions do not reduce `sizeBytes`. */
export async function getStorageInfo(connection) {
  const [{ sizeBytes }] = await connection.query(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size'
  )
  return { sizeBytes, flightCount: await countFlightsBetween(connection, {}) }
}

/** Resolves to the number of flights that retention with this `cutoffMs` would delete. */
export async function countFlightsBefore(connection, cutoffMs) {
  const [{ openFlightCount }] = await connection.query(
    'SELECT COUNT(*) AS openFlightCount FROM openFlight WHERE flightId < ?',
    [getFirstFlightId(cutoffMs)]
  )
  return (await countFlightsBetween(connection, { toMs: cutoffMs })) - openFlightCount
}
