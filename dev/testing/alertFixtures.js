import { createAlertRule } from '../../src/store/alerts/createAlertRule'
import { getDestination } from '../../src/tools/geo'
import { TEST_HOME } from './storedState'

/** A stored rule whose id is its `kind`. */
export function buildStoredRule(kind, overrides) {
  return createAlertRule({ id: kind, kind, ...overrides })
}

/** The aircraft.json row of a military C-17, 4.2 nm north-west of `TEST_HOME`. */
export const MILITARY_ROW = {
  hex: 'ae1460',
  flight: 'RCH418  ',
  ...getDestination(TEST_HOME, 315, 4.2),
  alt_baro: 3200
}

/** The alert of the rule `military` for `MILITARY_ROW`. */
export function buildAlert(overrides) {
  return {
    ruleId: 'military',
    ruleKind: 'military',
    hex: 'ae1460',
    flightId: null,
    at: 0,
    cooldownUntil: 0,
    callsign: 'RCH418',
    registration: null,
    typeCode: 'C17',
    silhouette: 'fourEngineHeavy',
    altFt: 3200,
    isOnGround: false,
    distanceNm: 4.2,
    bearingDeg: 315,
    squawk: null,
    approach: null,
    ...overrides
  }
}
