import { readFileSync, writeFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import { createInstallation, saveBackup, writeFlights } from '../../../dev/testing/logbookFixtures'
import { waitForPersistence } from '../../../dev/testing/renderApp'
import { renderSettingsScreen } from '../../../dev/testing/renderSettingsScreen'
import {
  pressButtons,
  readStoredSlice,
  waitForProgressEnd
} from '../../../dev/testing/screenActions'
import { buildState } from '../../../dev/testing/storedState'
import { SECOND_MS } from '../../tools/time'

let source
beforeEach(() => {
  source = createInstallation()
})
afterEach(() => source.remove())

/** Resolves to the path of a backup with one flight and metric units, from another installation. */
async function createBackupFile({ formatVersion = 1, demo = false, ...settings } = {}) {
  const { logbook } = await source.open({ demo })
  await writeFlights(logbook, [{}])
  const state = buildState({ units: 'metric', demo, ...settings })
  return saveBackup(source, logbook, { formatVersion, ...state })
}

/** Opens the screen on a logbook of three flights. */
async function openBackupScreen(options) {
  const app = await renderSettingsScreen({ flightAgesDays: [1, 2, 3], ...options })
  await pressButtons(app, /^Backup and restore/)
  return app
}

async function chooseFile(filePath, options) {
  const app = await openBackupScreen(options)
  app.getPickedPath.mockReturnValue(filePath)
  await pressButtons(app, 'Choose backup file')
  await waitForProgressEnd()
  return app
}

async function confirmRestore(app) {
  await pressButtons(app, 'Replace')
  await waitForProgressEnd()
  await app.advanceClock(SECOND_MS)
}

test('restoring replaces the logbook and the settings', async () => {
  const app = await chooseFile(await createBackupFile())

  await confirmRestore(app)

  expect(screen.getByText(/^1 flight · /)).toBeOnTheScreen()
  expect((await readStoredSlice(app, 'settings')).units).toBe('metric')
})

test('cancelling the confirmation changes nothing', async () => {
  const app = await chooseFile(await createBackupFile())

  await pressButtons(app, 'Cancel')

  expect(screen.getByText(/^3 flights · /)).toBeOnTheScreen()
  expect((await readStoredSlice(app, 'settings')).units).toBe('imperial')
})

test.each([
  ['truncated', (bytes) => bytes.subarray(0, 20000), 'That backup is damaged or incomplete'],
  ['foreign', () => 'Shopping list'.repeat(100), 'That is not a Rooftop Radar backup']
])('a %s file is refused', async (description, alterBytes, expectedText) => {
  const filePath = await createBackupFile()
  writeFileSync(filePath, alterBytes(readFileSync(filePath)))

  await chooseFile(filePath)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['invalid', { units: 'furlongs' }, 'That backup is damaged or incomplete'],
  ['newer', { formatVersion: 2 }, 'That backup needs a newer app']
])('a file with %s settings is refused', async (description, options, expectedText) => {
  await chooseFile(await createBackupFile(options))

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('settings that could not be stored are applied again at the next launch', async () => {
  const app = await chooseFile(await createBackupFile())
  await waitForPersistence()
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const setItem = jest.spyOn(app.platform.settingsStorage, 'setItem')
  setItem.mockRejectedValue(new Error('ENOSPC'))
  await confirmRestore(app)
  setItem.mockRestore()
  console.error.mockRestore()

  await app.restart()

  expect((await readStoredSlice(app, 'settings')).units).toBe('metric')
})

test('settings that were stored are no longer pending', async () => {
  const app = await chooseFile(await createBackupFile())

  await confirmRestore(app)

  expect(await app.platform.database.exists('restore-settings.sqlite')).toBe(false)
})

test('a real backup restored in demo mode ends the demo and holds only its own flights', async () => {
  const app = await chooseFile(await createBackupFile(), { demo: true })

  await confirmRestore(app)
  await pressButtons(app, 'Keep')
  expect(screen.queryByText('DEMO')).toBeNull()
  expect(screen.getByText(/^1 flight · /)).toBeOnTheScreen()
})

test('a demo backup leaves the real logbook as it is', async () => {
  const app = await chooseFile(await createBackupFile({ demo: true }))

  await confirmRestore(app)

  const connection = await app.platform.database.open('logbook.sqlite')
  expect(await connection.query('SELECT id FROM flight').finally(connection.close)).toHaveLength(3)
})

test('a backup made in demo mode is named as such', async () => {
  const app = await openBackupScreen({ demo: true })

  await pressButtons(app, 'Create demo backup')
  await waitForProgressEnd()

  expect(app.sharedFiles[0].path).toMatch(/rooftop-radar-demo-backup-/)
})

test('a backup that cannot be written gets a message', async () => {
  const app = await openBackupScreen()
  jest.spyOn(app.platform.database, 'copy').mockRejectedValue(new Error('ENOSPC'))

  await pressButtons(app, 'Create backup')
  await waitForProgressEnd()

  expect(screen.getByText('The backup could not be created')).toBeOnTheScreen()
})
