// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500

/** The right operand of `IN` for a JSON array bound as parameter 1. */
export const LIST_PARAMETER = '(SELECT value FROM json_each(?1))'

/**
 * Statements that process `rows`, which are arrays of parameters of equal length.
 * `buildSql` receives the `VALUES (?, ?), ...` clause of one statement.
 */
export function buildRowStatements(rows, buildSql) {
  const statements = []
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const statementRows = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT)
    const tuple = `(${statementRows[0].map(() => '?').join(', ')})`
    const values = `VALUES ${statementRows.map(() => tuple).join(', ')}`
    // On Hermes, `concat` is several times faster than `flat`.
    statements.push([buildSql(values), [].concat(...statementRows)])
  }
  return statements
}

/** Binds `list` to each statement that has a `LIST_PARAMETER`. An empty list needs no statement. */
export function buildListStatements(list, sqlStatements) {
  if (list.length === 0) return []
  const params = [JSON.stringify(list)]
  return sqlStatements.map((sql) => (sql.includes(LIST_PARAMETER) ? [sql, params] : [sql]))
}

/** Groups records by `flightId`, in their order. */
export function groupByFlightId(records) {
  const groups = new Map()
  for (const record of records) {
    if (groups.has(record.flightId)) groups.get(record.flightId).push(record)
    else groups.set(record.flightId, [record])
  }
  return groups
}

/** Whether `error` is SQLITE_CORRUPT or SQLITE_NOTADB. Adapters pass on only the message. */
export function isCorruptionError(error) {
  return /disk image is malformed|malformed database|not a database|fts5: corrupt/i.test(
    error.message
  )
}
