import fs from 'node:fs'

import { pick } from '@react-native-documents/picker'
import Share from 'react-native-share'

import { createSimulatedClock } from '../../dev/testing/createSimulatedClock'
import { NOW_MS, buildFlight, buildTrackPoint } from '../../dev/testing/logbookFixtures'
import { removeDeviceFiles, writeDeviceFile } from '../../dev/testing/native/mockBlobUtil'
import { commitRestore, createBackup, openLogbook, stageRestore } from '../logbook'
import { createFiles } from './createFiles'
import { createDatabase } from './database/createDatabase'
import { getDatabasePath } from './database/databaseFiles'
import { convertUrlToPath } from './fileSystem'

jest.mock('@op-engineering/op-sqlite', () => require('../../dev/testing/native/mockOpSqlite'))
jest.mock(
  'react-native-blob-util',
  () => require('../../dev/testing/native/mockBlobUtil').mockBlobUtil
)
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn() }))

const createServices = () => ({
  database: createDatabase(),
  files: createFiles(),
  clock: createSimulatedClock(NOW_MS),
  onProgress: () => {}
})

/** Logs one flight at latitude 52.5, and resolves to its id and the bytes of a backup. */
async function createBackupWithFlight() {
  const services = createServices()
  const { logbook } = await openLogbook(services)
  const flight = buildFlight(logbook)
  const trackPoint = buildTrackPoint({ flightId: flight.id, lat: 52.5 })
  await logbook.write({ flights: [flight], trackPoints: [trackPoint] })
  await createBackup({ ...services, logbook, settings: {} })
  await logbook.close()
  const backup = fs.readFileSync(convertUrlToPath(Share.open.mock.lastCall[0].url))
  return { flightId: flight.id, backup }
}

afterEach(removeDeviceFiles)

it('restores the track of a shared backup into a fresh install', async () => {
  const { flightId, backup } = await createBackupWithFlight()
  removeDeviceFiles()
  writeDeviceFile(getDatabasePath('inbox/backup.sqlite'), backup)
  pick.mockResolvedValue([{ uri: `file://${getDatabasePath('inbox/backup.sqlite')}` }])
  const services = createServices()

  await stageRestore(services)
  await commitRestore(services.database)

  const { logbook } = await openLogbook(services)
  expect(await logbook.getTrack(flightId)).toMatchObject([{ lat: 52.5 }])
  await logbook.close()
})

it('reports a logbook file that is not a database as corrupt', async () => {
  writeDeviceFile(getDatabasePath('logbook.sqlite'), 'x'.repeat(5000))

  expect(await openLogbook(createServices())).toEqual({ kind: 'corrupt' })
})
