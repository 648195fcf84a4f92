import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Card, Icon, Touchable } from '../../../ui'

export function DisclaimerCard({ isAccepted, hasError, onChange }) {
  const { t } = useTranslation()
  const uncheckedColor = hasError ? COLORS.danger : COLORS.textMuted
  return (
    <Card style={styles.card}>
      <AppText variant="value" style={styles.title}>
        {t('welcome.disclaimer.title')}
      </AppText>
      <AppText color={COLORS.textMuted}>{t('welcome.disclaimer.message')}</AppText>
      <View style={[commonStyles.divider, styles.divider]} />
      <View style={commonStyles.wrappingRow}>
        <Touchable
          role="checkbox"
          aria-checked={isAccepted}
          onPress={() => onChange(!isAccepted)}
          style={styles.checkbox}
        >
          <Icon
            name={isAccepted ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isAccepted ? COLORS.primary : uncheckedColor}
          />
          <AppText variant="label">{t('welcome.disclaimer.accept')}</AppText>
        </Touchable>
        {hasError && (
          <AppText variant="caption" role="alert" color={COLORS.danger} style={styles.error}>
            {t('welcome.disclaimer.required')}
          </AppText>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 0 },
  title: { fontSize: 15, marginBottom: 2 },
  divider: { marginTop: 12 },
  checkbox: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  },
  error: { paddingVertical: 8 }
})
