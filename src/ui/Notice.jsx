import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { COLORS } from '../styles/tokens'
import { AppText } from './AppText'
import { Card } from './Card'
import { IconTile } from './IconTile'

const TONE_COLORS = { success: COLORS.success, warning: COLORS.warning, danger: COLORS.danger }

/** A status card. `tone` is that of `Card`; `children` are its buttons. */
export function Notice({ tone = 'raised', icon, title, message, detail, style, children }) {
  return (
    <Card tone={tone} style={[styles.card, style]}>
      <View accessible style={styles.body}>
        <IconTile icon={icon} color={TONE_COLORS[tone] ?? COLORS.primary} />
        <View style={styles.text}>
          <AppText variant="value" aria-live="polite">
            {title}
          </AppText>
          {message ? <AppText color={COLORS.textMuted}>{message}</AppText> : null}
          {detail ? <AppText color={COLORS.textMuted}>{detail}</AppText> : null}
        </View>
      </View>
      {children ? <View style={[commonStyles.wrappingRow, styles.actions]}>{children}</View> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  body: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, justifyContent: 'center' },
  actions: { justifyContent: 'flex-end', columnGap: 4 }
})
