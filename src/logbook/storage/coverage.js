import { getDistanceNm } from '../../tools/geo'
import { buildMetadataStatements } from './metadata'
import { buildRowStatements } from './sql'

// Every range ends at the present, so a sample matters only until a later sample of its sector is
// at least as far. The table keeps just those samples: a few per sector, exact for any range.

const ORIGIN_RADIUS_NM = 3

// Samples that are written before the first origin is set belong to that origin.
const ORIGIN_ID = `COALESCE(
  (SELECT CAST(value AS INTEGER) FROM metadata WHERE key = 'coverageOriginId'), 1)`

/** Statements that store `{ receiverId, at, sectorIndex, distanceNm }` samples, in any order. */
export function buildCoverageStatements(samples) {
  const rows = samples.map((sample) => [
    sample.receiverId,
    sample.sectorIndex,
    sample.at,
    sample.distanceNm
  ])
  return [
    ...buildRowStatements(
      rows,
      (values) =>
        `INSERT INTO coverage (originId, receiverId, sectorIndex, at, distanceNm)
         SELECT ${ORIGIN_ID}, * FROM (${values}) WHERE true
         ON CONFLICT DO UPDATE SET distanceNm = MAX(distanceNm, excluded.distanceNm)`
    ),
    ...buildRowStatements(
      rows,
      (values) =>
        `DELETE FROM coverage
         WHERE (originId, receiverId, sectorIndex) IN (
             SELECT ${ORIGIN_ID}, column1, column2 FROM (${values}))
           AND EXISTS (
             SELECT 1 FROM coverage AS later
             WHERE later.originId = coverage.originId AND later.receiverId = coverage.receiverId
               AND later.sectorIndex = coverage.sectorIndex
               AND later.at > coverage.at AND later.distanceNm >= coverage.distanceNm)`
    )
  ]
}

/**
 * Selects the outline whose origin is within `ORIGIN_RADIUS_NM` of `home`, or starts a new one.
 * Earlier outlines stay stored, so moving Home back restores them. A null `home` changes nothing.
 */
export async function setCoverageOrigin(connection, home) {
  if (!home) return
  const origins = await connection.query(
    `SELECT id, lat, lon FROM coverageOrigin ORDER BY id = ${ORIGIN_ID} DESC, id DESC`
  )
  const nearbyOrigin = origins.find((origin) => getDistanceNm(origin, home) <= ORIGIN_RADIUS_NM)
  const { id, lat, lon } = nearbyOrigin ?? { ...home, id: origins.length + 1 }
  await connection.executeBatch([
    ['INSERT OR IGNORE INTO coverageOrigin (id, lat, lon) VALUES (?, ?, ?)', [id, lat, lon]],
    ...buildMetadataStatements({ coverageOriginId: id })
  ])
}

/** Resolves to `{ receiverId, sectorIndex, distanceNm }`, the maxima since `fromMs`. */
export function loadSectorMaxima(connection, fromMs) {
  return connection.query(
    `SELECT receiverId, sectorIndex, MAX(distanceNm) AS distanceNm FROM coverage
     WHERE originId = ${ORIGIN_ID} AND at >= ? GROUP BY receiverId, sectorIndex`,
    [fromMs]
  )
}
