import { proxy } from 'comlink'

const SPARE_FILE_COUNT = 4
const PRAGMAS = `
  PRAGMA synchronous = OFF; PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;
  SELECT count(*) FROM sqlite_schema`

function exposeConnection(database) {
  const execute = (sql, params) => database.selectObjects(sql, params?.length ? params : undefined)
  return proxy({
    execute,
    executeBatch(statements) {
      database.exec('BEGIN')
      try {
        statements.forEach(([sql, params]) => execute(sql, params))
        database.exec('COMMIT')
      } catch (error) {
        database.exec('ROLLBACK')
        throw error
      }
    },
    close: () => database.close()
  })
}

/** The database directory of the preview, on an OPFS pool of sqlite-wasm. Runs in the worker. */
export function createFilePool(sqlite, pool) {
  // The pool imports only well-formed SQLite files, so any other file is kept in memory.
  const malformedFiles = new Map()

  const getPath = (fileName) => `/${fileName}`
  const reserveFiles = () => pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT)
  const readFile = (fileName) => malformedFiles.get(fileName) ?? pool.exportFile(getPath(fileName))

  function exists(fileName) {
    return malformedFiles.has(fileName) || pool.getFileNames().includes(getPath(fileName))
  }

  function remove(fileName) {
    malformedFiles.delete(fileName)
    pool.unlink(getPath(fileName))
    pool.unlink(getPath(`${fileName}-journal`))
  }

  async function writeFile(fileName, bytes) {
    remove(fileName)
    await reserveFiles()
    try {
      pool.importDb(getPath(fileName), bytes)
    } catch {
      malformedFiles.set(fileName, bytes)
    }
  }

  async function openDatabase(fileName) {
    if (malformedFiles.get(fileName)?.length > 0) throw new Error('file is not a database')
    malformedFiles.delete(fileName)
    await reserveFiles()
    const database = new pool.OpfsSAHPoolDb(getPath(fileName))
    try {
      return database.exec(PRAGMAS)
    } catch (error) {
      database.close()
      throw error
    }
  }

  return {
    exists,
    readFile,
    remove,
    writeFile,
    getSizeBytes: (fileName) => (exists(fileName) ? readFile(fileName).length : 0),
    open: async (fileName) => exposeConnection(await openDatabase(fileName)),

    /** Opens the SQLite file at `url` read-only, in memory. */
    async openUrl(url) {
      const response = await fetch(url)
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`)
      const bytes = new Uint8Array(await response.arrayBuffer())
      const { capi, oo1, wasm } = sqlite
      const database = new oo1.DB()
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY
      const pointer = wasm.allocFromTypedArray(bytes)
      database.checkRc(
        capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags)
      )
      return exposeConnection(database)
    },

    async rename(fromName, toName) {
      if (exists(toName)) throw new Error(`Cannot rename ${fromName}: ${toName} exists`)
      await writeFile(toName, readFile(fromName))
      remove(fromName)
    },

    async copy(fromName, toName) {
      const database = await openDatabase(fromName)
      try {
        database.exec({ sql: 'VACUUM INTO ?', bind: [getPath(toName)] })
      } finally {
        database.close()
      }
    }
  }
}
