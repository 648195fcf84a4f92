import { useFormatters } from '../../../i18n'
import { useLayout } from '../../../ui'

/** Styles of the fixed-width columns, shared by the day headers and the rows. */
export function useColumnStyles() {
  const { hasLargeText, isWide } = useLayout()
  const { uses24HourClock } = useFormatters()
  const scale = (hasLargeText ? 1.25 : 1) * (isWide ? 1.2 : 1)
  return {
    time: { width: (uses24HourClock ? 40 : 58) * scale },
    altitude: { width: 66 * scale, textAlign: 'right' },
    distance: { width: 62 * scale, textAlign: 'right' }
  }
}
