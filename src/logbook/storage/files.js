export const BACKUP_FILE_NAME = 'backup-outgoing.sqlite'
export const PICKED_FILE_NAME = 'restore-picked.sqlite'
export const STAGED_FILE_NAME = 'restore-staged.sqlite'

export function getLogbookFileName(demo) {
  return demo ? 'demo-logbook.sqlite' : 'logbook.sqlite'
}

/** Resolves to the result of `action(connection)` on the file, which it closes in every case. */
export async function withConnection(database, fileName, action) {
  const connection = await database.open(fileName)
  try {
    return await action(connection)
  } finally {
    await connection.close()
  }
}

/** Deletes the copies of a logbook that a killed backup or an uncommitted restore left behind. */
export function removeAbandonedFiles(database) {
  return Promise.all(
    [BACKUP_FILE_NAME, PICKED_FILE_NAME, STAGED_FILE_NAME].map(async (fileName) => {
      if (await database.exists(fileName)) await database.remove(fileName)
    })
  )
}
