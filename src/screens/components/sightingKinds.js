const KINDS_BY_IMPORTANCE = [
  'emergency',
  'lowPass',
  'closestApproach',
  'military',
  'rareType',
  'newAirframe'
]
const MIN_RELIABLE_EMERGENCY_SEC = 10

/** The kinds of `sightings`, most important first. */
export function listSightingKinds(sightings) {
  return KINDS_BY_IMPORTANCE.filter((kind) => findSighting(sightings, kind))
}

export function findSighting(sightings, kind) {
  return sightings.find((sighting) => sighting.kind === kind) ?? null
}

/** Whether `sightings` has an emergency code that was so brief that it may be a reception error. */
export function hasBriefEmergency(sightings) {
  const emergency = findSighting(sightings, 'emergency')
  return emergency !== null && emergency.detail < MIN_RELIABLE_EMERGENCY_SEC
}
