import { rmSync } from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { OUTPUT_DIRECTORY } from '../../scripts/reference/paths'
import { createTrafficSimulator, DEMO_RECEIVERS } from '../../src/demo'
import { openReference } from '../../src/reference'
import { getDistanceNm } from '../../src/tools/geo'
import { MINUTE_MS } from '../../src/tools/time'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { RECEIVER_SITE } from './receiverSite'

export const REFERENCE_PATH = path.join(OUTPUT_DIRECTORY, 'reference.sqlite')

const EMERGENCY_PERIOD_MS = 10 * MINUTE_MS

async function loadSimulator() {
  const directory = createTemporaryDirectory()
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

/** The airborne aircraft that stays nearest to the site during the period that holds `nowMs`. */
function findEmergencyHex(simulator, nowMs) {
  const startMs = nowMs - (nowMs % EMERGENCY_PERIOD_MS)
  const [startDistances, endDistances] = [startMs, startMs + EMERGENCY_PERIOD_MS].map((timeMs) => {
    const rows = simulator.getRows(timeMs, 0).filter((row) => row.lat && row.alt_baro !== 'ground')
    return new Map(rows.map((row) => [row.hex, getDistanceNm(RECEIVER_SITE, row)]))
  })
  const getMaxDistanceNm = (hex) => Math.max(startDistances.get(hex), endDistances.get(hex))
  const hexes = [...startDistances.keys()].filter((hex) => endDistances.has(hex))
  return hexes.sort((a, b) => getMaxDistanceNm(a) - getMaxDistanceNm(b))[0]
}

/**
 * Returns `getTraffic(nowMs)`, which resolves to the readsb `rows` that the demo simulator's antenna
 * at `receiverIndex` hears, and `getEmergencyHex()` for a simulated emergency. Both depend
 * only on the time, so separate sources agree.
 */
export function createTrafficSource(receiverIndex) {
  let simulatorPromise = null
  return async function getTraffic(nowMs) {
    simulatorPromise ??= loadSimulator()
    const simulator = await simulatorPromise
    return {
      rows: simulator.getRows(nowMs, receiverIndex % DEMO_RECEIVERS.length),
      getEmergencyHex: () => findEmergencyHex(simulator, nowMs)
    }
  }
}
