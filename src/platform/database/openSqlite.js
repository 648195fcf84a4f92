import { open } from '@op-engineering/op-sqlite'
import pLimit from 'p-limit'

// The last statement fails on a file that is not a database, before anything is written to it.
const COMMON_STATEMENTS = [
  'PRAGMA busy_timeout = 5000',
  'PRAGMA temp_store = MEMORY',
  'SELECT count(*) FROM sqlite_schema'
]
const WRITER_STATEMENTS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = NORMAL',
  'PRAGMA foreign_keys = ON'
]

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
    const statements = isReadOnly ? COMMON_STATEMENTS : [...COMMON_STATEMENTS, ...WRITER_STATEMENTS]
    for (const sql of statements) await sqlite.execute(sql)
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
