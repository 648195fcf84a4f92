import { open } from '@op-engineering/op-sqlite'
import pLimit from 'p-limit'

const COMMON_PRAGMAS = ['busy_timeout = 5000', 'temp_store = MEMORY']
const WRITER_PRAGMAS = ['journal_mode = WAL', 'synchronous = NORMAL', 'foreign_keys = ON']

// Fails on a file that is not a database or has a malformed schema, before anything is written.
async function configureConnection(sqlite, isReadOnly) {
  const pragmas = isReadOnly ? COMMON_PRAGMAS : [...COMMON_PRAGMAS, ...WRITER_PRAGMAS]
  for (const pragma of pragmas) await sqlite.execute(`PRAGMA ${pragma}`)
  // The first read opens the WAL. A connection that never opened it does not remove it on close.
  await sqlite.execute('SELECT count(*) FROM sqlite_schema')
}

function convertBlobs(rows) {
  for (const row of rows) {
    for (const column in row) {
      if (row[column] instanceof ArrayBuffer) row[column] = new Uint8Array(row[column])
    }
  }
  return rows
}

// op-sqlite reads a parameter list that starts with an object, such as a blob, as a list of
// parameter lists. Passing that nested form for every statement is unambiguous.
const nestParameters = ([sql, params = []]) => [sql, [params]]

/**
 * Opens one native connection, which has its own thread. Its operations run in call order:
 * op-sqlite alone lets `execute` overtake a queued batch, and its `close` interrupts both.
 */
export async function openSqlite({ directory, fileName, isReadOnly }) {
  const sqlite = open({ location: directory, name: fileName, readOnly: isReadOnly })
  try {
    await configureConnection(sqlite, isReadOnly)
  } catch (error) {
    sqlite.close()
    throw error
  }

  const enqueue = pLimit(1)
  return {
    execute: (sql, params) =>
      enqueue(async () => convertBlobs((await sqlite.execute(sql, params)).rows)),
    executeBatch: (statements) =>
      enqueue(async () => {
        if (statements.length > 0) await sqlite.executeBatch(statements.map(nestParameters))
      }),
    close: () => enqueue(() => sqlite.close())
  }
}
