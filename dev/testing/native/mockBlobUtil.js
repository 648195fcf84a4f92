// Mock of react-native-blob-util 0.25 on a temporary directory. It reproduces the differences
// between the library's Android and iOS sources, selected by `Platform.OS`.

import fs from 'node:fs'
import path from 'node:path'

import { Platform } from 'react-native'

import { createTemporaryDirectory } from '../../../scripts/createTemporaryDirectory'

const ROOT_DIRECTORY = createTemporaryDirectory()
const DIRECTORY_NAMES = ['CacheDir', 'DocumentDir', 'LibraryDir', 'MainBundleDir']

export const dirs = Object.fromEntries(
  DIRECTORY_NAMES.map((name) => [name, path.join(ROOT_DIRECTORY, name)])
)

/** Returns the file that backs a path, an asset URL or a `content://` URI. */
export function resolveDevicePath(location) {
  return location.replace(/^(bundle-assets|content):\/\//, `${ROOT_DIRECTORY}/$1/`)
}

export function writeDeviceFile(location, content) {
  const filePath = resolveDevicePath(location)
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  fs.writeFileSync(filePath, content)
}

export function removeDeviceFiles() {
  fs.rmSync(ROOT_DIRECTORY, { recursive: true, force: true })
}

export const mockBlobUtil = {
  ios: { excludeFromBackupKey: jest.fn(async (directory) => fs.accessSync(directory)) },
  fs: {
    dirs,
    asset: (assetPath) => `bundle-assets://${assetPath}`,
    exists: async (filePath) => fs.existsSync(filePath),
    stat: async (filePath) => ({ size: fs.statSync(filePath).size }),
    readFile: async (location, encoding) => fs.readFileSync(resolveDevicePath(location), encoding),
    writeFile: async (filePath, text) => writeDeviceFile(filePath, text),
    appendFile: async (filePath, text) => fs.appendFileSync(filePath, text),
    unlink: async (filePath) => fs.rmSync(filePath, { recursive: true }),
    cp: async (location, toPath) => fs.copyFileSync(resolveDevicePath(location), toPath),

    async mkdir(directory) {
      if (fs.existsSync(directory)) {
        throw Object.assign(new Error(`Folder '${directory}' already exists`), { code: 'EEXIST' })
      }
      fs.mkdirSync(directory, { recursive: true })
    },

    async mv(fromPath, toPath) {
      if (Platform.OS === 'ios' && fs.existsSync(toPath)) throw new Error(`${toPath} exists`)
      fs.renameSync(fromPath, toPath)
    }
  }
}
