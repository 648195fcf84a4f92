import { readdir, readFile, rm } from 'node:fs/promises'
import path from 'node:path'

import { createNodeDatabase } from '../../dev/node/createNodeDatabase'
import { seedLogbook } from '../../dev/testing/seedLogbook'
import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'

/** Runs `writeLogbook(logbook)` on a new logbook and returns its files as Buffers by name. */
export async function createLogbookFiles(clock, writeLogbook) {
  const directory = createTemporaryDirectory()
  try {
    await seedLogbook({ database: createNodeDatabase({ directory }), clock }, writeLogbook)

    const filesByName = {}
    for (const fileName of await readdir(directory)) {
      filesByName[fileName] = await readFile(path.join(directory, fileName))
    }
    return filesByName
  } finally {
    await rm(directory, { recursive: true })
  }
}
