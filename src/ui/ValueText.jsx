import { COLORS } from '../styles/tokens'
import { AppText } from './AppText'

/**
 * A value followed by its smaller, muted unit. Spread the result of `formatMeasurement` into it.
 */
export function ValueText({ text, unit, variant = 'value', ...textProps }) {
  return (
    <AppText variant={variant} {...textProps}>
      {text}
      {unit ? (
        <AppText
          variant={variant === 'display' || variant === 'tile' ? 'body' : 'caption'}
          color={COLORS.textMuted}
          style={UNIT_STYLE}
        >
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  )
}

// On Android a nested line height would replace that of the whole line.
const UNIT_STYLE = { lineHeight: undefined }
