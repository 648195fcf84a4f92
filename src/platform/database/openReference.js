import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { ensureDirectory, removePath } from '../fileSystem'
import { openSqlite } from './openSqlite'

const { fs } = BlobUtil

const BUNDLED_FILE_NAME = 'reference.sqlite'

async function extractAsset(directory, fileName) {
  // Removes the copies of other versions and the remains of an interrupted copy.
  await removePath(directory)
  await ensureDirectory(directory)
  const partialPath = `${directory}/${fileName}.partial`
  await fs.cp(fs.asset(`reference/${BUNDLED_FILE_NAME}`), partialPath)
  await fs.mv(partialPath, `${directory}/${fileName}`)
}

// SQLite cannot open a file inside an APK. op-sqlite's moveAssetsDatabase writes directly to the
// final name, so it would keep the truncated file of an interrupted copy.
async function openAndroidCopy() {
  const { version } = JSON.parse(await fs.readFile(fs.asset('reference/version.json'), 'utf8'))
  const directory = `${fs.dirs.DocumentDir}/reference`
  const fileName = `${version}.sqlite`
  try {
    if (!(await fs.exists(`${directory}/${fileName}`))) await extractAsset(directory, fileName)
    return await openSqlite({ directory, fileName, isReadOnly: true })
  } catch (error) {
    // The next call extracts the asset again.
    await removePath(directory)
    throw error
  }
}

function openIosResource() {
  return openSqlite({
    directory: fs.dirs.MainBundleDir,
    fileName: BUNDLED_FILE_NAME,
    isReadOnly: true
  })
}

/** Opens the bundled lookup read-only. Calls must not overlap. */
export async function openReference() {
  const sqlite = await (Platform.OS === 'ios' ? openIosResource() : openAndroidCopy())
  return { ...sqlite, query: sqlite.execute }
}
