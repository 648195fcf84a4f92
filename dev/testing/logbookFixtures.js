import fs from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { createBackup, exportLogbookCsv, openLogbook } from '../../src/logbook'
import { MINUTE_MS } from '../../src/tools/time'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { createNodeFiles } from '../node/createNodeFiles'
import { createSimulatedClock, START_MS } from './createSimulatedClock'

export const NOW_MS = START_MS

/** A closed ten-minute Flight with a new id of `logbook`, first seen an hour before `NOW_MS`. */
export function buildFlight(logbook, { firstSeenAt = NOW_MS - 60 * MINUTE_MS, ...overrides } = {}) {
  return {
    id: logbook.createFlightId(firstSeenAt),
    state: 'closed',
    hex: '485f82',
    receiverIds: ['rooftop'],
    firstSeenAt,
    lastSeenAt: firstSeenAt + 10 * MINUTE_MS,
    callsign: null,
    registration: null,
    typeCode: null,
    operator: null,
    silhouette: 'unknown',
    military: false,
    isSurfaceObject: false,
    demo: false,
    maxAltFt: null,
    minAltFt: null,
    minDistNm: null,
    maxDistNm: null,
    maxGsKt: null,
    route: null,
    ...overrides
  }
}

export function buildTrackPoint(overrides) {
  return {
    t: NOW_MS,
    lat: 52.31,
    lon: 4.76,
    altFt: 1500,
    isOnGround: false,
    gsKt: 210.4,
    startsSegment: false,
    ...overrides
  }
}

export function buildSighting(flight, kind, overrides) {
  return {
    flightId: flight.id,
    kind,
    at: flight.firstSeenAt,
    value: null,
    detail: null,
    ...overrides
  }
}

/** Writes one flight for each of `overridesList`, and resolves to those flights. */
export async function writeFlights(logbook, overridesList) {
  const flights = overridesList.map((overrides) => buildFlight(logbook, overrides))
  await logbook.write({ flights })
  return flights
}

/**
 * The services of a fresh install, in a temporary directory. `open` resolves to the result of
 * `openLogbook`. `pickPath` sets the document picker's result. `remove` closes and deletes it all.
 */
export function createInstallation(nowMs = NOW_MS) {
  const directory = createTemporaryDirectory()
  const database = createNodeDatabase({ directory })
  const clock = createSimulatedClock(nowMs)
  const logbooks = []
  let pickedPath = null
  return {
    directory,
    database,
    clock,
    files: createNodeFiles({
      databaseDirectory: directory,
      outputDirectory: path.join(directory, 'shared'),
      getPickedPath: () => pickedPath
    }),
    pickPath(filePath) {
      pickedPath = filePath
    },
    async open(options) {
      const result = await openLogbook({ database, clock, ...options })
      if (result.kind === 'ok') logbooks.push(result.logbook)
      return result
    },
    async remove() {
      await Promise.all(logbooks.map((logbook) => logbook.close()))
      fs.rmSync(directory, { recursive: true })
    }
  }
}

/** Gives each test of a spec file a fresh installation with an open `logbook`. */
export function setUpLogbook() {
  const context = {}
  beforeEach(async () => {
    Object.assign(context, createInstallation())
    context.logbook = (await context.open()).logbook
  })
  afterEach(() => context.remove())
  return context
}

/** Resolves to the text of the CSV export. */
export async function exportCsvText(logbook, options) {
  let text = ''
  await exportLogbookCsv({
    logbook,
    file: { append: async (chunk) => (text += chunk) },
    units: 'imperial',
    receiverNames: { rooftop: 'Rooftop' },
    removedReceiverName: 'removed receiver',
    ...options
  })
  return text
}

/** Resolves to the path of a new backup of `logbook`. */
export async function saveBackup({ database, files, clock }, logbook, settings) {
  await createBackup({ database, files, clock, logbook, settings, onProgress: () => {} })
  return files.sharedFiles.at(-1).path
}
