/** `PRAGMA application_id` of every logbook and backup: "RRdr" in ASCII. */
const APPLICATION_ID = 0x52526472

const FLIGHT_ID = 'flightId INTEGER NOT NULL REFERENCES flight ON DELETE CASCADE'

const VERSION_1 = [
  `PRAGMA application_id = ${APPLICATION_ID}`,
  'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',

  `CREATE TABLE flight (
    id INTEGER PRIMARY KEY, state TEXT NOT NULL, hex TEXT NOT NULL, receiverIds TEXT NOT NULL,
    firstSeenAt INTEGER NOT NULL, lastSeenAt INTEGER NOT NULL,
    callsign TEXT, registration TEXT, typeCode TEXT, operator TEXT, silhouette TEXT,
    military INTEGER NOT NULL, isSurfaceObject INTEGER NOT NULL, demo INTEGER NOT NULL,
    maxAltFt INTEGER, minAltFt INTEGER, minDistNm REAL, maxDistNm REAL, maxGsKt REAL, route TEXT)`,
  'CREATE INDEX flightByHex ON flight (hex)',
  'CREATE INDEX longFlightByEnd ON flight (lastSeenAt) WHERE lastSeenAt - firstSeenAt > 7200000',
  `CREATE TABLE openFlight (${FLIGHT_ID} PRIMARY KEY, resumeState TEXT)`,
  `CREATE VIRTUAL TABLE flightSearch USING fts5 (
    terms, content = '', contentless_delete = 1, detail = none, tokenize = "ascii tokenchars '_'")`,
  // A newest-first search decodes each index page that it touches, and merge work is counted in
  // pages. Small pages shorten both.
  "INSERT INTO flightSearch (flightSearch, rank) VALUES ('pgsz', 500)",
  // Deleted entries leave in the regular merges. A merge of only deleted entries, which deletemerge
  // would start, writes no page and so runs to its end within one transaction.
  "INSERT INTO flightSearch (flightSearch, rank) VALUES ('deletemerge', 0)",
  "INSERT INTO flightSearch (flightSearch, rank) VALUES ('automerge', 2)",

  `CREATE TABLE track (${FLIGHT_ID} PRIMARY KEY, data BLOB NOT NULL)`,
  `CREATE TABLE trackChunk (id INTEGER PRIMARY KEY, ${FLIGHT_ID}, data BLOB NOT NULL)`,
  'CREATE INDEX trackChunkByFlight ON trackChunk (flightId)',

  `CREATE TABLE sighting (
    ${FLIGHT_ID}, kind TEXT NOT NULL, at INTEGER NOT NULL, value REAL, detail REAL,
    PRIMARY KEY (flightId, kind)) WITHOUT ROWID`,
  'CREATE INDEX sightingByKind ON sighting (kind, at, flightId)',
  `CREATE TABLE sightingCard (
    ${FLIGHT_ID} PRIMARY KEY, at INTEGER NOT NULL, isOnlyNewAirframe INTEGER NOT NULL)`,
  'CREATE INDEX sightingCardByTime ON sightingCard (isOnlyNewAirframe, at, flightId)',

  `CREATE TABLE airframe (
    hex TEXT PRIMARY KEY, registration TEXT, typeCode TEXT, operator TEXT,
    military INTEGER NOT NULL, demo INTEGER NOT NULL, firstSeenAt INTEGER NOT NULL,
    flightCount INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE TABLE typeFrequency (
    typeCode TEXT PRIMARY KEY, flightCount INTEGER NOT NULL) WITHOUT ROWID`,

  `CREATE TABLE quarterCount (
    scope TEXT, day INTEGER, counts TEXT NOT NULL, PRIMARY KEY (scope, day)) WITHOUT ROWID`,
  `CREATE TABLE dayCount (
    dimension TEXT, scope TEXT, day INTEGER, key, flightCount INTEGER NOT NULL,
    PRIMARY KEY (dimension, scope, day, key)) WITHOUT ROWID`,
  'CREATE INDEX emptyDayCount ON dayCount (flightCount) WHERE flightCount = 0',
  `CREATE TABLE totalCount (
    dimension TEXT, scope TEXT, key, flightCount INTEGER NOT NULL,
    PRIMARY KEY (dimension, scope, key)) WITHOUT ROWID`,
  'CREATE INDEX emptyTotalCount ON totalCount (flightCount) WHERE flightCount = 0',
  `CREATE TABLE dayRecord (
    kind TEXT, scope TEXT, day INTEGER, score REAL, flightId INTEGER,
    PRIMARY KEY (kind, scope, day)) WITHOUT ROWID`,
  'CREATE INDEX dayRecordByFlight ON dayRecord (flightId)',
  `CREATE TABLE latestFlight (
    hex TEXT, scope TEXT, flightId INTEGER, PRIMARY KEY (hex, scope)) WITHOUT ROWID`,
  'CREATE INDEX latestFlightByTime ON latestFlight (scope, flightId)',

  'CREATE TABLE pollingPeriod (startAt INTEGER PRIMARY KEY, endAt INTEGER NOT NULL) WITHOUT ROWID',
  'CREATE TABLE coverageOrigin (id INTEGER PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL)',
  `CREATE TABLE coverage (
    originId INTEGER, receiverId TEXT, sectorIndex INTEGER, at INTEGER, distanceNm REAL NOT NULL,
    PRIMARY KEY (originId, receiverId, sectorIndex, at)) WITHOUT ROWID`,
  `CREATE TABLE alert (
    id INTEGER PRIMARY KEY, ruleId TEXT NOT NULL, hex TEXT NOT NULL, flightId INTEGER,
    cooldownUntil INTEGER NOT NULL, data TEXT NOT NULL)`
]

// Append only: the statements at index N upgrade version N to version N + 1.
const MIGRATIONS = [VERSION_1]

const SCHEMA_VERSION = MIGRATIONS.length

/** Resolves to `{ kind: 'empty' | 'foreign' | 'newerVersion' | 'supported', version }`. */
export async function readFormat(connection) {
  const [{ applicationId, version, objectCount }] = await connection.execute(
    `SELECT application_id AS applicationId, user_version AS version,
       (SELECT COUNT(*) FROM sqlite_schema) AS objectCount
     FROM pragma_application_id, pragma_user_version`
  )
  if (applicationId === APPLICATION_ID) {
    return { kind: version > SCHEMA_VERSION ? 'newerVersion' : 'supported', version }
  }
  return { kind: objectCount === 0 && version === 0 ? 'empty' : 'foreign', version }
}

/** Upgrades the database from `fromVersion` to `SCHEMA_VERSION`, one transaction per version. */
export async function migrateDatabase(connection, fromVersion) {
  for (let version = fromVersion; version < SCHEMA_VERSION; version++) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`]
    await connection.executeBatch(statements.map((sql) => [sql]))
  }
}
