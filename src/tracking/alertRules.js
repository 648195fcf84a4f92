import { SECOND_MS } from '../tools/time'
import { normalizeIdentifier } from './identity'
import { isEmergencySquawk, isLowPass } from './sightings'

const OVERHEAD_LEAD_MS = 60 * SECOND_MS

// These conditions change only with the identity of a flight, so the tracker caches their result.
const IDENTITY_CONDITIONS = {
  airframe: (value, { hex, registration }) =>
    isSameIdentifier(hex, value) || isSameIdentifier(registration, value),
  callsignPrefix: (value, { callsign }) =>
    value !== '' && callsign !== null && normalizeIdentifier(callsign).startsWith(value),
  type: (value, { typeCode }) => isSameIdentifier(typeCode, value),
  military: (value, { military }) => military
}

export const ALERT_RULE_KINDS = [
  ...Object.keys(IDENTITY_CONDITIONS),
  'lowPass',
  'emergency',
  'withinDistance',
  'overhead'
]

/** Whether a live aircraft matches `rule` now, regardless of `enabled` and of cooldowns. */
export function matchesAlertRule(rule, aircraft, { home, nowMs }) {
  return matchesIdentity(rule, aircraft) && matchesMotion(rule, aircraft, home, nowMs)
}

/** The part of a rule that depends on the identity. Ground vehicles match only airframe rules. */
export function matchesIdentity(rule, identity) {
  if (identity.isSurfaceObject && rule.kind !== 'airframe') return false
  const condition = IDENTITY_CONDITIONS[rule.kind]
  return condition === undefined || condition(normalizeIdentifier(rule.value ?? ''), identity)
}

/** The part of a rule that depends on an observation or a live aircraft. */
export function matchesMotion(rule, motion, home, nowMs) {
  switch (rule.kind) {
    case 'lowPass':
      return isLowPass(motion, home, rule.altFt, rule.distanceNm)
    case 'emergency':
      return isEmergencySquawk(motion.squawk)
    case 'withinDistance':
      return motion.distanceNm !== null && motion.distanceNm <= rule.distanceNm
    case 'overhead':
      return (
        motion.approach !== null &&
        motion.approach.distanceNm <= rule.distanceNm &&
        motion.approach.at - nowMs <= OVERHEAD_LEAD_MS
      )
    default:
      return rule.kind in IDENTITY_CONDITIONS
  }
}

function isSameIdentifier(text, normalizedValue) {
  return text !== null && normalizeIdentifier(text) === normalizedValue
}
