import { buildListStatements, buildRowStatements, groupByFlightId, LIST_PARAMETER } from './sql'
import { decodeTrack, encodeTrack } from './trackEncoding'

/** Resolves to a Map from flight id to TrackPoint[], without the flights that have no point. */
export async function loadTracks(connection, flightIds) {
  if (flightIds.length === 0) return new Map()
  // One statement sees the points of a flight exactly once, even while that flight closes.
  const rows = await connection.query(
    `SELECT flightId, 0 AS chunkId, data FROM track WHERE flightId IN ${LIST_PARAMETER}
     UNION ALL
     SELECT flightId, id, data FROM trackChunk WHERE flightId IN ${LIST_PARAMETER}
     ORDER BY flightId, chunkId`,
    [JSON.stringify(flightIds)]
  )
  return new Map(
    Array.from(groupByFlightId(rows), ([flightId, chunks]) => [
      flightId,
      chunks.flatMap((chunk) => decodeTrack(chunk.data))
    ])
  )
}

/**
 * Statements that append `trackPoints`. An open flight gets one more chunk. The stored and the new
 * points of each flight in `closedFlightIds` are packed into a single blob.
 */
export async function buildTrackStatements(connection, trackPoints, closedFlightIds) {
  const newPointsByFlightId = groupByFlightId(trackPoints)
  const storedTracks = await loadTracks(connection, closedFlightIds)
  const trackRows = []
  for (const flightId of closedFlightIds) {
    const points = (storedTracks.get(flightId) ?? []).concat(
      newPointsByFlightId.get(flightId) ?? []
    )
    if (points.length > 0) trackRows.push([flightId, encodeTrack(points)])
    newPointsByFlightId.delete(flightId)
  }
  const chunkRows = Array.from(newPointsByFlightId, ([id, points]) => [id, encodeTrack(points)])
  return [
    ...buildListStatements(closedFlightIds, [
      `DELETE FROM trackChunk WHERE flightId IN ${LIST_PARAMETER}`
    ]),
    ...buildRowStatements(trackRows, (values) => `REPLACE INTO track (flightId, data) ${values}`),
    ...buildRowStatements(
      chunkRows,
      (values) => `INSERT INTO trackChunk (flightId, data) ${values}`
    )
  ]
}
