import { lightFormat } from 'date-fns/lightFormat'

import { BACKUP_FILE_NAME, getLogbookFileName, withConnection } from '../storage/files'
import { buildMetadataStatements } from '../storage/metadata'

/**
 * Saves a snapshot of the open `logbook`, with `settings`, through the share sheet. Logging
 * continues meanwhile. Rejects when the file cannot be written, and leaves no partial file.
 *
 * @param {object} options
 * @param {object} options.settings Receivers, rules and settings, as any JSON object.
 * @param {(fraction: number) => void} options.onProgress
 */
export async function createBackup({ database, files, clock, logbook, settings, onProgress }) {
  const backup = { createdAt: clock.getNowMs(), demo: logbook.demo, settings }
  const date = lightFormat(backup.createdAt, 'yyyy-MM-dd')
  const sharedFileName = `rooftop-radar-${backup.demo ? 'demo-' : ''}backup-${date}.sqlite`
  await database.remove(BACKUP_FILE_NAME)
  try {
    await database.copy(getLogbookFileName(backup.demo), BACKUP_FILE_NAME, onProgress)
    await withConnection(database, BACKUP_FILE_NAME, (connection) =>
      connection.executeBatch(buildMetadataStatements({ backup }))
    )
    await files.shareDatabase(BACKUP_FILE_NAME, sharedFileName)
  } finally {
    await database.remove(BACKUP_FILE_NAME)
  }
}
