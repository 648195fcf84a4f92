import { useFormatters } from '../../../i18n'
import { useLayout } from '../../../ui'

/** Column styles of the day headers and the rows. Large text stacks the two `measurements`. */
export function useColumnStyles() {
  const { hasLargeText, isWide } = useLayout()
  const { uses24HourClock } = useFormatters()
  const scale = (hasLargeText ? 1.25 : 1) * (isWide ? 1.2 : 1)
  return {
    measurements: {
      flexDirection: hasLargeText && !isWide ? 'column' : 'row',
      alignItems: 'flex-end'
    },
    time: { width: (uses24HourClock ? 40 : 58) * scale },
    altitude: { width: 66 * scale, textAlign: 'right' },
    distance: { width: 62 * scale, textAlign: 'right' }
  }
}
