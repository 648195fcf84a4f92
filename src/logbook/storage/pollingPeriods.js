import { buildRowStatements } from './sql'

/** Statements that insert `periods`, or extend the stored period with the same `startAt`. */
export function buildPollingPeriodStatements(periods) {
  return buildRowStatements(
    periods.map(({ startAt, endAt }) => [startAt, endAt]),
    (values) =>
      `INSERT INTO pollingPeriod (startAt, endAt) ${values}
       ON CONFLICT DO UPDATE SET endAt = MAX(endAt, excluded.endAt)`
  )
}

/**
 * Resolves to the times in which the app was logging, as `{ startAt, endAt }`: sorted, disjoint,
 * and clipped to the range. Stored periods can overlap after the clock was set back.
 */
export async function listPollingPeriods(connection, { fromMs, toMs }) {
  const rows = await connection.query(
    'SELECT startAt, endAt FROM pollingPeriod WHERE startAt < ? AND endAt > ? ORDER BY startAt',
    [toMs, fromMs]
  )
  const periods = []
  for (const row of rows) {
    const previous = periods[periods.length - 1]
    const endAt = Math.min(row.endAt, toMs)
    if (previous && row.startAt <= previous.endAt) previous.endAt = Math.max(previous.endAt, endAt)
    else periods.push({ startAt: Math.max(row.startAt, fromMs), endAt })
  }
  return periods
}
