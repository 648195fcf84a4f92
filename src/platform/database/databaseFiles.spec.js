import fs from 'node:fs'

import { removeDeviceFiles, writeDeviceFile } from '../../../dev/testing/native/mockBlobUtil'
import { setOperatingSystem } from '../../../dev/testing/native/setOperatingSystem'
import {
  getDatabaseDirectory,
  getDatabasePath,
  getDatabaseSizeBytes,
  removeDatabase,
  renameDatabase
} from './databaseFiles'

jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/testing/native/mockBlobUtil').mockBlobUtil
)

function writeFiles(contentByName) {
  for (const [fileName, content] of Object.entries(contentByName)) {
    writeDeviceFile(getDatabasePath(fileName), content)
  }
}

function readFiles() {
  const readEntry = (fileName) => [fileName, fs.readFileSync(getDatabasePath(fileName), 'utf8')]
  return Object.fromEntries(fs.readdirSync(getDatabaseDirectory()).map(readEntry))
}

beforeEach(() => setOperatingSystem('android'))
afterEach(removeDeviceFiles)

it('counts the WAL in the size of a database', async () => {
  writeFiles({ a: '1234', 'a-wal': '56' })

  expect(await getDatabaseSizeBytes('a')).toBe(6)
})

it('removes a database with its journal, WAL and shared memory files', async () => {
  writeFiles({ a: '', 'a-wal': '', 'a-shm': '', 'a-journal': '', b: 'other' })

  await removeDatabase('a')

  expect(readFiles()).toEqual({ b: 'other' })
})

it('accepts the removal of a missing database', async () => {
  await expect(removeDatabase('a')).resolves.toBeUndefined()
})

it('renames a database with its WAL', async () => {
  writeFiles({ a: 'main', 'a-wal': 'log' })

  await renameDatabase('a', 'b')

  expect(readFiles()).toEqual({ b: 'main', 'b-wal': 'log' })
})

it('completes a rename that was interrupted after the WAL', async () => {
  writeFiles({ a: 'main', 'b-wal': 'log' })

  await renameDatabase('a', 'b')

  expect(readFiles()).toEqual({ b: 'main', 'b-wal': 'log' })
})

it('does not rename over an existing database', async () => {
  writeFiles({ a: 'first', b: 'second' })

  await expect(renameDatabase('a', 'b')).rejects.toThrow('toName "b" already exists')

  expect(readFiles()).toEqual({ a: 'first', b: 'second' })
})

it('rejects the rename of a missing database', async () => {
  await expect(renameDatabase('a', 'b')).rejects.toThrow('fromName "a" does not exist')
})
