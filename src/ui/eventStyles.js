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
