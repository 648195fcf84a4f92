import pLimit from 'p-limit'

import { copyDatabase } from './copyDatabase'
import { getDatabaseSizeBytes, hasDatabase, removeDatabase, renameDatabase } from './databaseFiles'
import { openConnection } from './openConnection'
import { openReference } from './openReference'

export function createDatabase() {
  const enqueue = pLimit(1)
  return {
    open: openConnection,
    openReference: () => enqueue(openReference),
    exists: hasDatabase,
    getSizeBytes: getDatabaseSizeBytes,
    remove: removeDatabase,
    rename: renameDatabase,
    copy: copyDatabase
  }
}
