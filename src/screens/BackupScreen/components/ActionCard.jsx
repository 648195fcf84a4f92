import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Card, IconTile } from '../../../ui'

/** Explains an action. `children` are its outcome and its button. */
export function ActionCard({ icon, title, subtitle, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={COLORS.primary} />
        <View style={commonStyles.fill}>
          <AppText variant="value" role="heading">
            {title}
          </AppText>
          {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        </View>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 }
})
