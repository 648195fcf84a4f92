import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { ensureDirectory, getFileSizeBytes, removePath } from '../fileSystem'

const { fs } = BlobUtil

// The main file is last. An interrupted removal then leaves no log that SQLite could apply to a
// later file of the same name, and repeating an interrupted rename completes it.
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', '']

// Not "Application Support" on iOS: excludeFromBackupKey does not escape the space in its URL.
export function getDatabaseDirectory() {
  return `${Platform.OS === 'ios' ? fs.dirs.LibraryDir : fs.dirs.DocumentDir}/databases`
}

export const getDatabasePath = (fileName) => `${getDatabaseDirectory()}/${fileName}`

export async function prepareDatabaseDirectory() {
  await ensureDirectory(getDatabaseDirectory())
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(getDatabaseDirectory())
}

export const hasDatabase = (fileName) => fs.exists(getDatabasePath(fileName))

export async function assertTargetIsAbsent(toName) {
  if (await hasDatabase(toName)) throw new Error(`toName "${toName}" already exists`)
}

export async function getDatabaseSizeBytes(fileName) {
  const sizesBytes = await Promise.all(
    FILE_SUFFIXES.map((suffix) => getFileSizeBytes(getDatabasePath(fileName + suffix)))
  )
  return sizesBytes.reduce((total, sizeBytes) => total + sizeBytes)
}

export async function removeDatabase(fileName) {
  for (const suffix of FILE_SUFFIXES) await removePath(getDatabasePath(fileName + suffix))
}

export async function renameDatabase(fromName, toName) {
  // On Android, fs.mv replaces an existing destination.
  await assertTargetIsAbsent(toName)
  if (!(await hasDatabase(fromName))) throw new Error(`fromName "${fromName}" does not exist`)
  for (const suffix of FILE_SUFFIXES) {
    const fromPath = getDatabasePath(fromName + suffix)
    if (await fs.exists(fromPath)) await fs.mv(fromPath, getDatabasePath(toName + suffix))
  }
}
