import initializeSqlite from '@sqlite.org/sqlite-wasm'
import { expose, proxy } from 'comlink'

import { createFilePool } from './createFilePool'

// After a reload, the worker of the previous page holds the lock for a moment.
const LOCK_TIMEOUT_MS = 4000

/** Resolves to whether this worker got the lock, which it then holds until it terminates. */
function acquireLock() {
  return new Promise((resolve) => {
    const holdLock = () => new Promise(() => resolve(true))
    navigator.locks
      .request('preview:database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => resolve(false))
  })
}

expose({
  async acquireFilePool() {
    const [hasLock, sqlite] = await Promise.all([acquireLock(), initializeSqlite()])
    if (!hasLock) return null
    return proxy(createFilePool(sqlite, await sqlite.installOpfsSAHPoolVfs()))
  }
})
