import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Card, ConfirmDialog } from '../../../ui'

/** Shows what the staged `backup` holds and asks before replacing. */
export function RestoreDialog({ backup, ...dialogProps }) {
  const { t } = useTranslation()
  const { formatDate, formatDayAndTime, formatFileSize, formatNumber } = useFormatters()
  const { flightCount, firstFlightAt, lastFlightAt, storedState } = backup

  const contents = {
    createdAt: formatDayAndTime(backup.createdAt),
    flights: formatNumber(flightCount),
    ...(firstFlightAt !== null && {
      period: t('settings.backup.contents.dateRange', {
        first: formatDate(firstFlightAt),
        last: formatDate(lastFlightAt)
      })
    }),
    receivers: formatNumber(storedState.receivers.list.length),
    rules: formatNumber(storedState.alerts.rules.length),
    size: formatFileSize(backup.sizeBytes)
  }

  return (
    <ConfirmDialog
      title={t('settings.backup.restore.confirmTitle')}
      message={t(
        `settings.backup.restore.${backup.demo ? 'demoConfirmMessage' : 'confirmMessage'}`
      )}
      confirmLabel={t('settings.backup.restore.confirm')}
      isDestructive
      {...dialogProps}
    >
      <Card style={styles.contents}>
        {Object.entries(contents).map(([name, text]) => (
          <View key={name} accessible style={[commonStyles.wrappingRow, styles.row]}>
            <AppText color={COLORS.textMuted}>{t(`settings.backup.contents.${name}`)}</AppText>
            <AppText variant="label">{text}</AppText>
          </View>
        ))}
      </Card>
    </ConfirmDialog>
  )
}

const styles = StyleSheet.create({
  contents: { paddingVertical: 12, gap: 6 },
  row: { justifyContent: 'space-between' }
})
