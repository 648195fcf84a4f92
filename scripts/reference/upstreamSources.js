import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { readAircraftDatabase } from './readAircraftDatabase'
import { readStandingData } from './readStandingData'
import { writeFileAtomically } from './writeFileAtomically'

const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000

const AIRCRAFT_DATABASE_COMMIT = '0f09652af88efd054c762f8190d56425b9fc6561'
const STANDING_DATA_COMMIT = '298678d8694a5b787ffdc17367c4b48f6ca43f66'

// In ascending priority: the standing data has the better airline names.
export const UPSTREAM_SOURCES = [
  {
    fileName: 'indexedDB.zip',
    commit: AIRCRAFT_DATABASE_COMMIT,
    url: `https://raw.githubusercontent.com/Mictronics/aircraft-database/${AIRCRAFT_DATABASE_COMMIT}/indexedDB.zip`,
    sha256: 'd7382ef0ac98cd9d165f379877b78690be83a769a03ee346a73a32b555f08e77',
    readTables: readAircraftDatabase
  },
  {
    fileName: 'standing-data.tar.gz',
    commit: STANDING_DATA_COMMIT,
    url: `https://github.com/vradarserver/standing-data/archive/${STANDING_DATA_COMMIT}.tar.gz`,
    // GitHub does not keep the checksums of its generated archives stable.
    sha256: null,
    readTables: readStandingData
  }
]

function parseSource(source, bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex')
  if (source.sha256 && sha256 !== source.sha256) {
    throw new Error(`SHA-256 is ${sha256}, expected ${source.sha256}`)
  }
  return source.readTables(bytes)
}

/** The table rows of `source`, from its file in `directory`. */
export function readSource(source, directory) {
  const filePath = path.join(directory, source.fileName)
  try {
    return parseSource(source, fs.readFileSync(filePath))
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error })
  }
}

/** The table rows of `source`, downloaded once. Only a file that parses is cached. */
export async function downloadSource(source, cacheDirectory) {
  const commitDirectory = path.join(cacheDirectory, source.commit)
  const cachePath = path.join(commitDirectory, source.fileName)
  if (fs.existsSync(cachePath)) return readSource(source, commitDirectory)

  try {
    const response = await fetch(source.url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) })
    if (!response.ok) throw new Error(`HTTP status ${response.status}`)
    const bytes = Buffer.from(await response.arrayBuffer())
    const tables = parseSource(source, bytes)
    writeFileAtomically(cachePath, (temporaryPath) => fs.writeFileSync(temporaryPath, bytes))
    return tables
  } catch (error) {
    throw new Error(
      `Cannot download ${source.url}: ${error.cause?.message ?? error.message}\n` +
        `Check the network connection, or save it as DIR/${source.fileName} and run ` +
        '"npm run build:reference -- --source-directory DIR".',
      { cause: error }
    )
  }
}
