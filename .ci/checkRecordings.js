// Checks the replay command against the known results of real decoder recordings.
// Usage: tsx .ci/checkRecordings.js DATA_DIRECTORY (with recordings/, samples/ and upstream/)
import { execFile } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { isDeepStrictEqual, promisify } from 'node:util'

import { createTemporaryDirectory } from '../scripts/createTemporaryDirectory'
import { buildReference } from '../scripts/reference'
import { REPLAY_CASES } from './replayCases'

const REPLAY_COMMAND = ['run', '--silent', 'replay', '--']
const MAX_OUTPUT_BYTES = 100_000_000

async function runReplay(filePath, options) {
  const { stdout } = await promisify(execFile)('npm', [...REPLAY_COMMAND, filePath, ...options], {
    cwd: path.resolve(__dirname, '..'),
    maxBuffer: MAX_OUTPUT_BYTES
  })
  return JSON.parse(stdout)
}

/** Builds both stages of the lookup in `directory` and returns their paths. */
async function buildReferences(directory, sourceDirectory) {
  const offline = await buildReference({ outputDirectory: path.join(directory, 'offline') })
  const full = await buildReference({
    outputDirectory: path.join(directory, 'full'),
    sourceDirectory
  })
  return { offline: offline.databasePath, full: full.databasePath }
}

/** Prints one line per check of a case, and returns whether each passed. */
async function checkCase({ file, stage, home, checks }, dataDirectory, referencePaths) {
  const options = [`--reference=${referencePaths[stage]}`, ...(home ? [`--home=${home}`] : [])]
  const result = await runReplay(path.join(dataDirectory, file), options)
  return checks.map(({ name, getActual, expected }) => {
    const actual = getActual(result)
    const isPassed = isDeepStrictEqual(actual, expected)
    const difference = `: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`
    const title = `${path.basename(file)} (${stage} lookup): ${name}`
    console.log(isPassed ? `ok    ${title}` : `FAIL  ${title}${difference}`)
    return isPassed
  })
}

async function checkRecordings(dataDirectory) {
  const directory = createTemporaryDirectory()
  const results = []
  try {
    const referencePaths = await buildReferences(directory, path.join(dataDirectory, 'upstream'))
    for (const replayCase of REPLAY_CASES) {
      results.push(...(await checkCase(replayCase, dataDirectory, referencePaths)))
    }
  } catch (error) {
    console.log(`FAIL  ${error.message}`)
    results.push(false)
  } finally {
    fs.rmSync(directory, { recursive: true, force: true })
  }
  const failedCount = results.filter((isPassed) => !isPassed).length
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`)
  process.exitCode = failedCount === 0 ? 0 : 1
}

if (process.argv.length === 3) {
  checkRecordings(path.resolve(process.argv[2]))
} else {
  console.error('Usage: tsx .ci/checkRecordings.js DATA_DIRECTORY')
  process.exitCode = 2
}
