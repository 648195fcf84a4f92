import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { OUTPUT_DIRECTORY } from '../../scripts/reference/paths'
import { createTrafficSimulator, DEMO_RECEIVERS } from '../../src/demo'
import { openReference } from '../../src/reference'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { RECEIVER_SITE } from './receiverSite'

export const REFERENCE_PATH = path.join(OUTPUT_DIRECTORY, 'reference.sqlite')

async function loadSimulator() {
  const directory = mkdtempSync(path.join(tmpdir(), 'rooftop-radar-traffic-'))
  const database = createNodeDatabase({ directory, referencePath: REFERENCE_PATH })
  const connection = await database.openReference()
  try {
    const reference = await openReference(connection)
    return await createTrafficSimulator({ reference, home: RECEIVER_SITE })
  } finally {
    await connection.close()
    rmSync(directory, { recursive: true })
  }
}

/**
 * Returns `listTraffic(nowMs)`, which resolves to the readsb rows that the demo simulator's antenna
 * at `receiverIndex` hears. The traffic depends only on the time, so separate sources agree.
 */
export function createTrafficSource(receiverIndex) {
  let simulatorPromise = null
  return async function listTraffic(nowMs) {
    simulatorPromise ??= loadSimulator()
    return (await simulatorPromise).getRows(nowMs, receiverIndex % DEMO_RECEIVERS.length)
  }
}
