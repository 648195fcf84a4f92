import fs from 'node:fs'

import {
  dirs,
  mockBlobUtil,
  removeDeviceFiles,
  writeDeviceFile
} from '../../../dev/testing/native/mockBlobUtil'
import { countOpenFiles } from '../../../dev/testing/native/mockOpSqlite'
import { getDatabasePath } from './databaseFiles'
import { openConnection } from './openConnection'

jest.mock('@op-engineering/op-sqlite', () => require('../../../dev/testing/native/mockOpSqlite'))
jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/testing/native/mockBlobUtil').mockBlobUtil
)

afterEach(removeDeviceFiles)

describe('an open connection', () => {
  const INSERT_SQL = 'INSERT INTO item (value) VALUES (?)'
  const SELECT_SQL = 'SELECT value FROM item'
  let connection

  beforeEach(async () => {
    connection = await openConnection('test.sqlite')
    await connection.execute('CREATE TABLE item (value UNIQUE)')
  })
  afterEach(() => connection.close())

  it.each([
    ['journal_mode', { journal_mode: 'wal' }],
    ['synchronous', { synchronous: 1 }],
    ['foreign_keys', { foreign_keys: 1 }],
    ['busy_timeout', { timeout: 5000 }],
    ['temp_store', { temp_store: 2 }]
  ])('sets PRAGMA %s', async (name, expectedRow) => {
    expect(await connection.execute(`PRAGMA ${name}`)).toEqual([expectedRow])
  })

  it('returns a blob as a Uint8Array', async () => {
    const rows = await connection.query("SELECT x'0102' AS value")

    expect(rows).toEqual([{ value: Uint8Array.of(1, 2) }])
  })

  it('binds a blob that is the first parameter of a batch statement', async () => {
    await connection.executeBatch([[INSERT_SQL, [Uint8Array.of(7, 8)]]])

    expect(await connection.query(SELECT_SQL)).toEqual([{ value: Uint8Array.of(7, 8) }])
  })

  it('runs a batch statement without parameters once', async () => {
    await connection.executeBatch([
      ['INSERT INTO item VALUES (1)'],
      ['INSERT INTO item VALUES (2)', []]
    ])

    expect(await connection.query(SELECT_SQL)).toEqual([{ value: 1 }, { value: 2 }])
  })

  it('accepts an empty batch', async () => {
    await expect(connection.executeBatch([])).resolves.toBeUndefined()
  })

  it('rolls back a batch that fails', async () => {
    const statement = [INSERT_SQL, [1]]

    await expect(connection.executeBatch([statement, statement])).rejects.toThrow('UNIQUE')

    expect(await connection.query(SELECT_SQL)).toEqual([])
  })

  it('runs a statement after a batch that was requested earlier', async () => {
    connection.executeBatch([[INSERT_SQL, [1]]])

    expect(await connection.execute(SELECT_SQL)).toEqual([{ value: 1 }])
  })

  it('commits a pending batch before it closes', async () => {
    connection.executeBatch([[INSERT_SQL, [1]]])
    await connection.close()

    connection = await openConnection('test.sqlite')

    expect(await connection.query(SELECT_SQL)).toEqual([{ value: 1 }])
  })

  it('rejects a write through query', async () => {
    await expect(connection.query(INSERT_SQL, [1])).rejects.toThrow('readonly')
  })

  it('has its directory excluded from iCloud backup', () => {
    expect(mockBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      `${dirs.LibraryDir}/databases`
    )
  })
})

describe('a file that is not a database', () => {
  const CONTENT = 'callsign,registration\n'.repeat(100)

  beforeEach(async () => {
    writeDeviceFile(getDatabasePath('test.sqlite'), CONTENT)
    await expect(openConnection('test.sqlite')).rejects.toThrow('file is not a database')
  })

  it('keeps its content', () => {
    expect(fs.readFileSync(getDatabasePath('test.sqlite'), 'utf8')).toBe(CONTENT)
  })

  it('is closed again', () => {
    expect(countOpenFiles()).toBe(0)
  })
})
