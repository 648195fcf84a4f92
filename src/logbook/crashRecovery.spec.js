import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { build } from 'esbuild'

import {
  createInstallation,
  saveBackup,
  setUpLogbook,
  writeFlights
} from '../../dev/testing/logbookFixtures'
import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { resolveProjectPath } from '../../scripts/projectFiles'
import { stageRestore } from '.'
import { withConnection } from './storage/files'

const SAMPLED_WRITE_COUNT = 8

// Each test starts about twenty processes.
jest.setTimeout(180_000)

const initial = setUpLogbook()
let bundleDirectory

// One bundle starts much faster than transforming the sources in each child process.
beforeAll(async () => {
  bundleDirectory = createTemporaryDirectory()
  await build({
    entryPoints: [resolveProjectPath('dev/testing/runKilledOperation.js')],
    outfile: path.join(bundleDirectory, 'child.js'),
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm']
  })
})

afterAll(() => fs.rmSync(bundleDirectory, { recursive: true }))

/** Runs the child on a copy of the initial files, then calls `verify` on the reopened logbook. */
async function runChild(scenarioName, killIndex, verify) {
  const installation = createInstallation()
  try {
    fs.cpSync(initial.directory, installation.directory, { recursive: true })
    const args = [
      path.join(bundleDirectory, 'child.js'),
      scenarioName,
      installation.directory,
      killIndex
    ]
    const { signal, stdout, stderr } = spawnSync(process.execPath, args, {
      encoding: 'utf8',
      env: { NODE_PATH: resolveProjectPath('node_modules') }
    })
    expect({ signal, stderr }).toEqual({ signal: killIndex === -1 ? null : 'SIGKILL', stderr: '' })
    const lines = stdout.trim().split('\n')

    const opened = await installation.open()
    expect(opened.kind).toBe('ok')
    await verify({ ...opened, committedCount: lines.filter((line) => line === 'committed').length })
    await opened.logbook.close()
    const rows = await withConnection(installation.database, 'logbook.sqlite', (connection) =>
      connection.execute('PRAGMA integrity_check')
    )
    expect(rows).toEqual([{ integrity_check: 'ok' }])
    return lines.filter((line) => line !== 'committed')
  } finally {
    await installation.remove()
  }
}

/** Kills the scenario before each rename and removal, and before a sample of its page writes. */
async function killAtEachStep(scenarioName, verify) {
  const changeNames = await runChild(scenarioName, -1, verify)
  const stride = Math.ceil(changeNames.length / SAMPLED_WRITE_COUNT)
  for (const [index, name] of changeNames.entries()) {
    if (name !== 'writeSync' || index % stride === 1) await runChild(scenarioName, index, verify)
  }
}

test('a kill during a migration leaves a logbook that opens and accepts writes', async () => {
  await initial.logbook.close()
  await initial.database.remove('logbook.sqlite')
  await killAtEachStep('migration', async ({ logbook }) => {
    await writeFlights(logbook, [{}])
    expect((await logbook.countFlights()).count).toBe(1)
  })
})

test('a kill during a write keeps each committed write whole, and none twice', async () => {
  await initial.logbook.close()
  await killAtEachStep('write', async ({ logbook, committedCount }) => {
    const flights = await logbook.searchFlights({ text: 'klm' })
    const tracks = await Promise.all(flights.map(({ id }) => logbook.getTrack(id)))
    expect(flights).toHaveLength(committedCount)
    expect(tracks.map((track) => track.length)).toEqual([1, 2, 2, 2].slice(0, committedCount))
    expect((await logbook.listSightingCards()).cards).toHaveLength(committedCount)
    expect((await logbook.getReport({ range: 'all' })).flightCount).toBe(committedCount)
    expect((await logbook.loadTypeCounts()).get('B78X') ?? 0).toBe(committedCount)
  })
})

test('a kill during a restore leaves either the old logbook or the backup with its settings', async () => {
  await writeFlights(initial.logbook, [{ callsign: 'BACKUP' }])
  initial.pickPath(await saveBackup(initial, initial.logbook, { units: 'metric' }))
  await writeFlights(initial.logbook, [{ callsign: 'LATER' }])
  await stageRestore({ ...initial, onProgress: () => {} })
  await initial.logbook.close()
  await killAtEachStep('restore', async ({ logbook, restoredSettings, committedCount }) => {
    const callsigns = (await logbook.searchFlights()).map((flight) => flight.callsign)
    expect({ callsigns, restoredSettings }).toEqual(
      committedCount === 1
        ? { callsigns: ['BACKUP'], restoredSettings: { units: 'metric' } }
        : { callsigns: ['LATER', 'BACKUP'], restoredSettings: null }
    )
  })
})
