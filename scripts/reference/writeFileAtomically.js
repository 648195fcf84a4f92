import fs from 'node:fs'
import path from 'node:path'

/** Calls `writeFile(temporaryPath)`, then renames the result, so `filePath` is never partial. */
export function writeFileAtomically(filePath, writeFile) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  const temporaryDirectory = fs.mkdtempSync(path.join(path.dirname(filePath), '.partial-'))
  try {
    const temporaryPath = path.join(temporaryDirectory, path.basename(filePath))
    writeFile(temporaryPath)
    fs.renameSync(temporaryPath, filePath)
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true })
  }
}
