import { ScrollView, StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { COLORS } from '../styles/tokens'
import { AppText } from './AppText'
import { IconTile } from './IconTile'

/** Fills its parent and scrolls when it must. `children` are the buttons that resolve the state. */
export function EmptyState({ icon, color = COLORS.primary, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} color={color} size={72} style={styles.icon} />
      <AppText variant="title" role="heading" style={commonStyles.centeredText}>
        {title}
      </AppText>
      <AppText color={COLORS.textMuted} style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
  icon: { marginBottom: 8 },
  message: { textAlign: 'center', maxWidth: 320 },
  actions: { marginTop: 12, gap: 8, minWidth: 200, maxWidth: 312 }
})
