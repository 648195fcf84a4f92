import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

/** Returns the path of a new empty directory. The caller deletes it. */
export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'rooftop-radar-'))
}
