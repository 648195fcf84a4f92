import { StyleSheet, View } from 'react-native'

import { applyOpacity, COLORS, SIZES } from '../styles/tokens'
import { Touchable } from './Touchable'

/** `tone` is `surface`, `raised`, `success`, `warning` or `danger`. `onPress` makes it a button. */
export function Card({ tone = 'surface', style, ...props }) {
  const Container = props.onPress ? Touchable : View
  return <Container style={[styles.card, styles[tone], style]} {...props} />
}

function createStatusTone(color, backgroundColor) {
  return { backgroundColor, borderWidth: 1, borderColor: applyOpacity(color, 0.35) }
}

const styles = StyleSheet.create({
  card: { borderRadius: SIZES.cardRadius, padding: SIZES.margin },
  surface: { backgroundColor: COLORS.surface },
  raised: { backgroundColor: COLORS.raised },
  success: createStatusTone(COLORS.success, COLORS.successFill),
  warning: createStatusTone(COLORS.warning, COLORS.warningFill),
  danger: createStatusTone(COLORS.danger, COLORS.dangerFill)
})
