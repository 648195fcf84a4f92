import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import lockfile from 'proper-lockfile'

import { buildMapPage } from './buildMapPage'
import { resolveProjectPath } from './projectFiles'
import { buildReference } from './reference'

const GENERATED_DIRECTORY = resolveProjectPath('assets/generated')

const LOCK_OPTIONS = {
  lockfilePath: path.join(GENERATED_DIRECTORY, 'build.lock'),
  // Longer than any synchronous build step, during which the holder cannot refresh the lock.
  stale: 120_000,
  retries: { retries: 3000, factor: 1, minTimeout: 200 }
}

/**
 * Brings assets/generated/ up to date. `referenceOptions` is passed to `buildReference`.
 * Concurrent calls, also from other processes, run one at a time.
 */
export async function buildAssets(referenceOptions = {}) {
  await mkdir(GENERATED_DIRECTORY, { recursive: true })
  const releaseLock = await lockfile.lock(GENERATED_DIRECTORY, LOCK_OPTIONS)
  try {
    await buildMapPage()
    await buildReference(referenceOptions)
  } finally {
    await releaseLock()
  }
}
