import { COLORS } from '../styles/tokens'

/** Icon and colour of each sighting kind. Alert rules of the same name share them. */
export const EVENT_STYLES = {
  emergency: { icon: 'alert', color: COLORS.danger },
  military: { icon: 'shield-star', color: COLORS.military },
  lowPass: { icon: 'arrow-collapse-down', color: COLORS.lowPass },
  closestApproach: { icon: 'crosshairs', color: COLORS.primary },
  rareType: { icon: 'diamond-stone', color: COLORS.rare },
  newAirframe: { icon: 'star-four-points', color: COLORS.textSecondary }
}

/** Icon and colour of each alert rule kind. */
export const ALERT_KIND_STYLES = {
  airframe: { icon: 'airplane-marker', color: COLORS.textSecondary },
  callsignPrefix: { icon: 'alphabetical-variant', color: COLORS.textSecondary },
  type: { icon: 'airplane', color: COLORS.textSecondary },
  military: EVENT_STYLES.military,
  lowPass: EVENT_STYLES.lowPass,
  emergency: EVENT_STYLES.emergency,
  withinDistance: { icon: 'map-marker-radius', color: COLORS.primary },
  overhead: { icon: 'airplane-clock', color: COLORS.primary }
}
