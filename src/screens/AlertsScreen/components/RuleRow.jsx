import { isSameDay } from 'date-fns/isSameDay'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { describeAlertRule, getRuleValueName, joinParts, useFormatters } from '../../../i18n'
import { usePlatform, useServices } from '../../../session'
import { requiresHome, saveAlertRule } from '../../../store/alerts'
import { selectHome } from '../../../store/settings'
import { COLORS, SIZES } from '../../../styles/tokens'
import { MINUTE_MS } from '../../../tools/time'
import { AppText, SwitchTrack, Touchable } from '../../../ui'
import { useAirframe } from '../useAirframe'
import { AlertRow } from './AlertRow'

function RuleStatus({ rule: { kind, cooldownMin, lastFiredAt } }) {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  const { formatDate, formatDuration, formatTime } = useFormatters()
  const home = useSelector(selectHome)

  if (!home && requiresHome(kind)) {
    return (
      <AppText variant="caption" color={COLORS.warning}>
        {t('alerts.needsHome')}
      </AppText>
    )
  }

  function describeLastFired() {
    if (lastFiredAt === null) return t('alerts.neverFired')
    const formatFiringTime = isSameDay(lastFiredAt, clock.getNowMs()) ? formatTime : formatDate
    return t('alerts.lastFired', { time: formatFiringTime(lastFiredAt) })
  }

  const duration = formatDuration(cooldownMin * MINUTE_MS)
  return (
    <AppText variant="caption">
      {joinParts(t('alerts.cooldown', { duration }), describeLastFired())}
    </AppText>
  )
}

export function RuleRow({ rule, onEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatters = useFormatters()
  const { reference } = useServices()
  const airframe = useAirframe(rule.kind === 'airframe' ? rule.value : '')
  const title = describeAlertRule(rule, 'title', { t, formatters })
  const valueName = airframe?.description || (reference && getRuleValueName(rule, reference))

  return (
    <AlertRow
      kind={rule.kind}
      title={title}
      detail={valueName ?? describeAlertRule(rule, 'detail', { t, formatters })}
      footnote={<RuleStatus rule={rule} />}
      isDimmed={!rule.enabled}
      onPress={onEdit}
      control={
        <Touchable
          role="switch"
          aria-label={title}
          aria-checked={rule.enabled}
          onPress={() => dispatch(saveAlertRule({ ...rule, enabled: !rule.enabled }))}
          style={styles.switch}
        >
          <SwitchTrack isOn={rule.enabled} />
        </Touchable>
      }
    />
  )
}

const styles = StyleSheet.create({
  switch: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: SIZES.margin
  }
})
