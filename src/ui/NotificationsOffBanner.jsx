import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { usePlatform } from '../session'
import { requestNotificationPermission, selectAlertRules } from '../store/alerts'
import { selectNotificationPermission } from '../store/status'
import { commonStyles } from '../styles/commonStyles'
import { COLORS, SIZES } from '../styles/tokens'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import { Card } from './Card'
import { useLayout } from './hooks/useLayout'
import { Icon } from './Icon'

/**
 * Shows while the permission is denied, or was never requested although rules exist, as after a
 * restore.
 */
export function NotificationsOffBanner() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const platform = usePlatform()
  const { hasLargeText } = useLayout()
  const permission = useSelector(selectNotificationPermission)
  const hasEnabledRule = useSelector(selectAlertRules).some(({ enabled }) => enabled)
  const isDenied = permission === 'denied'
  if (!isDenied && !(permission === 'undetermined' && hasEnabledRule)) return null

  return (
    <Card tone="warning" style={[styles.card, !hasLargeText && styles.singleRow]}>
      <View accessible style={[styles.body, !hasLargeText && commonStyles.fill]}>
        <Icon name="bell-off-outline" color={COLORS.warning} />
        <View style={commonStyles.fill}>
          <AppText variant="label">{t('alerts.notificationsOff.title')}</AppText>
          <AppText variant="caption">{t('alerts.notificationsOff.message')}</AppText>
        </View>
      </View>
      <AppButton
        mode="text"
        color={COLORS.warning}
        label={t(isDenied ? 'common.openSettings' : 'alerts.notificationsOff.turnOn')}
        onPress={() =>
          isDenied ? platform.openSettings() : dispatch(requestNotificationPermission())
        }
        style={hasLargeText && styles.buttonBelow}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingRight: 4 },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  body: { flexDirection: 'row', alignItems: 'center', gap: SIZES.margin },
  buttonBelow: { alignSelf: 'flex-end' }
})
