import { wrap } from 'comlink'

import { GENERATED_ASSETS_PATH } from '../routes'

const REFERENCE_URL = `${GENERATED_ASSETS_PATH}/reference/reference.sqlite`

/**
 * Starts the SQLite worker. Returns the `database` member of the platform with access to whole
 * files, or null when another tab holds the files.
 */
export async function startBrowserDatabase(trackCalls) {
  const worker = wrap(new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' }))
  const filePool = await worker.acquireFilePool()
  if (!filePool) return null

  function wrapConnection(connection) {
    const execute = trackCalls((sql, params) => connection.execute(sql, params))
    return {
      execute,
      query: execute,
      executeBatch: trackCalls((statements) => connection.executeBatch(statements)),
      close: trackCalls(() => connection.close())
    }
  }

  return {
    database: {
      open: trackCalls((fileName) => filePool.open(fileName).then(wrapConnection)),
      openReference: trackCalls(() => filePool.openUrl(REFERENCE_URL).then(wrapConnection)),
      exists: trackCalls((fileName) => filePool.exists(fileName)),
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
