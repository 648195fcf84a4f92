import { IDS_PER_DAY } from '../storage/flightIds'
import { buildListStatements, LIST_PARAMETER } from '../storage/sql'
import {
  COUNT_KEYS,
  HAS_AIRFRAME,
  QUARTER,
  QUARTERS_PER_DAY,
  RECORD_SCORES,
  SCOPED_FLIGHT
} from '../storage/summaryDefinitions'

const LISTED_FLIGHT = `${SCOPED_FLIGHT} WHERE id IN ${LIST_PARAMETER} AND state = 'closed'`
const IS_REMAINING = `id NOT IN ${LIST_PARAMETER} AND state = 'closed'`

const ZERO_COUNTS = `'${JSON.stringify(new Array(QUARTERS_PER_DAY).fill(0))}'`

function listCountSql(increment) {
  const buildKeyCountSql = (table, groupColumns) =>
    Object.entries(COUNT_KEYS).map(
      ([dimension, key]) =>
        `INSERT INTO ${table} (dimension, ${groupColumns}, key, flightCount)
         SELECT '${dimension}', ${groupColumns}, ${key} AS key, SUM(${increment})
         FROM ${LISTED_FLIGHT} AND key IS NOT NULL GROUP BY ${groupColumns}, key
         ON CONFLICT DO UPDATE SET flightCount = flightCount + excluded.flightCount`
    )
  return [
    ...buildKeyCountSql('dayCount', 'scope, day'),
    ...buildKeyCountSql('totalCount', 'scope'),
    `INSERT OR IGNORE INTO quarterCount (scope, day, counts)
     SELECT DISTINCT scope, day, ${ZERO_COUNTS} FROM ${LISTED_FLIGHT}`,
    // Each row now exists, so this always updates, and `excluded.counts` is the element's JSON path.
    `INSERT INTO quarterCount (scope, day, counts)
     SELECT scope, day, '$[' || (${QUARTER} % ${QUARTERS_PER_DAY}) || ']' FROM ${LISTED_FLIGHT}
     ON CONFLICT DO UPDATE
     SET counts = json_set(counts, excluded.counts, (counts ->> excluded.counts) + ${increment})`
  ]
}

const ADD_SQL = [
  ...listCountSql(1),

  ...Object.entries(RECORD_SCORES).map(
    ([kind, score]) =>
      `INSERT INTO dayRecord (kind, scope, day, score, flightId)
       SELECT '${kind}', scope, day, ${score} AS score, id
       FROM ${LISTED_FLIGHT} AND score IS NOT NULL
       ON CONFLICT DO UPDATE SET score = excluded.score, flightId = excluded.flightId
       WHERE (excluded.score, -excluded.flightId) > (score, -flightId)`
  ),

  `INSERT INTO latestFlight (hex, scope, flightId)
   SELECT hex, scope, id FROM ${LISTED_FLIGHT} AND ${HAS_AIRFRAME}
   ON CONFLICT DO UPDATE SET flightId = excluded.flightId WHERE excluded.flightId > flightId`
]

// A record or latest flight that is removed passes to the best remaining flight, if there is one.
const REMOVE_SQL = [
  ...listCountSql(-1),
  'DELETE FROM dayCount WHERE flightCount = 0',
  'DELETE FROM totalCount WHERE flightCount = 0',
  `DELETE FROM quarterCount
   WHERE counts = ${ZERO_COUNTS} AND (scope, day) IN (SELECT scope, day FROM ${LISTED_FLIGHT})`,

  ...Object.entries(RECORD_SCORES).map(
    ([kind, score]) =>
      `UPDATE dayRecord SET (score, flightId) = (
         SELECT ${score} AS candidateScore, id FROM ${SCOPED_FLIGHT} AS candidate
         WHERE id >= dayRecord.day * ${IDS_PER_DAY} AND id < (dayRecord.day + 1) * ${IDS_PER_DAY}
           AND candidate.scope = dayRecord.scope AND candidateScore IS NOT NULL AND ${IS_REMAINING}
         ORDER BY candidateScore DESC, id LIMIT 1)
       WHERE kind = '${kind}' AND flightId IN ${LIST_PARAMETER}`
  ),

  `UPDATE latestFlight SET flightId = (
     SELECT id FROM ${SCOPED_FLIGHT} AS candidate
     WHERE candidate.hex = latestFlight.hex AND candidate.scope = latestFlight.scope
       AND ${IS_REMAINING}
     ORDER BY id DESC LIMIT 1)
   WHERE (hex, scope, flightId) IN (SELECT hex, scope, id FROM ${LISTED_FLIGHT})`,

  'DELETE FROM dayRecord WHERE flightId IS NULL',
  `DELETE FROM latestFlight
   WHERE flightId IS NULL AND (hex, scope) IN (SELECT hex, scope FROM ${LISTED_FLIGHT})`
]

/** Adds the closed flights among `flightIds` to the summaries. Runs after their rows are stored. */
export function buildSummaryAdditions(flightIds) {
  return buildListStatements(flightIds, ADD_SQL)
}

/** The inverse of `buildSummaryAdditions`. Runs before the rows are changed or deleted. */
export function buildSummaryRemovals(flightIds) {
  return buildListStatements(flightIds, REMOVE_SQL)
}
