import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { ALERT_KIND_STYLES, AppText, IconTile, Touchable, useLayout } from '../../../ui'

/** The layout of a rule and of a fired alert: a pressable summary beside a separate `control`. */
export function AlertRow({ kind, title, detail, footnote, isDimmed = false, control, onPress }) {
  const { hasLargeText } = useLayout()
  const { icon, color } = ALERT_KIND_STYLES[kind]
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!hasLargeText && <IconTile icon={icon} color={isDimmed ? COLORS.stale : color} />}
        <View style={commonStyles.fill}>
          <AppText variant="value" color={isDimmed && COLORS.textMuted} style={styles.title}>
            {title}
          </AppText>
          <AppText color={COLORS.textMuted} style={styles.detail}>
            {detail}
          </AppText>
          {footnote}
        </View>
      </Touchable>
      {control}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 79,
    paddingLeft: SIZES.margin,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  },
  title: { fontSize: 15 },
  detail: { fontSize: 13 }
})
