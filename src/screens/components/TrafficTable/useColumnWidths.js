import { useFormatters } from '../../../i18n'
import { useLayout } from '../../../ui'

/** Widths in dp of the numeric columns, shared by the header and the rows. */
export function useColumnWidths() {
  const { hasLargeText } = useLayout()
  const isMetric = useFormatters().units === 'metric'
  const scale = hasLargeText ? 1.15 : 1
  return {
    altitude: 70 * scale,
    speed: (isMetric ? 68 : 56) * scale,
    distance: 66 * scale
  }
}
