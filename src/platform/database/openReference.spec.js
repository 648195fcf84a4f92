import fs from 'node:fs'

import { Database } from 'node-sqlite3-wasm'

import {
  dirs,
  mockBlobUtil,
  removeDeviceFiles,
  resolveDevicePath,
  writeDeviceFile
} from '../../../dev/testing/native/mockBlobUtil'
import { setOperatingSystem } from '../../../dev/testing/native/setOperatingSystem'
import { createDatabase } from './createDatabase'

jest.mock('@op-engineering/op-sqlite', () => require('../../../dev/testing/native/mockOpSqlite'))
jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/testing/native/mockBlobUtil').mockBlobUtil
)

const COPY_DIRECTORY = `${dirs.DocumentDir}/reference`

function writeReference(location, version) {
  writeDeviceFile(location, '')
  const sqlite = new Database(resolveDevicePath(location))
  sqlite.exec(`CREATE TABLE metadata AS SELECT '${version}' AS version`)
  sqlite.close()
}

function installAndroidAssets(version) {
  writeReference('bundle-assets://reference/reference.sqlite', version)
  writeDeviceFile('bundle-assets://reference/version.json', JSON.stringify({ version }))
}

async function readVersion(database = createDatabase()) {
  const connection = await database.openReference()
  const [{ version }] = await connection.query('SELECT version FROM metadata')
  await connection.close()
  return version
}

afterEach(() => {
  jest.restoreAllMocks()
  removeDeviceFiles()
})

it('reads the bundle resource on iOS', async () => {
  writeReference(`${dirs.MainBundleDir}/reference.sqlite`, 'v1')

  expect(await readVersion()).toBe('v1')
})

describe('on Android', () => {
  beforeEach(() => {
    setOperatingSystem('android')
    installAndroidAssets('v1')
  })

  it('extracts the asset once, also for concurrent calls', async () => {
    const copyFile = jest.spyOn(mockBlobUtil.fs, 'cp')
    const database = createDatabase()

    await Promise.all([readVersion(database), readVersion(database)])

    expect(copyFile).toHaveBeenCalledTimes(1)
  })

  it('reads the new asset after an app update', async () => {
    await readVersion()
    installAndroidAssets('v2')

    expect(await readVersion()).toBe('v2')
  })

  it('removes the copy of the previous version', async () => {
    await readVersion()
    installAndroidAssets('v2')

    await readVersion()

    expect(fs.readdirSync(COPY_DIRECTORY)).toEqual(['v2.sqlite'])
  })

  it('ignores the remains of an interrupted copy', async () => {
    writeDeviceFile(`${COPY_DIRECTORY}/v1.sqlite.partial`, 'SQLite format 3')

    expect(await readVersion()).toBe('v1')
  })

  it('extracts the asset again after a damaged copy failed to open', async () => {
    writeDeviceFile(`${COPY_DIRECTORY}/v1.sqlite`, 'x'.repeat(1000))
    await expect(readVersion()).rejects.toThrow('not a database')

    expect(await readVersion()).toBe('v1')
  })
})
