import { removeDeviceFiles, writeDeviceFile } from '../../../dev/testing/native/mockBlobUtil'
import { copyDatabase } from './copyDatabase'
import { getDatabasePath, getDatabaseSizeBytes, hasDatabase } from './databaseFiles'
import { openConnection } from './openConnection'

const opSqlite = require('@op-engineering/op-sqlite')

jest.mock('@op-engineering/op-sqlite', () => require('../../../dev/testing/native/mockOpSqlite'))
jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/testing/native/mockBlobUtil').mockBlobUtil
)

let source

/** Makes the next VACUUM INTO write half of the 8,192 bytes, and end with `finishVacuum()`. */
function stubVacuum(finishVacuum) {
  const { open } = opSqlite
  jest.spyOn(opSqlite, 'open').mockImplementationOnce((options) => {
    const sqlite = open(options)
    async function execute(sql, params) {
      if (!sql.startsWith('VACUUM')) return sqlite.execute(sql, params)
      writeDeviceFile(params[0], Buffer.alloc(4096))
      await finishVacuum()
      return { rows: [] }
    }
    return { ...sqlite, execute }
  })
}

beforeEach(async () => {
  source = await openConnection('source')
  await source.executeBatch([['CREATE TABLE item (value)'], ['INSERT INTO item VALUES (42)']])
})

afterEach(async () => {
  jest.restoreAllMocks()
  jest.useRealTimers()
  await source.close()
  removeDeviceFiles()
})

it('copies the committed rows of an open database', async () => {
  await copyDatabase('source', 'copy', () => {})

  const copy = await openConnection('copy')
  expect(await copy.query('SELECT value FROM item')).toEqual([{ value: 42 }])
  await copy.close()
})

it('reports the written fraction, then 1', async () => {
  const onProgress = jest.fn()
  jest.useFakeTimers()
  stubVacuum(() => jest.advanceTimersByTimeAsync(250))

  await copyDatabase('source', 'copy', onProgress)

  expect(onProgress.mock.calls).toEqual([[0.5], [1]])
})

it('removes the partial file of a failed copy', async () => {
  stubVacuum(() => Promise.reject(new Error('database or disk is full')))

  await expect(copyDatabase('source', 'copy', () => {})).rejects.toThrow('disk is full')

  expect(await hasDatabase('copy')).toBe(false)
})

it('keeps an existing file with the target name', async () => {
  writeDeviceFile(getDatabasePath('copy'), 'abc')

  await expect(copyDatabase('source', 'copy', () => {})).rejects.toThrow('already exists')

  expect(await getDatabaseSizeBytes('copy')).toBe(3)
})
