import fs from 'node:fs/promises'
import path from 'node:path'

/**
 * The platform's `files` in Node. A shared file ends up in `outputDirectory`.
 *
 * @param {object} options
 * @param {string} options.databaseDirectory The `directory` of `createNodeDatabase`.
 * @param {string} options.outputDirectory
 * @param {() => string | null} [options.getPickedPath] The picker's result; null cancels it.
 * @returns `files`, plus `sharedFiles`: `{ path, mimeType }` for each call of the share sheet.
 */
export function createNodeFiles({
  databaseDirectory,
  outputDirectory,
  getPickedPath = () => null
}) {
  const sharedFiles = []

  async function createOutputPath(fileName) {
    await fs.mkdir(outputDirectory, { recursive: true })
    return path.join(outputDirectory, fileName)
  }

  return {
    sharedFiles,

    async createTextFile(fileName) {
      const filePath = await createOutputPath(fileName)
      await fs.writeFile(filePath, '')
      return {
        append: (text) => fs.appendFile(filePath, text),
        async share(mimeType) {
          sharedFiles.push({ path: filePath, mimeType })
        },
        discard: () => fs.rm(filePath, { force: true })
      }
    },

    async shareDatabase(fileName, sharedFileName) {
      const filePath = await createOutputPath(sharedFileName)
      await fs.rename(path.join(databaseDirectory, fileName), filePath)
      sharedFiles.push({ path: filePath, mimeType: 'application/vnd.sqlite3' })
    },

    async pickDatabase(fileName) {
      const pickedPath = getPickedPath()
      if (pickedPath === null) return { kind: 'cancelled' }
      await fs.copyFile(pickedPath, path.join(databaseDirectory, fileName))
      return { kind: 'ok' }
    }
  }
}
