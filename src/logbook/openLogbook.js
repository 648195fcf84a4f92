import { createLogbook } from './createLogbook'
import { getLogbookFileName, removeAbandonedFiles } from './storage/files'
import { migrateDatabase, readFormat } from './storage/migrations'
import { isCorruptionError } from './storage/sql'
import { finishRestore, readRestoredSettings } from './transfer/restore'

async function prepareLogbook(options) {
  const { kind, version } = await readFormat(options.connection)
  if (kind === 'foreign') return { kind: 'corrupt' }
  if (kind === 'newerVersion') return { kind }
  await migrateDatabase(options.connection, version)
  return { kind: 'ok', logbook: await createLogbook(options) }
}

/**
 * Opens the real or the demo logbook, after completing a committed restore or discarding an
 * uncommitted one. A file that cannot be used is left as it is; see `archiveLogbook`.
 *
 * @param {object} options
 * @param {() => void} [options.onCorruption] Called when a later operation finds a damaged page.
 * @returns {Promise<object>} `{ kind: 'ok', logbook, restoredSettings }`, `{ kind: 'corrupt' }`,
 *   `{ kind: 'newerVersion' }` or `{ kind: 'unavailable' }`. `restoredSettings` is null, or the
 *   `settings` of a restored backup until `confirmRestoredSettings` is called.
 */
export async function openLogbook({ database, clock, demo = false, onCorruption = () => {} }) {
  let connection = null
  let result
  try {
    await removeAbandonedFiles(database)
    await finishRestore(database)
    const restoredSettings = await readRestoredSettings(database)
    connection = await database.open(getLogbookFileName(demo))
    result = await prepareLogbook({ connection, clock, demo, onCorruption })
    if (result.kind === 'ok') return { ...result, restoredSettings }
  } catch (error) {
    result = { kind: isCorruptionError(error) ? 'corrupt' : 'unavailable' }
  }
  await connection?.close()
  return result
}

/** Renames the closed logbook, so that the next open starts a new one. Resolves to the new name. */
export async function archiveLogbook({ database, clock, demo = false }) {
  const fileName = getLogbookFileName(demo)
  const timestamp = new Date(clock.getNowMs()).toISOString().replace(/[:.]/g, '-')
  const archiveFileName = fileName.replace('.sqlite', `-${timestamp}.sqlite`)
  await database.rename(fileName, archiveFileName)
  return archiveFileName
}

/** Deletes every demo record. The demo logbook must be closed. */
export function deleteDemoLogbook(database) {
  return database.remove(getLogbookFileName(true))
}
