/** Resolves to the JSON value stored under `key`, or null. */
export async function getMetadata(connection, key) {
  const [row] = await connection.query('SELECT value FROM metadata WHERE key = ?', [key])
  return row ? JSON.parse(row.value) : null
}

/** Statements that store each JSON value of `valuesByKey`. */
export function buildMetadataStatements(valuesByKey) {
  return Object.entries(valuesByKey).map(([key, value]) => [
    'INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)]
  ])
}
