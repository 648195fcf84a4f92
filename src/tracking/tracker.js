import { removeExpiredCooldowns, setCooldown, shiftCooldowns } from './alerts'
import { relocateContact, removeSilentContacts, shiftContact } from './contacts'
import { isFlightExpired, restoreOpenFlight } from './flights'
import { addClosedFlight, addSighting, createPendingWrites, removeFlight } from './pendingWrites'
import { endPollingPeriod } from './pollingPeriods'
import { DEFAULT_SIGHTING_THRESHOLDS, findClosestApproach } from './sightings'

const DEFAULT_SETTINGS = { ...DEFAULT_SIGHTING_THRESHOLDS, demo: false }

/** All tracking state. The functions of this directory change it in place and perform no I/O. */
export function createTracker({ createFlightId }) {
  return {
    createFlightId,
    config: { home: null, settings: DEFAULT_SETTINGS, alertRules: [], mutedHexes: [] },
    contacts: new Map(),
    openFlights: new Map(),
    cooldowns: new Map(),
    coverageIntervals: new Map(),
    pollingPeriod: null,
    onlineReceiverIds: new Set(),
    isUnreachable: false,
    pendingWrites: createPendingWrites()
  }
}

export function configureTracker(
  tracker,
  { home = null, settings, alertRules = [], mutedHexes = [] }
) {
  const previousHome = tracker.config.home
  tracker.config = { home, settings: { ...DEFAULT_SETTINGS, ...settings }, alertRules, mutedHexes }
  tracker.openFlights.forEach((openFlight) => (openFlight.candidateRules = null))
  if (home?.lat === previousHome?.lat && home?.lon === previousHome?.lon) return

  tracker.contacts.forEach((contact) => relocateContact(contact, home))
  tracker.openFlights.forEach((openFlight) => (openFlight.passes = []))
  tracker.coverageIntervals.clear()
  tracker.pendingWrites.coverage.clear()
}

/**
 * Aircraft that no online receiver hears are stale, and with all receivers offline none is removed.
 * Returns whether a receiver has gone offline, been disabled or been removed.
 */
export function setReceiverStatuses(tracker, statuses) {
  const enabledIds = Object.keys(statuses).filter((id) => statuses[id].status !== 'disabled')
  const onlineIds = enabledIds.filter((id) => statuses[id].status !== 'offline')
  const hasLostReceiver = [...tracker.onlineReceiverIds].some((id) => !onlineIds.includes(id))
  tracker.onlineReceiverIds = new Set(onlineIds)
  tracker.isUnreachable = enabledIds.length > 0 && onlineIds.length === 0
  return hasLostReceiver
}

/** A document proves that its receiver is online, also before the poller reports that. */
export function setReceiverOnline(tracker, receiverId) {
  tracker.onlineReceiverIds.add(receiverId)
  tracker.isUnreachable = false
}

/** Removes silent aircraft and closes silent flights. Call it before each `updateTraffic`. */
export function expireTraffic(tracker, nowMs) {
  if (!tracker.isUnreachable) removeSilentContacts(tracker.contacts, nowMs)
  tracker.openFlights.forEach((openFlight, hex) => {
    if (!isFlightExpired(openFlight, nowMs)) return
    tracker.openFlights.delete(hex)
    closeFlight(tracker, openFlight)
  })
  removeExpiredCooldowns(tracker.cooldowns, nowMs)
}

/** Continues the flights and cooldowns of the previous run, and closes its expired flights. */
export function resumeTracker(tracker, { flights, cooldowns }, nowMs) {
  for (const storedFlight of flights) {
    const openFlight = restoreOpenFlight(storedFlight, nowMs)
    if (isFlightExpired(openFlight, nowMs) || tracker.openFlights.has(storedFlight.hex)) {
      closeFlight(tracker, openFlight)
    } else {
      tracker.openFlights.set(storedFlight.hex, openFlight)
    }
  }
  for (const cooldown of cooldowns) setCooldown(tracker.cooldowns, cooldown)
}

/** Keeps every age and remaining cooldown unchanged across a step of the device clock. */
export function applyClockStep(tracker, stepMs) {
  tracker.contacts.forEach((contact) => shiftContact(contact, stepMs))
  tracker.openFlights.forEach(({ resumeState }) => (resumeState.clockOffsetMs -= stepMs))
  shiftCooldowns(tracker.cooldowns, stepMs)
  endPollingPeriod(tracker)
}

/** Removes a deleted flight from the tracker. If its aircraft is heard again, that opens a new flight. */
export function discardFlight(tracker, flightId) {
  const { openFlights, contacts, pendingWrites } = tracker
  const openFlight = [...openFlights.values(), ...pendingWrites.flights.keys()].find(
    ({ flight }) => flight.id === flightId
  )
  if (!openFlight) return

  const { hex } = openFlight.flight
  removeFlight(pendingWrites, openFlight)
  if (openFlights.get(hex) === openFlight) openFlights.delete(hex)
  openFlight.flight.id = null
  if (contacts.has(hex)) contacts.get(hex).aircraft = null
}

function closeFlight(tracker, openFlight) {
  const { flight, resumeState } = openFlight
  const closestAt = resumeState.closestAt ?? flight.lastSeenAt
  const sighting = findClosestApproach(flight, closestAt, tracker.config.settings)
  flight.state = 'closed'
  if (sighting) addSighting(tracker.pendingWrites, openFlight, sighting)
  addClosedFlight(tracker.pendingWrites, openFlight, tracker.openFlights.size)
}
