// Mock of @op-engineering/op-sqlite 19.1 on real SQLite files. It reproduces the batch argument
// parsing of OPUtils.cpp, the scheduling of functions.ts and the ArrayBuffer result type.

import path from 'node:path'

import { Database } from 'node-sqlite3-wasm'

// node-sqlite3-wasm supports WAL only with an exclusive lock, so connections share one handle.
const handlesByPath = new Map()

function acquireHandle(filePath, readOnly) {
  if (!handlesByPath.has(filePath)) {
    const sqlite = new Database(filePath, { readOnly })
    sqlite.exec('PRAGMA locking_mode = EXCLUSIVE')
    handlesByPath.set(filePath, { sqlite, connectionCount: 0 })
  }
  const handle = handlesByPath.get(filePath)
  handle.connectionCount += 1
  return handle
}

function convertRow(row) {
  const convertValue = (value) => (ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value)
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, convertValue(value)]))
}

function expandBatchStatement([sql, params = []]) {
  if (typeof params[0] !== 'object' || params[0] === null) return [[sql, params]]
  return params.map((parameterList) => {
    if (!Array.isArray(parameterList)) throw new Error('Object is an object, expected an array')
    return [sql, parameterList]
  })
}

export const countOpenFiles = () => handlesByPath.size

export function open({ location, name, readOnly }) {
  const filePath = path.join(location, name)
  const handle = acquireHandle(filePath, readOnly)
  const { sqlite } = handle
  let isClosed = false

  function runStatement(sql, params) {
    if (isClosed) throw new Error('[op-sqlite][execute] database is closed')
    if (readOnly && /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(sql)) {
      throw new Error('attempt to write a readonly database')
    }
    return sqlite.all(sql, params)
  }

  return {
    execute: async (sql, params) => ({ rows: runStatement(sql, params).map(convertRow) }),

    async executeBatch(statements) {
      await new Promise((resolve) => setImmediate(resolve))
      const commands = statements.flatMap(expandBatchStatement)
      if (commands.length === 0) throw new Error('No SQL commands provided')
      runStatement('BEGIN TRANSACTION')
      try {
        for (const [sql, params] of commands) runStatement(sql, params)
        runStatement('COMMIT')
      } catch (error) {
        runStatement('ROLLBACK')
        throw error
      }
    },

    close() {
      isClosed = true
      handle.connectionCount -= 1
      if (handle.connectionCount > 0) return
      handlesByPath.delete(filePath)
      sqlite.close()
    }
  }
}
