import {
  getLogbookFileName,
  PICKED_FILE_NAME,
  STAGED_FILE_NAME,
  withConnection
} from '../storage/files'
import { getMetadata } from '../storage/metadata'
import { inspectBackup } from './inspectBackup'

// The file name is the state of a restore: picked, staged once it is validated, then committed.
const COMMITTED_FILE_NAME = 'restore-committed.sqlite'
const SETTINGS_FILE_NAME = 'restore-settings.sqlite'

/** Deletes a backup that was staged but not committed. */
export async function cancelRestore(database) {
  await database.remove(PICKED_FILE_NAME)
  await database.remove(STAGED_FILE_NAME)
}

/**
 * Lets the user pick a backup and validates a copy of it. Changes nothing else. After `ok`, call
 * `commitRestore` or `cancelRestore`.
 *
 * @param {{ database, files, onProgress: (fraction: number) => void }} options
 * @returns {Promise<object>} `{ kind: 'cancelled' }`, or the result of `inspectBackup`.
 */
export async function stageRestore({ database, files, onProgress }) {
  await cancelRestore(database)
  try {
    const picked = await files.pickDatabase(PICKED_FILE_NAME)
    if (picked.kind !== 'ok') return picked
    const contents = await inspectBackup(database, PICKED_FILE_NAME, onProgress)
    if (contents.kind === 'ok') await database.rename(PICKED_FILE_NAME, STAGED_FILE_NAME)
    return contents
  } finally {
    await database.remove(PICKED_FILE_NAME)
  }
}

/**
 * Commits the staged backup. Close the logbook first, and call `openLogbook` afterwards: it
 * replaces the logbook and returns the `restoredSettings`.
 */
export function commitRestore(database) {
  return database.rename(STAGED_FILE_NAME, COMMITTED_FILE_NAME)
}

/** Completes a committed restore. A process that is killed at any step can repeat all of them. */
export async function finishRestore(database) {
  if (!(await database.exists(COMMITTED_FILE_NAME))) return
  const { demo, settings } = await withConnection(database, COMMITTED_FILE_NAME, (connection) =>
    getMetadata(connection, 'backup')
  )
  // The settings have a file of their own, since they also decide which logbook the app opens.
  await database.remove(SETTINGS_FILE_NAME)
  await withConnection(database, SETTINGS_FILE_NAME, (connection) =>
    connection.execute('CREATE TABLE settings AS SELECT ? AS value', [JSON.stringify(settings)])
  )
  await database.remove(getLogbookFileName(demo))
  await database.rename(COMMITTED_FILE_NAME, getLogbookFileName(demo))
}

/** Resolves to the restored settings that the app has not confirmed yet, or null. */
export async function readRestoredSettings(database) {
  if (!(await database.exists(SETTINGS_FILE_NAME))) return null
  const [{ value }] = await withConnection(database, SETTINGS_FILE_NAME, (connection) =>
    connection.execute('SELECT value FROM settings')
  )
  return JSON.parse(value)
}

/** Ends a restore. Call it once the `restoredSettings` are in persistent storage. */
export function confirmRestoredSettings(database) {
  return database.remove(SETTINGS_FILE_NAME)
}
