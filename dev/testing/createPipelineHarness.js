import { createTrafficProcessor } from '../../src/pipeline'
import { SECOND_MS } from '../../src/tools/time'
import { readLogbook } from '../replay/readLogbook'
import { createInstallation } from './logbookFixtures'
import { buildReferenceStub, HOME, parseRows } from './trafficFixtures'

/**
 * A started traffic processor at `HOME`, or a pipeline made by `createSubject`, on a real SQLite
 * logbook. While `beforeCommit` is set, each transaction awaits it and fails if it throws.
 */
export async function createPipelineHarness({
  createSubject = createTrafficProcessor,
  reference = buildReferenceStub(),
  ...initialConfig
} = {}) {
  const installation = createInstallation()
  const { clock, database } = installation
  const openDatabase = database.open
  let connection = null

  database.open = async (fileName) => {
    connection = await openDatabase(fileName)
    const { executeBatch } = connection
    return {
      ...connection,
      async executeBatch(statements) {
        await harness.beforeCommit?.()
        return executeBatch(statements)
      }
    }
  }

  const harness = {
    clock,
    beforeCommit: null,
    snapshots: [],
    alerts: [],
    loggingChanges: [],
    statuses: {},

    configure: (config) => harness.subject.configure({ home: HOME, ...initialConfig, ...config }),

    /** Opens the logbook and starts a new subject on it, as a launch of the app does. */
    async launch() {
      harness.logbook = (await installation.open()).logbook
      harness.subject = createSubject({
        clock,
        reference,
        logbook: harness.logbook,
        onTraffic: (aircraftList) => harness.snapshots.push(aircraftList),
        onAlerts: (alerts) => harness.alerts.push(...alerts),
        onLoggingChange: (change) => harness.loggingChanges.push(change),
        onReceiverStatuses: (statuses) => (harness.statuses = statuses)
      })
      harness.configure()
      await harness.subject.start()
    },

    async quit() {
      await harness.subject.stop()
      await harness.logbook.close()
    },

    async receive(rows, receiverId = 'roof') {
      await harness.subject.processDocument(receiverId, parseRows([rows].flat()))
      await clock.advance(0)
    },

    advanceSeconds: (seconds) => clock.advance(seconds * SECOND_MS),
    listAircraft: () => harness.snapshots.at(-1),
    listFlights: () => readLogbook(harness.logbook),
    querySql: (sql) => connection.query(sql),

    async listSightingKinds() {
      const flights = await harness.listFlights()
      return flights.map((flight) => flight.sightings.map(({ kind }) => kind).sort())
    },

    async remove() {
      harness.beforeCommit = null
      await harness.subject.stop()
      await installation.remove()
    }
  }
  await harness.launch()
  return harness
}

/** Returns `createPipelineHarness` with removal of its harness after each test. */
export function setUpPipelineHarness() {
  const harnesses = []
  afterEach(() => Promise.all(harnesses.splice(0).map((harness) => harness.remove())))
  return async (options) => {
    harnesses.push(await createPipelineHarness(options))
    return harnesses.at(-1)
  }
}
