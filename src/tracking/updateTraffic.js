import { collectAlerts } from './alerts'
import { updateContact } from './contacts'
import { getCoverageInterval, updateCoverage } from './coverage'
import { createOpenFlight, updateFlightSummary } from './flights'
import { updateIdentity } from './identity'
import { createMessage, createObservation } from './observation'
import { addFlight, addTrackPoint, addUrgentFlight } from './pendingWrites'
import { extendPollingPeriod } from './pollingPeriods'
import { predictApproach, updateTurn } from './prediction'
import { updatePasses } from './recentPasses'
import { updateRoute } from './routes'
import { updateSightings } from './sightings'
import { takeTrackPoint } from './trackPoints'

/** The addresses and callsigns of `reports` that have not been looked up for their flight. */
export function listMissingLookups({ openFlights }, reports) {
  const hexes = []
  const callsigns = []
  reports.forEach((report) => {
    const openFlight = openFlights.get(report.hex)
    if (!openFlight?.airframe) hexes.push(report.hex)
    const callsign = report.callsign ?? openFlight?.flight.callsign ?? null
    if (callsign !== null && callsign !== openFlight?.routeCallsign) callsigns.push(callsign)
  })
  return { hexes, callsigns }
}

/**
 * Applies the reports of one receiver document and returns the alerts that they fire. `lookups` is
 * `{ reference, airframes, routes }`, with maps for the keys that `listMissingLookups` returned.
 */
export function updateTraffic(tracker, { receiverId, reports, lookups, nowMs }) {
  const { pendingWrites, contacts, openFlights } = tracker
  const { home } = tracker.config
  const coverageInterval = getCoverageInterval(tracker, receiverId, nowMs)
  const alerts = []

  extendPollingPeriod(tracker, nowMs)
  reports.forEach((report) => {
    const message = createMessage(report, receiverId, home, nowMs)
    const openFlight = openFlights.get(report.hex) ?? startFlight(tracker, message)
    const observation = updateFlight(tracker, openFlight, message, lookups)

    const isTurning = updateTurn(openFlight, observation)
    if (!isTurning && !openFlight.flight.isSurfaceObject) {
      observation.approach = predictApproach(observation, message.positionAt, home, nowMs)
    }
    updatePasses(openFlight, observation)
    updateCoverage(pendingWrites, coverageInterval, observation, nowMs)
    collectAlerts(tracker, openFlight, observation, nowMs, alerts)
    updateContact(contacts, openFlight, message, observation.approach)
  })
  return alerts
}

function startFlight(tracker, { report: { hex }, seenAt }) {
  const id = tracker.createFlightId(seenAt)
  const openFlight = createOpenFlight({ id, hex, seenAt, demo: tracker.config.settings.demo })
  tracker.openFlights.set(hex, openFlight)
  addUrgentFlight(tracker.pendingWrites, openFlight).isNewFlight = true
  return openFlight
}

/** Applies a message to everything that the logbook stores of a flight. Returns its observation. */
function updateFlight(tracker, openFlight, message, lookups) {
  const { pendingWrites } = tracker
  const { flight, resumeState } = openFlight
  const seenAt = message.seenAt + resumeState.clockOffsetMs
  const hadType = flight.typeCode !== null

  addFlight(pendingWrites, openFlight)
  if (updateIdentity(openFlight, message.report, seenAt, lookups)) {
    openFlight.candidateRules = null
    if (flight.isSurfaceObject) {
      // The logbook deletes the sightings of a surface object when it is written.
      openFlight.sightings = {}
      addUrgentFlight(pendingWrites, openFlight)
    }
    if (!hadType && flight.typeCode !== null) {
      addUrgentFlight(pendingWrites, openFlight).newTypeAt = seenAt
    }
  }

  const observation = createObservation(openFlight, message)
  updateFlightSummary(openFlight, observation, message.receiverId)
  updateSightings(tracker, openFlight, observation)
  const trackPoint = takeTrackPoint(openFlight, observation)
  if (trackPoint !== null) addTrackPoint(pendingWrites, openFlight, trackPoint)
  updateRoute(openFlight, observation, lookups.routes)
  return observation
}
