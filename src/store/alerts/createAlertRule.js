import { nanoid } from '@reduxjs/toolkit'

export const DEFAULT_COOLDOWN_MIN = 30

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
