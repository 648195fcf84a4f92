import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { Database } from 'node-sqlite3-wasm'

// The main file is last, so that an interrupted removal leaves no log without its database.
const FILE_SUFFIXES = ['-journal', '-wal', '']

// node-sqlite3-wasm has no shared memory, so WAL needs an exclusive lock and a single connection.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY`

function createConnection(sqlite) {
  const execute = async (sql, params) => sqlite.all(sql, params)
  return {
    query: execute,
    execute,
    async executeBatch(statements) {
      sqlite.exec('BEGIN')
      try {
        for (const [sql, params] of statements) sqlite.all(sql, params)
        sqlite.exec('COMMIT')
      } catch (error) {
        if (sqlite.inTransaction) sqlite.exec('ROLLBACK')
        throw error
      }
    },
    close: async () => sqlite.close()
  }
}

function openSqlite(filePath) {
  // The lock is a directory, which a killed process leaves behind.
  fs.rmSync(`${filePath}.lock`, { recursive: true, force: true })
  const sqlite = new Database(filePath)
  try {
    sqlite.exec(PRAGMAS)
  } catch (error) {
    sqlite.close()
    throw error
  }
  return sqlite
}

/**
 * The platform's `database` on real SQLite files in `directory`, which one process uses at a time.
 * `openReference` opens a copy of `referencePath`, so that parallel processes share no lock.
 */
export function createNodeDatabase({ directory, referencePath }) {
  const sqliteByFileName = new Map()
  const getPath = (fileName) => path.join(directory, fileName)
  const listSuffixes = (fileName) =>
    FILE_SUFFIXES.filter((suffix) => fs.existsSync(getPath(fileName + suffix)))
  fs.mkdirSync(directory, { recursive: true })

  return {
    async open(fileName) {
      const sqlite = openSqlite(getPath(fileName))
      sqliteByFileName.set(fileName, sqlite)
      return createConnection(sqlite)
    },

    async openReference() {
      const copyPath = getPath(`reference-${randomUUID()}.sqlite`)
      fs.copyFileSync(referencePath, copyPath, fs.constants.COPYFILE_FICLONE)
      return createConnection(new Database(copyPath, { readOnly: true }))
    },

    exists: async (fileName) => fs.existsSync(getPath(fileName)),

    getSizeBytes: async (fileName) =>
      listSuffixes(fileName)
        .map((suffix) => fs.statSync(getPath(fileName + suffix)).size)
        .reduce((total, sizeBytes) => total + sizeBytes, 0),

    async remove(fileName) {
      for (const suffix of listSuffixes(fileName)) fs.rmSync(getPath(fileName + suffix))
    },

    async rename(fromName, toName) {
      if (fs.existsSync(getPath(toName))) throw new Error(`toName "${toName}" already exists`)
      if (!fs.existsSync(getPath(fromName))) throw new Error(`fromName "${fromName}" is missing`)
      for (const suffix of listSuffixes(fromName)) {
        fs.renameSync(getPath(fromName + suffix), getPath(toName + suffix))
      }
    },

    async copy(fromName, toName, onProgress) {
      sqliteByFileName.get(fromName).run('VACUUM INTO ?', [getPath(toName)])
      onProgress(1)
    }
  }
}
