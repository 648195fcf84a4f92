import { wrap } from 'comlink'

import { GENERATED_ASSETS_PATH } from '../routes'

const REFERENCE_URL = `${GENERATED_ASSETS_PATH}/reference/reference.sqlite`

function wrapConnection(connection) {
  return {
    query: (sql, params) => connection.execute(sql, params),
    execute: (sql, params) => connection.execute(sql, params),
    executeBatch: (statements) => connection.executeBatch(statements),
    close: () => connection.close()
  }
}

/**
 * Starts the SQLite worker. Returns the `database` member of the platform with access to whole
 * files, or null when another tab holds the files.
 */
export async function startBrowserDatabase() {
  const worker = wrap(new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' }))
  const filePool = await worker.acquireFilePool()
  if (!filePool) return null

  return {
    database: {
      open: async (fileName) => wrapConnection(await filePool.open(fileName)),
      openReference: async () => wrapConnection(await filePool.openUrl(REFERENCE_URL)),
      exists: (fileName) => filePool.exists(fileName),
      getSizeBytes: (fileName) => filePool.getSizeBytes(fileName),
      remove: (fileName) => filePool.remove(fileName),
      rename: (fromName, toName) => filePool.rename(fromName, toName),
      async copy(fromName, toName, onProgress) {
        await filePool.copy(fromName, toName)
        onProgress(1)
      }
    },
    readFile: (fileName) => filePool.readFile(fileName),
    writeFile: (fileName, bytes) => filePool.writeFile(fileName, bytes)
  }
}
