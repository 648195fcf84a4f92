import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import {
  describeAlertAircraft,
  describeAlertReason,
  getAircraftName,
  useFormatters
} from '../../../i18n'
import { useServices } from '../../../session'
import { createAlertPressData, pressAlert, setAirframeMuted } from '../../../store/alerts'
import { showToast } from '../../../store/status'
import { COLORS } from '../../../styles/tokens'
import { AppText, IconButton } from '../../../ui'
import { AlertRow } from './AlertRow'

export function RecentAlertRow({ alert, isMuted }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatters = useFormatters()
  const { isDemo, reference } = useServices()
  const context = { t, formatters, reference }
  const { hex } = alert
  const name = getAircraftName(alert)

  const unmuteAirframe = () => dispatch(setAirframeMuted({ hex, isMuted: false }))

  function muteAirframe() {
    dispatch(setAirframeMuted({ hex, isMuted: true }))
    const action = { label: t('common.undo'), onPress: unmuteAirframe }
    dispatch(showToast({ message: t('alerts.recent.muted', { name }), action }))
  }

  return (
    <AlertRow
      kind={alert.ruleKind}
      title={describeAlertReason(alert, context)}
      detail={describeAlertAircraft(alert, context)}
      footnote={<AppText variant="caption">{formatters.formatDayAndTime(alert.at)}</AppText>}
      isDimmed={isMuted}
      onPress={() => dispatch(pressAlert(createAlertPressData(isDemo, alert)))}
      control={
        <IconButton
          icon={isMuted ? 'bell-off' : 'bell-outline'}
          label={t(isMuted ? 'alerts.recent.unmute' : 'alerts.recent.mute', { name })}
          color={isMuted ? COLORS.warning : COLORS.textMuted}
          onPress={isMuted ? unmuteAirframe : muteAirframe}
          style={styles.muteButton}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  muteButton: { marginRight: 4 }
})
