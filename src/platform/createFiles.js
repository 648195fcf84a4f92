import { errorCodes, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { getDatabasePath, prepareDatabaseDirectory, removeDatabase } from './database/databaseFiles'
import { convertPathToUrl, convertUrlToPath, ensureDirectory, removePath } from './fileSystem'

const { fs } = BlobUtil

async function shareFile(path, mimeType) {
  await Share.open({ url: convertPathToUrl(path), type: mimeType, failOnCancel: false })
}

async function pickDocumentUri() {
  try {
    const [{ uri }] = await pick({ mode: 'import' })
    return uri
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

// On iOS `uri` is a temporary copy that the app owns, and on Android a content:// URI. The
// picker's keepLocalCopy is not used, because on Android it fails on an empty document.
function importDocument(uri, path) {
  return Platform.OS === 'ios' ? fs.mv(convertUrlToPath(uri), path) : fs.cp(uri, path)
}

async function pickDatabase(fileName) {
  const uri = await pickDocumentUri()
  if (uri === null) return { kind: 'cancelled' }

  await prepareDatabaseDirectory()
  await removeDatabase(fileName)
  try {
    await importDocument(uri, getDatabasePath(fileName))
  } catch (error) {
    await removeDatabase(fileName)
    throw error
  }
  return { kind: 'ok' }
}

export function createFiles() {
  // The FileProvider of react-native-share exposes only the cache directory.
  const outputDirectory = `${fs.dirs.CacheDir}/shared`
  // The receiving app can read a file after the share sheet closes, so shared files are removed
  // at the next launch. If that fails, the system still reclaims the cache directory.
  const cleanup = Promise.allSettled([removePath(outputDirectory)])

  async function prepareOutputPath(fileName) {
    await cleanup
    await ensureDirectory(outputDirectory)
    const path = `${outputDirectory}/${fileName}`
    await removePath(path)
    return path
  }

  return {
    async createTextFile(fileName) {
      const path = await prepareOutputPath(fileName)
      await fs.writeFile(path, '', 'utf8')
      return {
        append: (text) => fs.appendFile(path, text, 'utf8'),
        share: (mimeType) => shareFile(path, mimeType),
        discard: () => removePath(path)
      }
    },

    async shareDatabase(fileName, sharedFileName) {
      const path = await prepareOutputPath(sharedFileName)
      await fs.mv(getDatabasePath(fileName), path)
      await shareFile(path, 'application/vnd.sqlite3')
    },

    pickDatabase
  }
}
