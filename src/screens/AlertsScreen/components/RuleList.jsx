import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAlertRules } from '../../../store/alerts'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import {
  AppText,
  FAB_CLEARANCE,
  FloatingActionButton,
  Icon,
  IconTile,
  ListCard,
  NotificationsOffBanner,
  ScreenContent,
  SectionHeader
} from '../../../ui'
import { RuleRow } from './RuleRow'
import { SuggestedRules } from './SuggestedRules'

function Introduction() {
  const { t } = useTranslation()
  return (
    <View style={styles.introduction}>
      <IconTile icon="bell-ring-outline" color={COLORS.primary} size={72} style={styles.icon} />
      <AppText variant="title" role="heading" style={commonStyles.centeredText}>
        {t('alerts.empty.title')}
      </AppText>
      <AppText color={COLORS.textMuted} style={styles.message}>
        {t('alerts.empty.message')}
      </AppText>
    </View>
  )
}

/** `onEdit` receives the id of a rule, or nothing for a new one. */
export function RuleList({ onEdit }) {
  const { t } = useTranslation()
  const rules = useSelector(selectAlertRules)
  const enabledCount = rules.filter(({ enabled }) => enabled).length

  return (
    <>
      <ScreenContent bottomClearance={FAB_CLEARANCE}>
        <NotificationsOffBanner />
        {rules.length === 0 ? (
          <Introduction />
        ) : (
          <>
            <SectionHeader
              title={t('alerts.enabledCount', { enabledCount, count: rules.length })}
              detail={t('alerts.editHint')}
            />
            <ListCard dividerInset={SIZES.margin}>
              {rules.map((rule) => (
                <RuleRow key={rule.id} rule={rule} onEdit={() => onEdit(rule.id)} />
              ))}
            </ListCard>
          </>
        )}
        <SuggestedRules rules={rules} />
        <View style={[commonStyles.row, styles.note]}>
          <Icon name="information-outline" size={16} />
          <AppText variant="caption" style={commonStyles.fill}>
            {t('alerts.needsOpenApp')}
          </AppText>
        </View>
      </ScreenContent>
      <FloatingActionButton icon="plus" label={t('alerts.add')} onPress={() => onEdit()} />
    </>
  )
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingVertical: SIZES.margin, gap: 8 },
  icon: { marginBottom: 8 },
  message: { textAlign: 'center', maxWidth: 320 },
  note: { paddingTop: 4 }
})
