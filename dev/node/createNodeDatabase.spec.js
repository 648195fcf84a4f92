import fs from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { createNodeDatabase } from './createNodeDatabase'

let directory

beforeEach(() => {
  directory = createTemporaryDirectory()
})

afterEach(() => fs.rmSync(directory, { recursive: true }))

async function openWithTable() {
  const connection = await createNodeDatabase({ directory }).open('test.sqlite')
  await connection.execute('CREATE TABLE item (value NOT NULL)')
  return connection
}

test('returns a stored blob as a Uint8Array', async () => {
  const connection = await openWithTable()
  await connection.execute('INSERT INTO item VALUES (?)', [Uint8Array.of(1, 2)])
  expect(await connection.query('SELECT value FROM item')).toEqual([{ value: Uint8Array.of(1, 2) }])
})

test('rolls back a batch whose last statement fails', async () => {
  const connection = await openWithTable()
  const batch = [['INSERT INTO item VALUES (1)'], ['INSERT INTO item VALUES (?)', [null]]]
  await expect(connection.executeBatch(batch)).rejects.toThrow('NOT NULL')
  expect(await connection.query('SELECT value FROM item')).toEqual([])
})

test('rejects a file that is not SQLite and leaves it unchanged', async () => {
  const filePath = path.join(directory, 'test.sqlite')
  fs.writeFileSync(filePath, 'plain text')
  await expect(openWithTable()).rejects.toThrow('not a database')
  expect(fs.readFileSync(filePath, 'utf8')).toBe('plain text')
})
