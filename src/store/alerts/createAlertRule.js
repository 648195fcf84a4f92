import { nanoid } from '@reduxjs/toolkit'

import { OVERHEAD_DISTANCE_NM } from '../../tracking'

const DEFAULT_COOLDOWN_MIN = 30

/** The condition with which a new rule of `kind` starts. Limits follow the sighting `settings`. */
export function getDefaultCondition(kind, { lowPassFt, lowPassNm, closeNm }) {
  const limitsByKind = {
    lowPass: { altFt: lowPassFt, distanceNm: lowPassNm },
    withinDistance: { distanceNm: closeNm },
    overhead: { distanceNm: OVERHEAD_DISTANCE_NM }
  }
  return { kind, value: null, altFt: null, distanceNm: null, ...limitsByKind[kind] }
}

/**
 * A new enabled rule with the given `fields`. `registration` only labels an airframe rule whose
 * `value` is an address; it takes no part in matching.
 */
export function createAlertRule(fields) {
  return {
    id: nanoid(),
    value: null,
    registration: null,
    distanceNm: null,
    altFt: null,
    cooldownMin: DEFAULT_COOLDOWN_MIN,
    enabled: true,
    lastFiredAt: null,
    ...fields
  }
}
