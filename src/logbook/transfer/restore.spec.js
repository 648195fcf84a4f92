import fs from 'node:fs'
import path from 'node:path'

import {
  buildSighting,
  buildTrackPoint,
  exportCsvText,
  NOW_MS,
  saveBackup,
  setUpLogbook,
  writeFlights
} from '../../../dev/testing/logbookFixtures'
import { createNodeDatabase } from '../../../dev/node/createNodeDatabase'
import { cancelRestore, commitRestore, confirmRestoredSettings, stageRestore } from '..'
import { withConnection } from '../storage/files'

const source = setUpLogbook()
const target = setUpLogbook()

const SETTINGS = { receivers: [{ id: 'rooftop', name: 'Rooftop' }], settings: { units: 'metric' } }

let backupPath
let flights

beforeEach(async () => {
  flights = await writeFlights(source.logbook, [
    { callsign: 'KLM601', firstSeenAt: 5000, minDistNm: 1 / 3 },
    { callsign: 'RCH418', firstSeenAt: 9000, state: 'open' }
  ])
  await source.logbook.write({
    sightings: [buildSighting(flights[1], 'military')],
    trackPoints: flights.map((flight) => buildTrackPoint({ flightId: flight.id }))
  })
  backupPath = await saveBackup(source, source.logbook, SETTINGS)
})

function stageFile(filePath) {
  target.pickPath(filePath)
  return stageRestore({ ...target, onProgress: () => {} })
}

async function restoreFile(filePath) {
  await stageFile(filePath)
  await target.logbook.close()
  await commitRestore(target.database)
  return target.open()
}

const listCallsigns = async (logbook, text) =>
  (await logbook.searchFlights({ text })).map((flight) => flight.callsign)

function executeOnBackup(sql) {
  const database = createNodeDatabase({ directory: path.dirname(backupPath) })
  return withConnection(database, path.basename(backupPath), (connection) =>
    connection.execute(sql)
  )
}

test('a backup restored into a fresh install gives the same CSV export', async () => {
  const { logbook } = await restoreFile(backupPath)
  expect(await exportCsvText(logbook)).toBe(await exportCsvText(source.logbook))
})

test('a restored logbook has its tracks and its search index', async () => {
  const { logbook } = await restoreFile(backupPath)
  expect(await logbook.getTrack(flights[1].id)).toEqual([buildTrackPoint()])
  expect(await listCallsigns(logbook, 'klm')).toEqual(['KLM601'])
})

test('staging returns the contents of the backup', async () => {
  expect(await stageFile(backupPath)).toEqual({
    kind: 'ok',
    createdAt: NOW_MS,
    demo: false,
    settings: SETTINGS,
    sizeBytes: fs.statSync(backupPath).size,
    flightCount: 2,
    firstFlightAt: 5000,
    lastFlightAt: 9000
  })
})

test('the restored settings stay pending until they are confirmed', async () => {
  await (await restoreFile(backupPath)).logbook.close()
  expect((await target.open({ demo: true })).restoredSettings).toEqual(SETTINGS)
  await confirmRestoredSettings(target.database)
  expect((await target.open()).restoredSettings).toBeNull()
})

describe('the flights of the target', () => {
  beforeEach(() => writeFlights(target.logbook, [{ callsign: 'OWN1' }]))

  async function expectUnchangedTarget() {
    await target.logbook.close()
    const { logbook, restoredSettings } = await target.open()
    expect(await listCallsigns(logbook)).toEqual(['OWN1'])
    expect(restoredSettings).toBeNull()
    expect(fs.readdirSync(target.directory).filter((name) => name.startsWith('restore'))).toEqual(
      []
    )
  }

  function overwriteBackupPage(pageIndex) {
    const bytes = fs.readFileSync(backupPath)
    fs.writeFileSync(backupPath, bytes.fill(0x55, pageIndex * 4096, (pageIndex + 1) * 4096))
  }

  const truncateBackup = (byteCount) =>
    fs.truncateSync(backupPath, fs.statSync(backupPath).size - byteCount)

  test('are replaced by a restore', async () => {
    const { logbook } = await restoreFile(backupPath)
    expect(await listCallsigns(logbook)).toEqual(['RCH418', 'KLM601'])
  })

  test('are not replaced by a backup of the demo logbook', async () => {
    const { logbook: demoLogbook } = await source.open({ demo: true })
    const { logbook } = await restoreFile(await saveBackup(source, demoLogbook, SETTINGS))
    expect(await listCallsigns(logbook)).toEqual(['OWN1'])
  })

  test('stay when the picker is cancelled', async () => {
    expect(await stageFile(null)).toEqual({ kind: 'cancelled' })
    await expectUnchangedTarget()
  })

  test('stay when a staged restore is cancelled', async () => {
    await stageFile(backupPath)
    await cancelRestore(target.database)
    await expectUnchangedTarget()
  })

  test('stay when the app ends before the commit', async () => {
    await stageFile(backupPath)
    await expectUnchangedTarget()
  })

  test.each([
    ['a text file', 'foreign', () => fs.writeFileSync(backupPath, 'hex,callsign\r\n')],
    ['an empty file', 'foreign', () => fs.writeFileSync(backupPath, '')],
    ['another SQLite file', 'foreign', () => executeOnBackup('PRAGMA application_id = 7')],
    ['a file without settings', 'foreign', () => executeOnBackup('DELETE FROM metadata')],
    ['a later version', 'newerVersion', () => executeOnBackup('PRAGMA user_version = 99')],
    ['a file without its last pages', 'damaged', () => truncateBackup(40_960)],
    ['a file without its last byte', 'damaged', () => truncateBackup(1)],
    ['a file with an overwritten page', 'damaged', () => overwriteBackupPage(12)],
    ['a file without a table', 'damaged', () => executeOnBackup('DROP TABLE alert')]
  ])('stay when %s is refused as %s', async (_, kind, changeBackup) => {
    await changeBackup()
    expect(await stageFile(backupPath)).toEqual({ kind })
    await expect(commitRestore(target.database)).rejects.toThrow()
    await expectUnchangedTarget()
  })
})

test('a failed backup leaves no file behind', async () => {
  const files = { shareDatabase: () => Promise.reject(new Error('ENOSPC')) }
  await expect(saveBackup({ ...source, files }, source.logbook, SETTINGS)).rejects.toThrow('ENOSPC')
  expect(fs.readdirSync(source.directory).filter((name) => name.startsWith('backup'))).toEqual([])
})
