import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { describeAlertRule, useFormatters } from '../../../i18n'
import { usePlatform } from '../../../session'
import { selectHome } from '../../../store/settings'
import { selectAllAircraft } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { matchesAlertRule } from '../../../tracking'
import { ALERT_KIND_STYLES, AppText, Card, IconTile, useVisibleSelector } from '../../../ui'

function MatchCount({ rule }) {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  const count = useVisibleSelector((state) => {
    const context = { home: selectHome(state), nowMs: clock.getNowMs() }
    return selectAllAircraft(state).filter((aircraft) => matchesAlertRule(rule, aircraft, context))
      .length
  })
  return (
    <AppText variant="captionStrong" color={count > 0 ? COLORS.success : COLORS.textMuted}>
      {t('alerts.edit.matchCount', { count })}
    </AppText>
  )
}

/**
 * What `rule` will do and how many live aircraft match it. `rule` is `null` while it is invalid.
 */
export function RuleSummary({ kind, rule }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  // A kind without inputs has one sentence, whether or not its cooldown is valid.
  const sentence = rule
    ? describeAlertRule(rule, 'sentence', { t, formatters })
    : t([`alerts.kinds.${kind}.prompt`, `alerts.kinds.${kind}.sentence`])

  return (
    <Card tone="raised" accessible style={styles.card}>
      <IconTile {...ALERT_KIND_STYLES[kind]} />
      <View style={[commonStyles.fill, styles.text]}>
        <AppText color={COLORS.text}>{sentence}</AppText>
        {rule && <MatchCount rule={rule} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { gap: 2 }
})
