import fs from 'node:fs'
import path from 'node:path'

import { setUpLogbook, writeFlights } from '../../dev/testing/logbookFixtures'
import { archiveLogbook, deleteDemoLogbook } from '.'
import { withConnection } from './storage/files'

const context = setUpLogbook()

const getPath = (fileName = 'logbook.sqlite') => path.join(context.directory, fileName)
const executeSql = (sql) =>
  withConnection(context.database, 'logbook.sqlite', (connection) => connection.execute(sql))

test('a fresh install has no records', async () => {
  expect(await context.logbook.getStorageInfo()).toMatchObject({ flightCount: 0 })
})

test.each([
  ['corrupt', 'is not SQLite', () => fs.writeFileSync(getPath(), 'plain text')],
  ['corrupt', 'is truncated', () => fs.truncateSync(getPath(), 8192)],
  ['corrupt', 'belongs to another app', () => executeSql('PRAGMA application_id = 7')],
  ['newerVersion', 'has a later version', () => executeSql('PRAGMA user_version = 99')]
])('returns %s and changes nothing when the file %s', async (kind, _, changeFile) => {
  await context.logbook.close()
  await changeFile()
  const bytes = fs.readFileSync(getPath())
  expect(await context.open()).toEqual({ kind })
  expect(fs.readFileSync(getPath()).equals(bytes)).toBe(true)
})

test('returns unavailable for an I/O error', async () => {
  const database = { ...context.database, open: () => Promise.reject(new Error('disk I/O error')) }
  expect(await context.open({ database })).toEqual({ kind: 'unavailable' })
})

test('reports a damaged page when a query reaches it', async () => {
  await context.logbook.close()
  const [{ rootpage }] = await executeSql(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'flight'"
  )
  const bytes = fs.readFileSync(getPath())
  fs.writeFileSync(getPath(), bytes.fill(0xff, (rootpage - 1) * 4096, rootpage * 4096))
  const onCorruption = jest.fn()
  const { logbook } = await context.open({ onCorruption })
  await expect(logbook.searchFlights()).rejects.toThrow('malformed')
  expect(onCorruption).toHaveBeenCalledTimes(1)
})

test('archiving keeps the damaged file and lets a new logbook start', async () => {
  await context.logbook.close()
  fs.writeFileSync(getPath(), 'plain text')
  expect(await archiveLogbook(context)).toBe('logbook-2027-01-11T12-00-00-000Z.sqlite')
  expect(fs.readFileSync(getPath('logbook-2027-01-11T12-00-00-000Z.sqlite'), 'utf8')).toBe(
    'plain text'
  )
  expect((await context.open()).kind).toBe('ok')
})

describe('the demo logbook', () => {
  async function openDemoWithFlight() {
    const { logbook } = await context.open({ demo: true })
    await writeFlights(logbook, [{}])
    return logbook
  }

  test('tags its records', async () => {
    const logbook = await openDemoWithFlight()
    expect(await logbook.searchFlights()).toMatchObject([{ demo: true }])
    expect(await logbook.getAirframe('485f82')).toMatchObject({ demo: true })
  })

  test('adds nothing to the real logbook', async () => {
    await openDemoWithFlight()
    expect(await context.logbook.searchFlights()).toEqual([])
  })

  test('has no records after its deletion', async () => {
    await (await openDemoWithFlight()).close()
    await deleteDemoLogbook(context.database)
    const { logbook } = await context.open({ demo: true })
    expect(await logbook.searchFlights()).toEqual([])
  })
})
