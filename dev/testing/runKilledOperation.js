// Usage: runKilledOperation SCENARIO DIRECTORY KILL_INDEX
//
// Runs a logbook scenario and sends itself SIGKILL before its file system change number KILL_INDEX.
// It prints the name of each change, and "committed" after each write that resolved.
import fs from 'node:fs'

import { commitRestore, openLogbook } from '../../src/logbook'
import { systemClock } from '../../src/tools/systemClock'
import { createNodeDatabase } from '../node/createNodeDatabase'
import { buildFlight, buildSighting, buildTrackPoint } from './logbookFixtures'

const { writeSync } = fs
const printLine = (text) => writeSync(1, `${text}\n`)

const SCENARIOS = {
  async migration(database) {
    await openLogbook({ database, clock: systemClock })
  },

  // Each write opens a flight and closes the previous one, with a point for each.
  async write(database) {
    const { logbook } = await openLogbook({ database, clock: systemClock })
    let closingFlights = []
    for (let index = 0; index < 4; index++) {
      const flight = buildFlight(logbook, { state: 'open', callsign: 'KLM601', typeCode: 'B78X' })
      const flights = [...closingFlights, flight]
      await logbook.write({
        flights,
        trackPoints: flights.map(({ id }) => buildTrackPoint({ flightId: id })),
        sightings: [buildSighting(flight, 'lowPass')]
      })
      printLine('committed')
      closingFlights = [{ ...flight, state: 'closed' }]
    }
    await logbook.close()
  },

  async restore(database) {
    await commitRestore(database)
    printLine('committed')
    await openLogbook({ database, clock: systemClock })
  }
}

function killBeforeChange(killIndex) {
  let changeIndex = 0
  for (const name of ['writeSync', 'ftruncateSync', 'renameSync', 'rmSync', 'unlinkSync']) {
    const changeFile = fs[name]
    fs[name] = (...args) => {
      if (changeIndex++ === killIndex) process.kill(process.pid, 'SIGKILL')
      printLine(name)
      return changeFile(...args)
    }
  }
}

const [scenarioName, directory, killIndex] = process.argv.slice(2)
killBeforeChange(Number(killIndex))
SCENARIOS[scenarioName](createNodeDatabase({ directory }))
