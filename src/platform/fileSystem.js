import BlobUtil from 'react-native-blob-util'

const { fs } = BlobUtil

/** Creates `directory` and its parents. An existing directory is not an error. */
export async function ensureDirectory(directory) {
  try {
    await fs.mkdir(directory)
  } catch (error) {
    if (error.code !== 'EEXIST') throw error
  }
}

/** Removes a file, or a directory with its content. A missing `path` is not an error. */
export async function removePath(path) {
  if (await fs.exists(path)) await fs.unlink(path)
}

/** Returns 0 for a missing file. */
export async function getFileSizeBytes(path) {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : 0
}

export const convertPathToUrl = (path) => `file://${encodeURI(path)}`

export const convertUrlToPath = (url) => decodeURIComponent(url.replace('file://', ''))
