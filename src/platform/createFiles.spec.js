import fs from 'node:fs'

import { pick } from '@react-native-documents/picker'
import Share from 'react-native-share'

import {
  dirs,
  mockBlobUtil,
  removeDeviceFiles,
  writeDeviceFile
} from '../../dev/testing/native/mockBlobUtil'
import { setOperatingSystem } from '../../dev/testing/native/setOperatingSystem'
import { createFiles } from './createFiles'
import { getDatabasePath, hasDatabase } from './database/databaseFiles'

jest.mock(
  'react-native-blob-util',
  () => require('../../dev/testing/native/mockBlobUtil').mockBlobUtil
)
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn()
}))

const OUTPUT_DIRECTORY = `${dirs.CacheDir}/shared`

const readText = (filePath) => fs.readFileSync(filePath, 'utf8')

afterEach(() => {
  jest.restoreAllMocks()
  removeDeviceFiles()
})

describe('a text file', () => {
  it('holds the appended chunks in order', async () => {
    const file = await createFiles().createTextFile('log.csv')

    await file.append('Zürich,')
    await file.append('Genève')

    expect(readText(`${OUTPUT_DIRECTORY}/log.csv`)).toBe('Zürich,Genève')
  })

  it('is shared by URL, without an error on cancel', async () => {
    const file = await createFiles().createTextFile('my log.csv')

    await file.share('text/csv')

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `file://${OUTPUT_DIRECTORY}/my%20log.csv`,
      type: 'text/csv',
      failOnCancel: false
    })
  })

  it('is removed by discard', async () => {
    const file = await createFiles().createTextFile('log.csv')

    await file.discard()

    expect(fs.readdirSync(OUTPUT_DIRECTORY)).toEqual([])
  })

  it('is removed at the next launch', async () => {
    await createFiles().createTextFile('old.csv')

    await createFiles().createTextFile('new.csv')

    expect(fs.readdirSync(OUTPUT_DIRECTORY)).toEqual(['new.csv'])
  })
})

describe('shareDatabase', () => {
  it('moves the file out of the database directory', async () => {
    writeDeviceFile(getDatabasePath('snapshot'), 'first')

    await createFiles().shareDatabase('snapshot', 'backup.sqlite')

    expect(await hasDatabase('snapshot')).toBe(false)
  })

  it('replaces an earlier shared file of the same name', async () => {
    const files = createFiles()
    writeDeviceFile(getDatabasePath('snapshot'), 'first')
    await files.shareDatabase('snapshot', 'backup.sqlite')
    writeDeviceFile(getDatabasePath('snapshot'), 'second')

    await files.shareDatabase('snapshot', 'backup.sqlite')

    expect(readText(`${OUTPUT_DIRECTORY}/backup.sqlite`)).toBe('second')
  })
})

describe('pickDatabase', () => {
  function stubAndroidDocument(content) {
    setOperatingSystem('android')
    writeDeviceFile('content://downloads/7', content)
    pick.mockResolvedValue([{ uri: 'content://downloads/7' }])
  }

  it('imports an iOS document whose URL is percent-encoded', async () => {
    writeDeviceFile(`${dirs.CacheDir}/backup #2.sqlite`, 'picked')
    pick.mockResolvedValue([{ uri: `file://${dirs.CacheDir}/backup%20%232.sqlite` }])

    await createFiles().pickDatabase('restore')

    expect(readText(getDatabasePath('restore'))).toBe('picked')
  })

  it('imports an empty Android document', async () => {
    stubAndroidDocument('')

    expect(await createFiles().pickDatabase('restore')).toEqual({ kind: 'ok' })
  })

  it('removes the WAL of an earlier file of the same name', async () => {
    stubAndroidDocument('picked')
    writeDeviceFile(getDatabasePath('restore-wal'), 'log')

    await createFiles().pickDatabase('restore')

    expect(fs.existsSync(getDatabasePath('restore-wal'))).toBe(false)
  })

  it('removes the partial file of a failed import', async () => {
    stubAndroidDocument('picked')
    jest.spyOn(mockBlobUtil.fs, 'cp').mockImplementation(async (_uri, toPath) => {
      writeDeviceFile(toPath, 'pic')
      throw new Error('No space left on device')
    })

    await expect(createFiles().pickDatabase('restore')).rejects.toThrow('No space left')

    expect(await hasDatabase('restore')).toBe(false)
  })

  it('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

    expect(await createFiles().pickDatabase('restore')).toEqual({ kind: 'cancelled' })
  })
})
