import { buildRowStatements } from './sql'

const RECENT_ALERT_COUNT = 200

/** Statements that store `alerts`. An older alert stays only while its cooldown runs. */
export function buildAlertStatements(alerts) {
  if (alerts.length === 0) return []
  return [
    ...buildRowStatements(
      alerts.map((alert) => [
        alert.ruleId,
        alert.hex,
        alert.flightId,
        alert.cooldownUntil,
        JSON.stringify(alert)
      ]),
      (values) => `INSERT INTO alert (ruleId, hex, flightId, cooldownUntil, data) ${values}`
    ),
    [
      `DELETE FROM alert
       WHERE id <= (SELECT MAX(id) FROM alert) - ${RECENT_ALERT_COUNT} AND cooldownUntil <= ?`,
      [alerts[alerts.length - 1].at]
    ]
  ]
}

/** Resolves to `{ ruleId, hex, cooldownUntil }` for each cooldown that runs at `nowMs`. */
export function loadCooldowns(connection, nowMs) {
  return connection.query(
    `SELECT ruleId, hex, MAX(cooldownUntil) AS cooldownUntil
     FROM alert WHERE cooldownUntil > ? GROUP BY ruleId, hex`,
    [nowMs]
  )
}

/**
 * Resolves to the alerts as they were written, newest first, each with a unique `id`.
 * `flightId` is null when that flight is no longer in the logbook.
 */
export async function listRecentAlerts(connection, { limit = RECENT_ALERT_COUNT } = {}) {
  const rows = await connection.query(
    `SELECT alert.id, flight.id AS flightId, data
     FROM alert LEFT JOIN flight ON flight.id = alert.flightId ORDER BY alert.id DESC LIMIT ?`,
    [limit]
  )
  return rows.map(({ id, flightId, data }) => ({ ...JSON.parse(data), id, flightId }))
}
