import { MINUTE_MS } from '../tools/time'
import { matchesIdentity, matchesMotion } from './alertRules'
import { addRecord } from './pendingWrites'

/** Appends to `alerts` one alert for each rule that matches and has no running cooldown for the hex. */
export function collectAlerts(tracker, openFlight, observation, nowMs, alerts) {
  const { flight } = openFlight
  const { config, cooldowns } = tracker
  const rules = openFlight.candidateRules ?? findCandidateRules(openFlight, config)

  for (let index = 0; index < rules.length; index++) {
    const rule = rules[index]
    if (!matchesMotion(rule, observation, config.home, nowMs)) continue
    if (nowMs < cooldowns.get(rule.id)?.get(flight.hex)) continue

    const alert = createAlert(rule, flight, observation, nowMs)
    setCooldown(cooldowns, alert)
    addRecord(tracker.pendingWrites.alerts, alert)
    alerts.push(alert)
  }
}

/** `cooldowns` maps a rule id to a map from hex to the end of the cooldown. */
export function setCooldown(cooldowns, { ruleId, hex, cooldownUntil }) {
  if (!cooldowns.has(ruleId)) cooldowns.set(ruleId, new Map())
  cooldowns.get(ruleId).set(hex, cooldownUntil)
}

export function removeExpiredCooldowns(cooldowns, nowMs) {
  cooldowns.forEach((endTimes) =>
    endTimes.forEach((cooldownUntil, hex) => cooldownUntil <= nowMs && endTimes.delete(hex))
  )
}

export function shiftCooldowns(cooldowns, stepMs) {
  cooldowns.forEach((endTimes) =>
    endTimes.forEach((cooldownUntil, hex) => endTimes.set(hex, cooldownUntil + stepMs))
  )
}

function findCandidateRules(openFlight, { alertRules, mutedHexes }) {
  const { flight } = openFlight
  openFlight.candidateRules = mutedHexes.includes(flight.hex)
    ? []
    : alertRules.filter((rule) => rule.enabled && matchesIdentity(rule, flight))
  return openFlight.candidateRules
}

function createAlert(rule, flight, observation, nowMs) {
  return {
    ruleId: rule.id,
    ruleKind: rule.kind,
    hex: flight.hex,
    flightId: flight.id,
    at: nowMs,
    cooldownUntil: nowMs + rule.cooldownMin * MINUTE_MS,
    callsign: flight.callsign,
    registration: flight.registration,
    typeCode: flight.typeCode,
    silhouette: flight.silhouette,
    altFt: observation.altFt,
    isOnGround: observation.isOnGround,
    distanceNm: observation.distanceNm,
    bearingDeg: observation.bearingDeg,
    squawk: observation.squawk,
    approach: observation.approach
  }
}
