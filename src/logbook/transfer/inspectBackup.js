import { getStorageInfo } from '../queries/storageInfo'
import { withConnection } from '../storage/files'
import { getMetadata } from '../storage/metadata'
import { migrateDatabase, readFormat } from '../storage/migrations'
import { isCorruptionError } from '../storage/sql'

/**
 * @typedef {object} BackupContents
 * @property {'ok'} kind
 * @property {number} createdAt
 * @property {boolean} demo A backup of the demo logbook replaces only the demo logbook.
 * @property {object} settings As passed to `createBackup`.
 * @property {number} sizeBytes
 * @property {number} flightCount
 * @property {?number} firstFlightAt
 * @property {?number} lastFlightAt
 */

const SCRATCH_FILE_NAME = 'restore-schema.sqlite'

async function describeSchema(connection) {
  const rows = await connection.execute('SELECT type, name FROM sqlite_schema ORDER BY name')
  return JSON.stringify(rows)
}

async function describeCurrentSchema(database) {
  await database.remove(SCRATCH_FILE_NAME)
  try {
    return await withConnection(database, SCRATCH_FILE_NAME, async (connection) => {
      await migrateDatabase(connection, 0)
      return describeSchema(connection)
    })
  } finally {
    await database.remove(SCRATCH_FILE_NAME)
  }
}

async function hasIntactTables(connection, onProgress) {
  const tables = await connection.execute("SELECT name FROM sqlite_schema WHERE type = 'table'")
  for (const [index, { name }] of tables.entries()) {
    const [{ result }] = await connection.execute(
      'SELECT integrity_check AS result FROM pragma_integrity_check(?)',
      [name]
    )
    if (result !== 'ok') return false
    onProgress((index + 1) / tables.length)
  }
  return true
}

async function readContents(connection, { sizeBytes, expectedSchema, onProgress }) {
  const format = await readFormat(connection)
  if (format.kind === 'newerVersion') return { kind: 'newerVersion' }
  if (format.kind !== 'supported') return { kind: 'foreign' }

  // SQLite pads an incomplete last page with zeros instead of reporting it.
  const [{ expectedBytes }] = await connection.execute(
    'SELECT page_count * page_size AS expectedBytes FROM pragma_page_count, pragma_page_size'
  )
  if (sizeBytes < expectedBytes) return { kind: 'damaged' }
  if (!(await hasIntactTables(connection, onProgress))) return { kind: 'damaged' }

  await migrateDatabase(connection, format.version)
  if ((await describeSchema(connection)) !== expectedSchema) return { kind: 'damaged' }
  const backup = await getMetadata(connection, 'backup')
  if (!backup) return { kind: 'foreign' }
  const { flightCount } = await getStorageInfo(connection)
  const [flightTimes] = await connection.query(
    `SELECT (SELECT firstSeenAt FROM flight ORDER BY id LIMIT 1) AS firstFlightAt,
       (SELECT firstSeenAt FROM flight ORDER BY id DESC LIMIT 1) AS lastFlightAt`
  )
  return { ...backup, ...flightTimes, sizeBytes, flightCount, kind: 'ok' }
}

function getFailureKind(error) {
  if (/not a database/i.test(error.message)) return 'foreign'
  return isCorruptionError(error) || error instanceof SyntaxError ? 'damaged' : 'unavailable'
}

/**
 * Validates the private copy `fileName` of a backup and migrates it to the current version.
 *
 * @returns {Promise<BackupContents | { kind: 'foreign' | 'newerVersion' | 'damaged' | 'unavailable' }>}
 *   `damaged` includes a truncated file. `unavailable` is an I/O error, such as a full disk.
 */
export async function inspectBackup(database, fileName, onProgress) {
  try {
    const sizeBytes = await database.getSizeBytes(fileName)
    const expectedSchema = await describeCurrentSchema(database)
    return await withConnection(database, fileName, (connection) =>
      readContents(connection, { sizeBytes, expectedSchema, onProgress })
    )
  } catch (error) {
    return { kind: getFailureKind(error) }
  }
}
