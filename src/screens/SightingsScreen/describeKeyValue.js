import { findSighting } from '../components/sightingKinds'

// The kinds that have a value, in descending priority.
const VALUE_KINDS = ['emergency', 'closestApproach', 'lowPass', 'rareType']

/**
 * The value on a sighting card, as `{ text, unit, caption }`. A flight with several sightings
 * shows that of `filterKind`, if it has a value.
 */
export function describeKeyValue({ flight, sightings, filterKind, t, formatters }) {
  const { formatMeasurement, formatWithUnit } = formatters
  const sighting = [filterKind, ...VALUE_KINDS]
    .filter((kind) => VALUE_KINDS.includes(kind))
    .map((kind) => findSighting(sightings, kind))
    .find(Boolean)

  switch (sighting?.kind) {
    case 'emergency':
      return { text: String(sighting.value), caption: t('history.sightings.squawk') }
    case 'lowPass':
      return {
        ...formatMeasurement('altitude', sighting.value),
        caption: t('history.sightings.atDistance', {
          distance: formatWithUnit('distance', sighting.detail)
        })
      }
    case 'rareType':
      return {
        text: t('history.sightings.occurrence', { count: sighting.value + 1, ordinal: true }),
        caption: t('history.sightings.timeLogged')
      }
    default: {
      const distanceNm = sighting?.value ?? flight.minDistNm
      return distanceNm === null && flight.maxAltFt !== null
        ? {
            ...formatMeasurement('altitude', flight.maxAltFt),
            caption: t('history.sightings.highest')
          }
        : { ...formatMeasurement('distance', distanceNm), caption: t('history.sightings.closest') }
    }
  }
}
