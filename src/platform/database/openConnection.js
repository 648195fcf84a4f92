import { getDatabaseDirectory, prepareDatabaseDirectory } from './databaseFiles'
import { openSqlite } from './openSqlite'

/** Opens `fileName` with a second connection for `query`, so that reads never delay writes. */
export async function openConnection(fileName) {
  await prepareDatabaseDirectory()
  const file = { directory: getDatabaseDirectory(), fileName }
  const writer = await openSqlite({ ...file, isReadOnly: false })
  const reader = await openSqlite({ ...file, isReadOnly: true }).catch(async (error) => {
    await writer.close()
    throw error
  })

  return {
    query: reader.execute,
    execute: writer.execute,
    executeBatch: writer.executeBatch,
    async close() {
      // The last connection to close merges the WAL into the main file, unless it is read-only.
      await reader.close()
      await writer.close()
    }
  }
}
