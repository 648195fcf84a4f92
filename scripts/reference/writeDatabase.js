import { Database } from 'node-sqlite3-wasm'

const SCHEMA_SQL = `
  CREATE TABLE airframes (
    address INTEGER PRIMARY KEY, registration TEXT, type_code TEXT, is_military INTEGER NOT NULL);
  CREATE TABLE airframe_operators (address INTEGER PRIMARY KEY, airline_code TEXT);
  CREATE TABLE types (
    code TEXT PRIMARY KEY, name TEXT, short_name TEXT, silhouette TEXT) WITHOUT ROWID;
  CREATE TABLE airlines (code TEXT PRIMARY KEY, name TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE country_blocks (
    first_address INTEGER, last_address INTEGER, country TEXT NOT NULL,
    PRIMARY KEY (first_address, last_address)) WITHOUT ROWID;
  CREATE TABLE airports (
    ident TEXT NOT NULL, code TEXT NOT NULL, name TEXT NOT NULL, city TEXT NOT NULL,
    size TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL, elevation_ft INTEGER,
    x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL, runways TEXT NOT NULL);
  CREATE TABLE route_airports (
    id INTEGER PRIMARY KEY, code TEXT NOT NULL, city TEXT NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL);
  CREATE TABLE routes (callsign TEXT PRIMARY KEY, airport_ids TEXT NOT NULL) WITHOUT ROWID;`

function insertRows(database, tableName, rows) {
  if (rows.length === 0) return
  const placeholders = rows[0].map(() => '?').join(', ')
  const statement = database.prepare(`INSERT OR REPLACE INTO ${tableName} VALUES (${placeholders})`)
  try {
    for (const row of rows) statement.run(row)
  } finally {
    statement.finalize()
  }
}

/**
 * Creates the lookup at `filePath`. Each of `sources` maps table names to rows in column order, and
 * a row replaces the row of an earlier source that has the same primary key.
 */
export function writeDatabase(filePath, sources) {
  const database = new Database(filePath)
  try {
    database.exec(`PRAGMA journal_mode = OFF; ${SCHEMA_SQL} BEGIN`)
    for (const [tableName, rows] of sources.flatMap(Object.entries)) {
      insertRows(database, tableName, rows)
    }
    database.exec('COMMIT; VACUUM')
  } finally {
    database.close()
  }
}
