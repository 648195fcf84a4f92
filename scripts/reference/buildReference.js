import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { CACHE_DIRECTORY, OPENFLIGHTS_PATH, OUTPUT_DIRECTORY, TABLE_DIRECTORY } from './paths'
import { readDisplayNames, readOfflineFacts } from './readOfflineSources'
import { downloadSource, readSource, UPSTREAM_SOURCES } from './upstreamSources'
import { writeDatabase } from './writeDatabase'
import { writeFileAtomically } from './writeFileAtomically'

function hashFiles(filePaths) {
  const hash = createHash('sha256')
  for (const filePath of filePaths) hash.update(fs.readFileSync(filePath))
  return hash.digest('hex').slice(0, 16)
}

/** The tables and the code that the lookup is built from. The code pins the upstream commits. */
function listInputPaths() {
  const listFiles = (directory) =>
    fs
      .readdirSync(directory)
      .filter((fileName) => /(?<!\.spec)\.(js|json|csv)$/.test(fileName))
      .sort()
      .map((fileName) => path.join(directory, fileName))
  return [OPENFLIGHTS_PATH, ...listFiles(TABLE_DIRECTORY), ...listFiles(__dirname)]
}

async function readUpstreamTables({ download, sourceDirectory, cacheDirectory, sources }) {
  if (sourceDirectory) return sources.map((source) => readSource(source, sourceDirectory))
  const tables = []
  if (download) {
    for (const source of sources) tables.push(await downloadSource(source, cacheDirectory))
  }
  return tables
}

/**
 * Builds reference.sqlite and version.json in `outputDirectory`: the full stage with `download` or
 * `sourceDirectory`, otherwise the offline stage. An up-to-date file of that stage or a later one is
 * kept, except with `sourceDirectory`. A failure leaves the previous file in place.
 */
export async function buildReference({
  download = false,
  sourceDirectory = null,
  outputDirectory = OUTPUT_DIRECTORY,
  cacheDirectory = CACHE_DIRECTORY,
  sources = UPSTREAM_SOURCES
} = {}) {
  const databasePath = path.join(outputDirectory, 'reference.sqlite')
  const versionPath = path.join(outputDirectory, 'version.json')
  const inputHash = hashFiles(listInputPaths())

  if (!sourceDirectory && fs.existsSync(databasePath) && fs.existsSync(versionPath)) {
    const existing = JSON.parse(fs.readFileSync(versionPath, 'utf8'))
    const isUpToDate = existing.inputHash === inputHash && (!download || existing.stage === 'full')
    if (isUpToDate) return { databasePath, ...existing }
  }

  const upstream = await readUpstreamTables({ download, sourceDirectory, cacheDirectory, sources })
  writeFileAtomically(databasePath, (temporaryPath) => {
    writeDatabase(temporaryPath, [readOfflineFacts(), ...upstream, readDisplayNames()])
    fs.chmodSync(temporaryPath, 0o644)
    // An interruption after the rename must not leave a version.json of the previous file.
    fs.rmSync(versionPath, { force: true })
  })

  const stage = upstream.length > 0 ? 'full' : 'offline'
  const manifest = { version: hashFiles([databasePath]), stage, inputHash }
  writeFileAtomically(versionPath, (temporaryPath) => {
    fs.writeFileSync(temporaryPath, `${JSON.stringify(manifest, null, 2)}\n`)
  })
  return { databasePath, ...manifest }
}
