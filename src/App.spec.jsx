import { writeFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { createTestPlatform } from '../dev/testing/createTestPlatform'
import { listMapAircraft } from '../dev/testing/mapMessages'
import { renderApp } from '../dev/testing/renderApp'
import { renderAppWithTraffic } from '../dev/testing/renderAppWithTraffic'
import { pressByRole, readStoredSlice } from '../dev/testing/screenActions'
import { buildState } from '../dev/testing/storedState'
import { SECOND_MS } from './tools/time'

const FOREIGN_TEXT = 'x'.repeat(8192)

afterEach(() => jest.restoreAllMocks())

describe('life cycle', () => {
  it('does not poll in the background', async () => {
    const app = await renderAppWithTraffic()
    await app.setDevice({ isActive: false })
    const requestCount = app.receivers[0].getRequestCount()

    await app.advanceClock(10 * SECOND_MS)

    expect(app.receivers[0].getRequestCount() - requestCount).toBe(0)
  })

  it('shows current traffic on return from the background', async () => {
    const app = await renderAppWithTraffic({ aircraftLists: [[]] })
    await app.setDevice({ isActive: false })
    app.receivers[0].setBehavior({ aircraft: THREE_AIRCRAFT })

    await app.setDevice({ isActive: true })
    await app.advanceClock(SECOND_MS)

    expect(listMapAircraft(app)).toHaveLength(3)
  })
})

describe('recovery', () => {
  it('restarts from the recovery screen after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const testPlatform = createTestPlatform()
    const isTablet = jest
      .spyOn(testPlatform.platform.display, 'isTablet')
      .mockImplementation(() => {
        throw new Error('isTablet failed')
      })
    const app = await renderApp({ testPlatform, state: buildState() })

    isTablet.mockRestore()
    await pressByRole(app, 'button', 'Restart')

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen()
  })

  it('keeps the stored settings when reading them fails once', async () => {
    const testPlatform = createTestPlatform()
    const roof = testPlatform.startReceiver({ aircraft: THREE_AIRCRAFT })
    jest
      .spyOn(testPlatform.platform.settingsStorage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'))
    const app = await renderApp({ testPlatform, state: buildState({ receivers: [roof] }) })

    await pressByRole(app, 'button', 'Restart')
    await app.advanceClock(2 * SECOND_MS)

    expect(listMapAircraft(app)).toHaveLength(3)
  })
})

describe('storage problems', () => {
  async function renderWithCorruptLogbook() {
    const testPlatform = createTestPlatform()
    const roof = testPlatform.startReceiver({ aircraft: THREE_AIRCRAFT })
    mkdirSync(testPlatform.databaseDirectory, { recursive: true })
    writeFileSync(path.join(testPlatform.databaseDirectory, 'logbook.sqlite'), FOREIGN_TEXT)
    const app = await renderApp({ testPlatform, state: buildState({ receivers: [roof] }) })
    await app.advanceClock(2 * SECOND_MS)
    return app
  }

  it('says that logging is paused while the disk is full', async () => {
    await renderAppWithTraffic({ device: { isDiskFull: true } })

    expect(screen.getByText('Logging paused')).toBeOnTheScreen()
  })

  it('resumes logging when space is free again', async () => {
    const app = await renderAppWithTraffic()
    await app.setDevice({ isDiskFull: true })
    await app.advanceClock(10 * SECOND_MS)

    await app.setDevice({ isDiskFull: false })
    await app.advanceClock(30 * SECOND_MS)

    expect(screen.queryByText('Logging paused')).toBeNull()
  })

  it('shows live traffic although the logbook is corrupt', async () => {
    const app = await renderWithCorruptLogbook()

    expect(listMapAircraft(app)).toHaveLength(3)
  })

  it('keeps a corrupt logbook under another name when a new one starts', async () => {
    const app = await renderWithCorruptLogbook()

    await pressByRole(app, 'button', 'Start a new logbook')

    const archiveName = readdirSync(app.databaseDirectory).find((name) => /\d/.test(name))
    expect(readFileSync(path.join(app.databaseDirectory, archiveName), 'utf8')).toBe(FOREIGN_TEXT)
  })
})

describe('unreadable bundled lookup', () => {
  /** Rejects the queries of the lookup whose SQL matches `failingPattern`. */
  async function renderWithFailingLookup(failingPattern, { hasState = true } = {}) {
    const testPlatform = createTestPlatform()
    const { database } = testPlatform.platform
    const connection = await database.openReference()
    jest.spyOn(database, 'openReference').mockResolvedValue({
      ...connection,
      query: (sql, params) =>
        failingPattern.test(sql)
          ? Promise.reject(new Error('database disk image is malformed'))
          : connection.query(sql, params)
    })
    const roof = testPlatform.startReceiver({ aircraft: THREE_AIRCRAFT })
    const state = hasState ? buildState({ receivers: [roof] }) : undefined
    const app = await renderApp({ testPlatform, state })
    await app.advanceClock(2 * SECOND_MS)
    return app
  }

  it('shows live traffic', async () => {
    expect(listMapAircraft(await renderWithFailingLookup(/./))).toHaveLength(3)
  })

  it('sets Home by location, without an elevation', async () => {
    const app = await renderWithFailingLookup(/airports/, { hasState: false })
    await pressByRole(app, 'button', 'Locate me')
    expect((await readStoredSlice(app, 'settings')).home).toMatchObject({ elevationFt: null })
  })
})
