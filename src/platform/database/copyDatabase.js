import { getFileSizeBytes } from '../fileSystem'
import {
  assertTargetIsAbsent,
  getDatabaseDirectory,
  getDatabasePath,
  removeDatabase
} from './databaseFiles'
import { openSqlite } from './openSqlite'

const PROGRESS_INTERVAL_MS = 250

const USED_BYTES_SQL = `
  SELECT (page_count - freelist_count) * page_size AS usedBytes
  FROM pragma_page_count(), pragma_freelist_count(), pragma_page_size()`

// VACUUM INTO reports no progress, so the size of its output file stands for it.
function startProgressTimer({ path, expectedBytes, onProgress }) {
  let isRunning = true
  const timerId = setInterval(async () => {
    const sizeBytes = await getFileSizeBytes(path)
    if (isRunning) onProgress(Math.min(sizeBytes / expectedBytes, 1))
  }, PROGRESS_INTERVAL_MS)

  return function stopProgressTimer() {
    isRunning = false
    clearInterval(timerId)
  }
}

async function writeSnapshot(source, path, onProgress) {
  const [{ usedBytes }] = await source.execute(USED_BYTES_SQL)
  const stopProgressTimer = startProgressTimer({ path, expectedBytes: usedBytes, onProgress })
  try {
    await source.execute('VACUUM INTO ?', [path])
  } finally {
    stopProgressTimer()
  }
}

/** Writes a snapshot on a connection of its own, which blocks neither reads nor writes. */
export async function copyDatabase(fromName, toName, onProgress) {
  await assertTargetIsAbsent(toName)
  const source = await openSqlite({
    directory: getDatabaseDirectory(),
    fileName: fromName,
    isReadOnly: true
  })
  try {
    await writeSnapshot(source, getDatabasePath(toName), onProgress)
  } catch (error) {
    await removeDatabase(toName)
    throw error
  } finally {
    await source.close()
  }
  onProgress(1)
}
