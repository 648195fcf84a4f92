import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { buildReference } from '../../scripts/reference'
import { openLogbook } from '../../src/logbook'
import { openReference } from '../../src/reference'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { createSimulatedClock } from '../testing/createSimulatedClock'
import { parseHome } from './parseHome'
import { readLogbook } from './readLogbook'
import { replayDocuments } from './replayDocuments'
import { splitRecording } from './splitRecording'

const USAGE = 'npm run replay -- FILE [--home=LAT,LON[,ELEVATION_FT]] [--reference=SQLITE_FILE]'

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { home: { type: 'string' }, reference: { type: 'string' } }
  })
  if (positionals.length !== 1) throw new Error(`Expected one FILE. Usage: ${USAGE}`)

  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const resolvePath = (filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath)
  return {
    filePath: resolvePath(positionals[0]),
    home: values.home === undefined ? null : parseHome(values.home),
    referencePath: values.reference && resolvePath(values.reference)
  }
}

function readDocuments(filePath) {
  try {
    return splitRecording(filePath, fs.readFileSync(filePath))
  } catch (error) {
    const reason = error.code === 'ENOENT' ? 'the file does not exist' : error.message
    throw new Error(`Cannot read ${filePath}: ${reason}`, { cause: error })
  }
}

async function replayInDirectory(directory, { texts, home, referencePath }) {
  const clock = createSimulatedClock()
  const database = createNodeDatabase({ directory, referencePath })
  const reference = await openReference(await database.openReference())
  const { logbook } = await openLogbook({ database, clock, demo: false })

  const result = await replayDocuments(texts, { clock, reference, logbook, home })
  const flights = await readLogbook(logbook)
  await logbook.close()
  return {
    ...result,
    flights: flights.map(({ sightings, track, ...flight }) => ({
      ...flight,
      trackPointCount: track.length
    })),
    sightings: flights.flatMap((flight) =>
      flight.sightings.map(({ kind, value }) => ({ kind, hex: flight.hex, value }))
    )
  }
}

function formatDatetime(key, value) {
  const isDatetime = (key === 'at' || key.endsWith('At')) && typeof value === 'number'
  return isDatetime ? new Date(value).toISOString() : value
}

async function runReplay() {
  const { filePath, home, referencePath: givenPath } = readArguments()
  const texts = readDocuments(filePath)
  const referencePath = givenPath ?? (await buildReference()).databasePath
  const directory = createTemporaryDirectory()
  try {
    const result = await replayInDirectory(directory, { texts, home, referencePath })
    console.log(JSON.stringify(result, formatDatetime, 2))
  } finally {
    fs.rmSync(directory, { recursive: true, force: true })
  }
}

runReplay().catch((error) => {
  console.error(`replay: ${error.message}`)
  process.exitCode = 1
})
